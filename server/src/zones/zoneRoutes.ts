import { routes } from '@lintel/domain';
import type { FeatureHost } from '../featureHost';
import { listZones, replaceZones } from './zoneService';

export function registerZones({ context, handleRoute }: FeatureHost): void {
  handleRoute(routes.listZones, ({ params }) =>
    listZones(context, params.deviceId),
  );
  handleRoute(routes.replaceZones, ({ caller, params, body }) =>
    replaceZones(context, caller, params.deviceId, body.zones),
  );
}
