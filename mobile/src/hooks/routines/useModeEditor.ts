import {
  getDefaultDeviceRule,
  type Mode,
  type ModeInput,
  modeInputSchema,
} from '@lintel/domain';
import { routineService } from '../../api/services/routineService';
import { showToast } from '../../utils/toast';
import { useApiCall } from '../useApiCall';
import type { AsyncAction } from '../useAsyncAction';
import { useConfirmedAction } from '../useConfirmedAction';
import { useDevices } from '../useDevices';
import { type SchemaForm, useSchemaForm } from '../useSchemaForm';
import { useScreenExit } from '../useScreenExit';
import { useUnsavedChangesGuard } from '../useUnsavedChangesGuard';

interface ModeEditor {
  form: SchemaForm<ModeInput, ModeInput>;
  deletion: AsyncAction;
}

/** Edits `mode`, or a new custom mode when it is undefined. Saving and deleting close the screen. */
export function useModeEditor(locationId: string, mode?: Mode): ModeEditor {
  const { closeScreen } = useScreenExit();
  const devices = useDevices(locationId);
  const createMode = useApiCall(routineService.endpoints.createMode);
  const updateMode = useApiCall(routineService.endpoints.updateMode);
  const deleteMode = useApiCall(routineService.endpoints.deleteMode);

  const form = useSchemaForm({
    schema: modeInputSchema,
    defaultValues: {
      name: mode?.name ?? '',
      deviceRules: devices.map(
        device =>
          mode?.deviceRules.find(rule => rule.deviceId === device.id) ??
          getDefaultDeviceRule('custom', device),
      ),
    },
    async onSubmit({ name, deviceRules }) {
      const body = {
        name,
        // The server rejects the rule of a device that was removed during editing.
        deviceRules: deviceRules.filter(rule =>
          devices.some(({ id }) => id === rule.deviceId),
        ),
      };
      if (mode) {
        await updateMode({ params: { locationId, modeId: mode.id }, body });
      } else {
        await createMode({ params: { locationId }, body });
      }
      showToast('success', `${name} saved`);
      closeScreen();
    },
  });

  const deletion = useConfirmedAction(
    {
      title: 'Delete this mode?',
      message: 'It is removed for everyone who shares this location.',
      confirmLabel: 'Delete',
      failureTitle: 'Could not delete the mode',
    },
    async () => {
      if (mode) {
        await deleteMode({ params: { locationId, modeId: mode.id } });
        showToast('success', `${mode.name} deleted`);
        closeScreen();
      }
    },
  );

  useUnsavedChangesGuard(form.hasUnsavedChanges && !deletion.isPending);
  return { form, deletion };
}
