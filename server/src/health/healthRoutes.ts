import { SECOND_MS } from '@lintel/domain';
import { busReconnected } from '../core/db/bus';
import type { FeatureHost } from '../featureHost';
import { checkHealth } from './healthService';

export function registerHealth({ context, addSweep }: FeatureHost): void {
  const { bus, clock } = context;
  let availableSince = clock.now();
  // The bus reconnects when PostgreSQL returns from an outage.
  bus.subscribe(busReconnected, () => {
    availableSince = clock.now();
  });
  addSweep({
    name: 'health',
    intervalMs: 10 * SECOND_MS,
    run: () => checkHealth(context, availableSince),
  });
}
