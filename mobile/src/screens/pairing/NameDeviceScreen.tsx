import type { Device } from '@lintel/domain';
import { CommonActions } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { SubmitButton } from '../../components/common';
import { NewDeviceFields } from '../../components/pairing/NewDeviceFields';
import { ProbeSummary } from '../../components/pairing/ProbeSummary';
import { SetupStep } from '../../components/pairing/SetupStep';
import { useNewDeviceForm } from '../../hooks/pairing/useNewDeviceForm';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import type { ScreenProps } from '../../navigation/types';

export function NameDeviceScreen({
  navigation,
  route,
}: ScreenProps<'NameDevice'>): ReactElement {
  const { setup, hubId, probe } = route.params;

  /** Removes the finished steps from the stack, so that Back leaves Add Device. */
  function showResult({ id: deviceId, locationId, name }: Device): void {
    const { routes, ...state } = navigation.getState();
    const firstStepIndex = routes.findIndex(step => step.name === 'AddDevice');
    if (firstStepIndex !== -1) {
      const result = {
        key: deviceId,
        name: 'DeviceAdded',
        params: { deviceId, locationId, name },
      };
      navigation.dispatch(
        CommonActions.reset({
          ...state,
          index: firstStepIndex,
          routes: [...routes.slice(0, firstStepIndex), result],
        }),
      );
    }
  }

  const form = useNewDeviceForm({
    ...setup,
    hubId,
    probeId: probe.probeId,
    onAdded: showResult,
  });
  useUnsavedChangesGuard(form.hasUnsavedChanges);

  return (
    <SetupStep
      step="name"
      heading={`Name your ${setup.type}`}
      message="Notifications use this name to say where something happened."
      footer={<SubmitButton label={`Add ${setup.type}`} form={form} />}
    >
      <ProbeSummary type={setup.type} probe={probe} />
      <NewDeviceFields form={form} type={setup.type} />
    </SetupStep>
  );
}
