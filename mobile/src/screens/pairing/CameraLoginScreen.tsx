import type { ReactElement } from 'react';
import { Card, DEVICE_ICONS, Row, SubmitButton } from '../../components/common';
import { CameraLoginFields } from '../../components/pairing/CameraLoginFields';
import { SetupStep } from '../../components/pairing/SetupStep';
import { useCameraLoginForm } from '../../hooks/pairing/useCameraLoginForm';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import type { ScreenProps } from '../../navigation/types';

export function CameraLoginScreen({
  navigation,
  route,
}: ScreenProps<'CameraLogin'>): ReactElement {
  const { setup, hub, camera } = route.params;
  const form = useCameraLoginForm({
    hub,
    address: camera?.address,
    onProbed(probe) {
      // The user may have gone back during a slow probe.
      if (navigation.isFocused()) {
        navigation.navigate('NameDevice', { setup, hubId: hub.id, probe });
      }
    },
  });
  useUnsavedChangesGuard(form.hasUnsavedChanges);

  return (
    <SetupStep
      step="camera"
      heading={`Sign in to your ${setup.type}`}
      message="Use the user name and password that you set on the camera itself."
      footer={<SubmitButton label="Connect" form={form} />}
    >
      {camera && (
        <Card variant="rows">
          <Row
            icon={DEVICE_ICONS[setup.type]}
            title={camera.name}
            subtitle={camera.host}
          />
        </Card>
      )}
      <CameraLoginFields form={form} isAddressKnown={Boolean(camera)} />
    </SetupStep>
  );
}
