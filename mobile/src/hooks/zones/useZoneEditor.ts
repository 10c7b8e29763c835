import type { ActivityZone } from '@lintel/domain';
import { bindActionCreators } from '@reduxjs/toolkit';
import { useReducer, useState } from 'react';
import { deviceService } from '../../api/services/deviceService';
import { UserFacingError } from '../../utils/errors';
import { showToast } from '../../utils/toast';
import {
  createZoneDraft,
  findZoneError,
  type ZoneDraftProps,
  zoneDraftSlice,
} from '../../utils/zones/zoneDraft';
import { useApiCall } from '../useApiCall';
import { type AsyncAction, useAsyncAction } from '../useAsyncAction';
import { useScreenExit } from '../useScreenExit';
import { useUnsavedChangesGuard } from '../useUnsavedChangesGuard';

/** Edits a copy of the initial `savedZones`. Saving closes the screen. */
export function useZoneEditor(
  deviceId: string,
  savedZones: ActivityZone[],
): ZoneDraftProps & { save: AsyncAction; hasChanges: boolean } {
  const { closeScreen } = useScreenExit();
  const replaceZones = useApiCall(deviceService.endpoints.replaceZones);
  const [initialZones] = useState(savedZones);
  const [draft, dispatch] = useReducer(
    zoneDraftSlice.reducer,
    createZoneDraft(initialZones),
  );
  const actions = bindActionCreators(zoneDraftSlice.actions, action => {
    dispatch(action);
    return action;
  });
  const hasChanges =
    JSON.stringify(draft.zones) !== JSON.stringify(initialZones);

  const save = useAsyncAction('Could not save the zones', async () => {
    for (const zone of draft.zones) {
      const error = findZoneError(zone);
      if (error) {
        throw new UserFacingError(`${zone.name}: ${error}`);
      }
    }
    await replaceZones({ params: { deviceId }, body: { zones: draft.zones } });
    showToast('success', 'Zones saved');
    closeScreen();
  });

  useUnsavedChangesGuard(hasChanges && !save.isPending);
  return { draft, actions, save, hasChanges };
}
