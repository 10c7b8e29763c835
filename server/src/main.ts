import { once } from 'node:events';
import { parseConfig } from './core/config';
import { createDependencies } from './dependencies';
import { startServer } from './server';

try {
  const dependencies = createDependencies(parseConfig(process.env));
  const server = await startServer(dependencies);
  dependencies.logger.info({ port: server.port }, 'Server is listening');
  await Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
  await server.close();
  dependencies.logger.info('Server stopped');
} catch (error) {
  console.error((error as Error).message);
  process.exit(1);
}
