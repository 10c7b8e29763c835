import type { ReactNode } from 'react';
import type { SimulatorState } from '../simulatorApi';
import { CameraControls } from './CameraControls';

export function SpareHub({
  hub,
}: {
  hub: SimulatorState['spareHub'];
}): ReactNode {
  const login = hub.cameras[0]?.login;
  const details = {
    'Pairing code': hub.pairingCode,
    'Wi-Fi name': hub.wifi.ssid,
    'Wi-Fi password': hub.wifi.password,
    'Camera user': login?.username,
    'Camera password': login?.password,
  };
  return (
    <section>
      <h2>A new hub, for Add Device</h2>
      <div className="pairing">
        <img
          src={hub.qrCodeDataUrl}
          alt="The pairing code as a QR code"
          width={120}
          height={120}
        />
        <dl>
          {Object.entries(details).map(([label, value]) => (
            <div key={label}>
              <dt>{label}</dt>
              <dd>
                <code>{value}</code>
              </dd>
            </div>
          ))}
        </dl>
      </div>
      {hub.cameras.map(camera => (
        <CameraControls key={camera.id} camera={camera} />
      ))}
    </section>
  );
}
