import cors from 'cors';
import express, { type Express } from 'express';
import type { TaskList } from 'graphile-worker';
import helmet from 'helmet';
import { AppGateway } from './apps/appGateway';
import type { Context } from './core/context';
import { ApiError } from './core/errors';
import type { Sweep } from './core/sweeps';
import type { FeatureHost } from './featureHost';
import { FEATURES } from './features';
import { createRouteBinder } from './http/apiRouter';
import { createErrorHandler } from './http/errorHandler';
import { SocketRouter } from './http/socketRouter';
import { HubGateway } from './hubs/hubGateway';
import { createMetrics, type Metrics } from './operations/metrics';

const CORS_MAX_AGE_SEC = 7200;

interface Application {
  handleRequest: Express;
  sockets: SocketRouter;
  /** Null without METRICS_PORT, because collecting has a cost. */
  metrics: Metrics | null;
  sweeps: Sweep[];
  jobs: TaskList;
  /** Ends sockets and streams. */
  close(): Promise<void>;
}

/** Assembles the features. Nothing listens or runs until `startServer` starts it. */
export function createApplication(context: Context): Application {
  const hubs = new HubGateway(context);
  const apps = new AppGateway(context);
  const sockets = new SocketRouter(context.logger);
  const metrics =
    context.config.METRICS_PORT === undefined
      ? null
      : createMetrics({ hubs, apps });
  const sweeps: Sweep[] = [];
  const jobs: TaskList = {};
  const closeHandlers: (() => Promise<void> | void)[] = [];

  const app = express();
  app.set('trust proxy', ['loopback', ...context.config.TRUSTED_PROXIES]);
  app.disable('etag');
  app.disable('x-powered-by');
  if (metrics) {
    app.use(metrics.measureRequest);
  }
  // Helmet's other headers apply only to pages, so only the console sends them.
  app.use(helmet.strictTransportSecurity(), helmet.xContentTypeOptions());
  // Any origin may call: credentials are bearer tokens and signatures, never cookies.
  app.use(cors({ maxAge: CORS_MAX_AGE_SEC }));

  const host: FeatureHost = {
    context,
    hubs,
    apps,
    sockets,
    router: app,
    handleRoute: createRouteBinder(context, app),
    addSweep: sweep => sweeps.push(sweep),
    handleJob(job, handler) {
      jobs[job.name] = payload => handler(payload as never);
    },
    onClose: close => closeHandlers.push(close),
  };
  FEATURES.forEach(registerFeature => registerFeature(host));

  app.use(() => {
    throw new ApiError('notFound', 'This server has no such route.');
  });
  app.use(createErrorHandler(context.logger));

  return {
    handleRequest: app,
    sockets,
    metrics,
    sweeps,
    jobs,
    async close() {
      for (const close of closeHandlers) {
        await close();
      }
      await sockets.close();
    },
  };
}
