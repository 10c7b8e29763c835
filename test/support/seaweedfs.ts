import { randomUUID } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { AwsClient } from 'aws4fetch';
import { findFreePort } from '../../dev/network/freePort';
import { startProcess } from './childProcess';
import { waitUntil } from './waitUntil';

const START_TIMEOUT_MS = 120_000;

/** SeaweedFS's S3 server on loopback, with one empty bucket. `settings` are the Lintel server's. */
export async function startSeaweedfs() {
  const directory = await mkdtemp(path.join(tmpdir(), 'lintel-seaweedfs-'));
  const [accessKey, secretKey] = [randomUUID(), randomUUID()];
  const identity = {
    name: 'lintel',
    credentials: [{ accessKey, secretKey }],
    actions: ['Admin', 'Read', 'Write'],
  };
  await writeFile(
    path.join(directory, 's3.json'),
    JSON.stringify({ identities: [identity] }),
  );

  const options: Record<string, string | number | boolean> = {
    dir: directory,
    ip: '127.0.0.1',
    'ip.bind': '127.0.0.1',
    'master.telemetry': false,
    'master.peers': 'none',
    'master.volumeSizeLimitMB': 256,
    'volume.max': 32,
    'volume.preStopSeconds': 0,
    'filer.localSocket': path.join(directory, 'filer.sock'),
    s3: true,
    's3.config': path.join(directory, 's3.json'),
    's3.localSocket': path.join(directory, 's3.sock'),
    's3.port.iceberg': 0,
  };
  for (const component of ['master', 'volume', 'filer', 's3']) {
    options[`${component}.port`] = await findFreePort();
    options[`${component}.port.grpc`] = await findFreePort();
  }
  const flags = Object.entries(options).map(
    ([name, value]) => `-${name}=${value}`,
  );
  const weed = await startProcess(
    'weed',
    [`-logdir=${directory}`, 'server', ...flags],
    {
      cwd: directory,
      stdio: 'ignore',
    },
  );

  const bucketUrl = `http://127.0.0.1:${options['s3.port']}/lintel`;
  const client = new AwsClient({
    accessKeyId: accessKey,
    secretAccessKey: secretKey,
    service: 's3',
    retries: 0,
  });
  const putResource = (url: string, body?: string) =>
    waitUntil(
      `SeaweedFS accepts PUT ${url}`,
      () =>
        client.fetch(url, { method: 'PUT', body }).then(
          response => response.ok,
          () => false,
        ),
      START_TIMEOUT_MS,
    );
  await putResource(bucketUrl);
  // Objects can be written only once the volume server has joined.
  await putResource(`${bucketUrl}/probe`, 'probe');
  await client.fetch(`${bucketUrl}/probe`, { method: 'DELETE' });

  return {
    settings: {
      S3_BUCKET_URL: bucketUrl,
      S3_ACCESS_KEY_ID: accessKey,
      S3_SECRET_ACCESS_KEY: secretKey,
    },
    /** At most 1,000, which is one page. */
    async listObjectNames() {
      const listing = await (
        await client.fetch(`${bucketUrl}?list-type=2`)
      ).text();
      return [...listing.matchAll(/<Key>(.+?)<\/Key>/g)].map(
        ([, name]) => name,
      );
    },
    async close() {
      await weed.close();
      await rm(directory, { recursive: true });
    },
  };
}
