import type { Hub } from '@lintel/domain';
import type { ReactElement } from 'react';
import {
  NotFoundState,
  QueryContent,
  Screen,
  SubmitButton,
  Text,
} from '../../components/common';
import { CameraLoginFields } from '../../components/pairing/CameraLoginFields';
import { useReconnectForm } from '../../hooks/pairing/useCameraLoginForm';
import { useHubs } from '../../hooks/pairing/useHubs';
import { useScreenExit } from '../../hooks/useScreenExit';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import type { ScreenProps } from '../../navigation/types';
import { showToast } from '../../utils/toast';

const TITLE = 'Reconnect camera';

function ReconnectForm({
  hub,
  deviceId,
}: {
  hub: Hub;
  deviceId: string;
}): ReactElement {
  const { closeScreen } = useScreenExit();
  const form = useReconnectForm(hub, deviceId, () => {
    showToast('success', 'Camera reconnected');
    closeScreen();
  });
  useUnsavedChangesGuard(form.hasUnsavedChanges);

  return (
    <Screen
      title={TITLE}
      footer={<SubmitButton label="Reconnect" form={form} />}
    >
      <Text color="textMuted">
        Enter the camera’s details again if its address or password has changed.
        Its events and settings stay.
      </Text>
      <CameraLoginFields form={form} />
    </Screen>
  );
}

export function ReconnectCameraScreen({
  route,
}: ScreenProps<'ReconnectCamera'>): ReactElement {
  const { deviceId } = route.params;
  const hubs = useHubs();
  const hub = hubs.data?.items.find(({ devices }) =>
    devices.some(({ id }) => id === deviceId),
  );

  if (hub) {
    return <ReconnectForm hub={hub} deviceId={deviceId} />;
  }
  return (
    <Screen title={TITLE}>
      <QueryContent query={hubs}>
        {() => (
          <NotFoundState
            icon="router"
            title="This isn’t your hub"
            message="Ask the person who set up this camera’s hub to reconnect it."
          />
        )}
      </QueryContent>
    </Screen>
  );
}
