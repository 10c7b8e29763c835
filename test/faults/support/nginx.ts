import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { PROJECT_DIRECTORY } from '../../../dev/paths';
import { startProcess } from '../../support/childProcess';
import { waitForPort } from '../../support/waitUntil';

interface NginxOptions {
  port: number;
  serverPorts: number[];
  /** Sends every request to the first server while it answers. */
  prefersFirstServer?: boolean;
}

/** deploy/nginx.conf with the addresses and paths that an operator also has to replace. */
async function buildSiteConfig(
  directory: string,
  { port, serverPorts, prefersFirstServer }: NginxOptions,
) {
  const template = await readFile(
    path.join(PROJECT_DIRECTORY, 'deploy/nginx.conf'),
    'utf8',
  );
  const config = template
    .replace('listen 443', `listen 127.0.0.1:${port}`)
    .replace(/listen \[::\].*/, '')
    .replace('server 127.0.0.1:8081;', prefersFirstServer ? '' : '$&')
    .replaceAll(':8080', `:${serverPorts[0]}`)
    .replaceAll(':8081', `:${serverPorts[1]}`)
    .replaceAll(
      '/etc/letsencrypt/live/lintel.example.com',
      path.dirname(process.env.NODE_EXTRA_CA_CERTS!),
    )
    .replaceAll('/var/log/nginx', directory);
  if (/^\s*listen (?!127\.0\.0\.1:)/m.test(config)) {
    throw new Error(
      'deploy/nginx.conf has a listen directive that was not moved to loopback',
    );
  }
  return config;
}

function buildMainConfig() {
  const temporaryPaths = [
    'client_body',
    'proxy',
    'fastcgi',
    'uwsgi',
    'scgi',
  ].map(name => `${name}_temp_path ${name};`);
  return `
    ${process.getuid!() === 0 ? 'user root;' : ''}
    daemon off;
    pid nginx.pid;
    error_log error.log;
    events {}
    http { access_log off; ${temporaryPaths.join(' ')} include site.conf; }`;
}

export async function startNginx(options: NginxOptions) {
  const directory = await mkdtemp(path.join(tmpdir(), 'lintel-nginx-'));
  await writeFile(
    path.join(directory, 'site.conf'),
    await buildSiteConfig(directory, options),
  );
  await writeFile(path.join(directory, 'nginx.conf'), buildMainConfig());
  const nginx = await startProcess('nginx', [
    '-p',
    directory,
    '-c',
    'nginx.conf',
    '-e',
    'stderr',
  ]);
  await waitForPort(options.port);

  const readLog = (name: string) =>
    readFile(path.join(directory, name), 'utf8');
  return {
    url: `https://127.0.0.1:${options.port}`,
    port: options.port,
    readAccessLog: () => readLog('lintel.log'),
    readErrorLog: () => readLog('error.log'),
    async close() {
      await nginx.close();
      await rm(directory, { recursive: true });
    },
  };
}
