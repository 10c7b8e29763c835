import type { IRouter } from 'express';
import type { AppGateway } from './apps/appGateway';
import type { Context } from './core/context';
import type { Job } from './core/jobs/jobRunner';
import type { Sweep } from './core/sweeps';
import type { HandleRoute } from './http/apiRouter';
import type { SocketRouter } from './http/socketRouter';
import type { HubGateway } from './hubs/hubGateway';

/** What a feature's `register…` function attaches its routes and background work to. */
export interface FeatureHost {
  context: Context;
  hubs: HubGateway;
  apps: AppGateway;
  handleRoute: HandleRoute;
  /** For what is not part of the API: probes, static files and calls between servers. */
  router: IRouter;
  sockets: SocketRouter;
  addSweep(sweep: Sweep): void;
  handleJob<Payload>(
    job: Job<Payload>,
    handler: (payload: Payload) => Promise<void>,
  ): void;
  /** Runs at shutdown, while the database is still open. */
  onClose(close: () => Promise<void> | void): void;
}
