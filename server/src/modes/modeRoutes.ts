import { routes } from '@lintel/domain';
import type { FeatureHost } from '../featureHost';
import { setLocationMode } from './armingService';
import { createMode, editMode, removeMode } from './modeService';

export function registerModes({ context, handleRoute }: FeatureHost): void {
  handleRoute(routes.setLocationMode, ({ caller, body }) =>
    setLocationMode(context, caller, body.modeId),
  );
  handleRoute(routes.createMode, ({ caller, body }) =>
    createMode(context, caller, body),
  );
  handleRoute(routes.updateMode, ({ caller, params, body }) =>
    editMode(context, caller, params.modeId, body),
  );
  handleRoute(routes.deleteMode, ({ caller, params }) =>
    removeMode(context, caller, params.modeId),
  );
}
