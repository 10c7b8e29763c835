import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import type { CameraCommand, CameraView } from '../simulatorApi';

const COMMAND_LABELS: Record<CameraCommand, string> = {
  personLeft: 'Person walks left',
  personRight: 'Person walks right',
  package: 'Delivery',
  packageTaken: 'Package taken',
  vehicle: 'Car',
  animal: 'Animal',
  ring: 'Ring',
  drainBattery: 'Drain battery',
  chargeBattery: 'Charge battery',
  unplug: 'Unplug',
  replug: 'Replug',
};

function listCommands(camera: CameraView): CameraCommand[] {
  if (!camera.pluggedIn) {
    return ['replug'];
  }
  const commands: CameraCommand[] = ['personLeft', 'personRight', 'animal'];
  if (camera.hasStreet) {
    commands.push('vehicle');
  }
  if (camera.isDoorbell) {
    commands.push('ring', 'package', 'packageTaken');
  }
  if (camera.batteryPct !== null) {
    commands.push(camera.batteryPct > 50 ? 'drainBattery' : 'chargeBattery');
  }
  return [...commands, 'unplug'];
}

export function CameraControls({ camera }: { camera: CameraView }): ReactNode {
  const request = useMutation({
    async mutationFn({ path, body }: { path: string; body?: File }) {
      const response = await fetch(`/api/cameras/${camera.id}/${path}`, {
        method: 'POST',
        body,
      });
      if (!response.ok) {
        throw new Error(await response.text());
      }
    },
  });
  const statuses = Object.entries({
    Playing: request.isPending,
    Unplugged: !camera.pluggedIn,
    'Siren on': camera.sirenOn,
    'Light on': camera.lightOn,
    'Speaker on': camera.isTalking,
  }).filter(([, isActive]) => isActive);

  return (
    <div className="item" role="group" aria-label={camera.name}>
      <div className="row">
        <h3>{camera.name}</h3>
        {statuses.map(([status]) => (
          <span key={status} className="pill">
            {status}
          </span>
        ))}
      </div>
      <div className="row">
        {listCommands(camera).map(command => (
          <button
            key={command}
            onClick={() => request.mutate({ path: `commands/${command}` })}
          >
            {COMMAND_LABELS[command]}
          </button>
        ))}
        {camera.pluggedIn && (
          <label className="file-button">
            Play a video file…
            <input
              type="file"
              onChange={({ target }) => {
                request.mutate({ path: 'video', body: target.files?.[0] });
                // Lets the same file be chosen again.
                target.value = '';
              }}
            />
          </label>
        )}
      </div>
      {camera.batteryPct !== null && (
        <p className="muted">
          Battery at {camera.batteryPct}%. The hub reads it once a minute.
        </p>
      )}
      {request.error && (
        <p className="notice" role="alert">
          {request.error.message}
        </p>
      )}
    </div>
  );
}
