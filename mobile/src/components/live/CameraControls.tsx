import type { Device } from '@lintel/domain';
import type { ReactElement } from 'react';
import { useDeviceControls } from '../../hooks/live/useDeviceControls';
import { useSaveSnapshot } from '../../hooks/live/useSaveSnapshot';
import { ControlButton } from './ControlButton';

interface CameraControlsProps {
  device: Device;
  /** Undefined while there is no live session. */
  snapshotUrl: string | undefined;
  enabled: boolean;
  compact: boolean;
}

export function CameraControls({
  device,
  snapshotUrl,
  enabled,
  compact,
}: CameraControlsProps): ReactElement {
  const {
    sirenOn,
    sirenRemainingSec,
    lightOn,
    isStale,
    toggleSiren,
    toggleLight,
  } = useDeviceControls(device, enabled);
  const stopLabel = isStale ? 'Stop' : `Stop · ${sirenRemainingSec} s`;
  const saveSnapshot = useSaveSnapshot(device.name);
  return (
    <>
      {device.capabilities.siren && (
        <ControlButton
          icon={sirenOn ? 'stop' : 'campaign'}
          label={sirenOn ? stopLabel : 'Siren'}
          accessibilityLabel={sirenOn ? 'Stop siren' : 'Siren'}
          fill={sirenOn ? 'dangerFill' : undefined}
          compact={compact}
          loading={toggleSiren.isPending}
          disabled={!enabled}
          onPress={toggleSiren.run}
        />
      )}
      {device.capabilities.light && (
        <ControlButton
          icon="highlight"
          label="Light"
          checked={lightOn}
          compact={compact}
          loading={toggleLight.isPending}
          disabled={!enabled}
          onPress={toggleLight.run}
        />
      )}
      <ControlButton
        icon="photo-camera"
        label="Snapshot"
        compact={compact}
        loading={saveSnapshot.isPending}
        disabled={!snapshotUrl}
        onPress={() => snapshotUrl && saveSnapshot.run(snapshotUrl)}
      />
    </>
  );
}
