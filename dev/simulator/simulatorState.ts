import { formatPairingCode, formatPairingQrText } from '@lintel/domain';
import qrcode from 'qrcode';
import type { SampleSimulation, SimulatedHome } from '../homes/sampleHomes';
import { HOME_WIFI } from '../wifi/simulatedWifi';
import type { CameraView, SimulatorState } from './simulatorApi';

function describeCameras({ cameras }: SimulatedHome): CameraView[] {
  return cameras.map(({ name, type, scene, camera: { id, login, state } }) => ({
    id,
    name,
    login,
    isDoorbell: type === 'doorbell',
    hasStreet: scene === 'porch' || scene === 'driveway',
    pluggedIn: state.pluggedIn,
    batteryPct: state.batteryPct,
    sirenOn: state.sirenOn,
    lightOn: state.lightOn,
    isTalking: state.talkChannelCount > 0,
  }));
}

export async function describeSimulation(
  { homes, spareHome }: SampleSimulation,
  sparePairingCode: string,
): Promise<Pick<SimulatorState, 'homes' | 'spareHub'>> {
  return {
    homes: homes.map(home => ({
      name: home.location.name,
      cameras: describeCameras(home),
    })),
    spareHub: {
      pairingCode: formatPairingCode(sparePairingCode),
      qrCodeDataUrl: await qrcode.toDataURL(
        formatPairingQrText(sparePairingCode),
        { margin: 2 },
      ),
      wifi: HOME_WIFI,
      cameras: describeCameras(spareHome),
    },
  };
}
