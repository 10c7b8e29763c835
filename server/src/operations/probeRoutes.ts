import type { FeatureHost } from '../featureHost';
import { requireReady } from './readinessService';

export function registerProbes({ context, router }: FeatureHost): void {
  router.get('/health', (_request, response) => {
    response.json({ status: 'ok' });
  });
  router.get('/ready', async (_request, response) => {
    await requireReady(context);
    response.json({ status: 'ok' });
  });
}
