import { formatPairingCode, formatPairingQrText } from '@lintel/domain';
import qrcode from 'qrcode';
import { TEST_STAFF } from '../console/testStaff';
import type { SampleSimulation, SimulatedHome } from '../homes/sampleHomes';
import type { MailCatcher } from '../mail/mailCatcher';
import type { LoopbackReceiver } from '../receiver/loopbackReceiver';
import { SAMPLE_MEMBER, SAMPLE_OWNER } from '../seed/sampleHousehold';
import { HOME_WIFI } from '../wifi/simulatedWifi';
import type { CameraView, SimulatorState } from './simulatorApi';

const MAX_LISTED_COUNT = 30;

const ACCOUNTS = [
  { role: 'Owner', email: SAMPLE_OWNER.email },
  { role: 'Member', email: SAMPLE_MEMBER.email },
  { role: 'Agent (console)', email: TEST_STAFF.agent.email },
  { role: 'Operator (console)', email: TEST_STAFF.operator.email },
];

function listLatest<Item>(items: Item[]): Item[] {
  return items.slice(-MAX_LISTED_COUNT).reverse();
}

function describeCameras({ cameras }: SimulatedHome): CameraView[] {
  return cameras.map(
    ({ name, type, scene, camera: { id, login, model, state } }) => ({
      id,
      name,
      login,
      isDoorbell: type === 'doorbell',
      hasStreet: scene === 'porch' || scene === 'driveway',
      pluggedIn: state.pluggedIn,
      batteryPct: model.features.includes('battery') ? state.batteryPct : null,
      sirenOn: state.sirenOn,
      lightOn: state.lightOn,
      isTalking: state.talkChannelCount > 0,
    }),
  );
}

export async function describeSimulation(
  { homes, spareHome }: SampleSimulation,
  sparePairingCode: string,
  mail: MailCatcher,
  receiver: LoopbackReceiver,
): Promise<Omit<SimulatorState, 'appUrl' | 'consoleUrl' | 'notices'>> {
  const signals = receiver.messages.filter(({ token }) => token !== 'NULL');
  return {
    accounts: ACCOUNTS,
    mails: listLatest(mail.mails),
    receiverMessages: listLatest(signals).map(
      ({ data, response }) => `${data} (${response})`,
    ),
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
