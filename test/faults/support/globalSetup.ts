import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { runCommand } from '../../support/childProcess';

const OPENSSL_ARGUMENTS = `req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -subj /CN=127.0.0.1
  -addext subjectAltName=IP:127.0.0.1 -keyout privkey.pem -out fullchain.pem`;

/** Creates nginx's certificate before the test processes start, which is when Node reads its trusted roots. */
export async function setup() {
  const directory = await mkdtemp(path.join(tmpdir(), 'lintel-tls-'));
  await runCommand('openssl', OPENSSL_ARGUMENTS.split(/\s+/), {
    cwd: directory,
  });
  process.env.NODE_EXTRA_CA_CERTS = path.join(directory, 'fullchain.pem');
  return () => rm(directory, { recursive: true });
}
