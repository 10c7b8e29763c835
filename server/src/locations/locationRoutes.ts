import { routes } from '@lintel/domain';
import type { FeatureHost } from '../featureHost';
import { createLocation } from './locationCreationService';
import { editLocation, listLocations, removeLocation } from './locationService';

export function registerLocations({ context, handleRoute }: FeatureHost): void {
  handleRoute(routes.listLocations, ({ caller }) =>
    listLocations(context, caller.userId),
  );
  handleRoute(routes.createLocation, ({ caller, body }) =>
    createLocation(context, caller, body),
  );
  handleRoute(routes.updateLocation, ({ caller, body }) =>
    editLocation(context, caller, body),
  );
  handleRoute(routes.deleteLocation, ({ caller }) =>
    removeLocation(context, caller.locationId),
  );
}
