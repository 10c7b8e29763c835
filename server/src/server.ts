import { createServer } from 'node:http';
import { format as formatUrl } from 'node:url';
import { createApplication } from './app';
import type { Context, ServerDependencies } from './core/context';
import { startBusListener } from './core/db/busListener';
import { startJobRunner } from './core/jobs/jobRunner';
import { openContext } from './core/openContext';
import { startSweeps } from './core/sweeps';
import { drainServer, listen } from './http/listen';
import {
  createHeartbeatSweep,
  registerServer,
  unregisterServer,
} from './hubs/serverRegistryService';

/** Longer than the idle timeout of common proxies, so that the proxy closes first. */
const KEEP_ALIVE_TIMEOUT_MS = 125_000;

export interface RunningServer {
  port: number;
  context: Context;
  /** Runs all periodic work now instead of at its next interval. */
  runSweeps(): Promise<void>;
  close(): Promise<void>;
}

export async function startServer(
  dependencies: ServerDependencies,
): Promise<RunningServer> {
  const { config, logger } = dependencies;
  const { context, close: closeContext } = await openContext(dependencies);
  const application = createApplication(context);
  const stopListener = await startBusListener(
    config.DATABASE_URL,
    context.bus,
    logger,
  );

  const httpServer = createServer(
    { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    application.handleRequest,
  );
  const port = await listen(httpServer, config.HOST, config.PORT);
  const internalUrl =
    config.INTERNAL_URL ??
    formatUrl({ protocol: 'http', hostname: config.HOST, port });
  // A hub's row refers to this server's row, so sockets are accepted only once that exists.
  await registerServer(context, internalUrl);
  httpServer.on('upgrade', (request, stream, head) =>
    application.sockets.handleUpgrade(request, stream, head),
  );

  const metricsServer = createServer(application.metrics?.handleScrape);
  if (config.METRICS_PORT !== undefined) {
    await listen(metricsServer, '127.0.0.1', config.METRICS_PORT);
  }
  const stopJobs = await startJobRunner(
    config.DATABASE_URL,
    application.jobs,
    logger,
  );
  const sweeps = startSweeps(
    [createHeartbeatSweep(context, internalUrl), ...application.sweeps],
    logger,
  );

  return {
    port,
    context,
    runSweeps: sweeps.runAll,
    async close() {
      await Promise.all([
        drainServer(httpServer),
        drainServer(metricsServer),
        sweeps.stop(),
        stopJobs(),
        application.close(),
      ]);
      await unregisterServer(context);
      await stopListener();
      await closeContext();
    },
  };
}
