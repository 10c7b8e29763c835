import { once } from 'node:events';
import { startEnvironment } from './launcher/startEnvironment';

const SHUTDOWN_TIMEOUT_MS = 10_000;

const resources: { close(): unknown }[] = [];
const interrupted = Promise.race(
  ['SIGINT', 'SIGTERM', 'SIGHUP'].map(signal => once(process, signal)),
);
// npm forwards Ctrl-C a second time, which would otherwise end the process before its clean-up.
process.on('SIGINT', () => {});

async function runUntilInterrupted(): Promise<void> {
  const url = await startEnvironment(resource => {
    resources.push(resource);
    return resource;
  });
  console.log(`Lintel is ready: ${url}`);
  await interrupted;
}

function describeFailure({
  code,
  message,
  port,
}: NodeJS.ErrnoException & { port?: number }): string {
  return code === 'EADDRINUSE'
    ? `Port ${port} is in use. Stop the program that holds it, such as another "npm run dev".`
    : message;
}

try {
  await Promise.race([runUntilInterrupted(), interrupted]);
} catch (error) {
  console.error(describeFailure(error as Error));
  process.exitCode = 1;
}

setTimeout(() => process.exit(1), SHUTDOWN_TIMEOUT_MS);
for (const resource of resources.toReversed()) {
  await resource.close();
}
process.exit();
