import { SIREN_DURATION_SEC, type Device } from '@lintel/domain';
import { fireEvent, screen } from '@testing-library/react-native';
import {
  createTimestamp,
  DRIVEWAY,
  openScreen,
  renderApp,
  type TestApp,
} from '../standIns';

function serveLiveRoutes({ backend }: TestApp) {
  let sessionCount = 0;
  let sirenEndMs = 0;
  let lightOn = false;

  function getControls() {
    const sirenRemainingSec = Math.max(
      0,
      Math.ceil((sirenEndMs - Date.now()) / 1000),
    );
    return { sirenOn: sirenRemainingSec > 0, sirenRemainingSec, lightOn };
  }

  backend.overrideRoute('startLiveSession', () => ({
    playlistUrl: `playlist-${++sessionCount}`,
    snapshotUrl: `snapshot-${sessionCount}`,
    expiresAt: createTimestamp(600_000),
  }));
  backend.overrideRoute('getControls', getControls);
  backend.overrideRoute('setSiren', ({ body }) => {
    sirenEndMs = body.on ? Date.now() + SIREN_DURATION_SEC * 1000 : 0;
    return getControls();
  });
  backend.overrideRoute('setLight', ({ body }) => {
    lightOn = body.on;
    return getControls();
  });
}

export async function openLiveView(
  setUp?: (app: TestApp) => unknown,
  device: Device = DRIVEWAY,
) {
  const app = await renderApp({
    setUp(testApp) {
      serveLiveRoutes(testApp);
      setUp?.(testApp);
    },
  });
  await openScreen('LiveView', { deviceId: device.id });
  return app;
}

export function getPlayer() {
  return screen.getByTestId('video-player');
}

export function startPlayback() {
  fireEvent(getPlayer(), 'progress', 10);
  fireEvent(getPlayer(), 'progress', 10.25);
}
