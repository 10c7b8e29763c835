import { MINUTE_MS } from '@lintel/domain';
import { AwsClient } from 'aws4fetch';
import {
  FileMissingError,
  type MediaStorage,
  StorageFullError,
} from './storage';

/** Covers a request up to its response headers, so that a slow viewer's download is not cut. */
const RESPONSE_TIMEOUT_MS = 2 * MINUTE_MS;

/** S3 defines no such error. MinIO answers 507, and Ceph and MinIO name exceeded quotas. */
const STORAGE_FULL_STATUS = 507;
const QUOTA_ERROR_CODE = 'QuotaExceeded';

interface S3Settings {
  bucketUrl: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

export function createS3Storage({
  bucketUrl,
  ...credentials
}: S3Settings): MediaStorage {
  // Hubs and sweeps retry, so the client does not.
  const client = new AwsClient({ ...credentials, service: 's3', retries: 0 });
  const baseUrl = bucketUrl.replace(/\/$/, '');

  async function sendRequest(
    name: string,
    request: RequestInit,
    expectedStatuses: number[],
  ): Promise<Response> {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), RESPONSE_TIMEOUT_MS);
    const response = await client
      .fetch(`${baseUrl}/${name}`, { ...request, signal: controller.signal })
      .finally(() => clearTimeout(timer));
    if (expectedStatuses.includes(response.status)) {
      return response;
    }
    // Only the code is kept: the rest of the body can echo the request's signature.
    const code = /<Code>(\w+)/.exec(await response.text())?.[1] ?? '';
    const message = `S3 answered ${request.method} ${name} with ${response.status} ${code}`;
    throw response.status === STORAGE_FULL_STATUS ||
      code.endsWith(QUOTA_ERROR_CODE)
      ? new StorageFullError(message)
      : new Error(message);
  }

  return {
    async writeFile(name, content) {
      await sendRequest(name, { method: 'PUT', body: content }, [200]);
    },
    async *readFile(name, { start, end }) {
      const headers = { Range: `bytes=${start}-${end}` };
      const response = await sendRequest(
        name,
        { method: 'GET', headers },
        [206, 404],
      );
      if (!response.ok) {
        await response.body?.cancel();
        throw new FileMissingError(`S3 has no object ${name}`);
      }
      yield* response.body ?? [];
    },
    async hasFile(name) {
      return (await sendRequest(name, { method: 'HEAD' }, [200, 404])).ok;
    },
    async deleteFile(name) {
      await sendRequest(name, { method: 'DELETE' }, [200, 204, 404]);
    },
  };
}
