import type { Logger } from 'pino';
import type { CameraConnection } from './cameraConnection';
import { type CameraDriver, CameraError } from './cameraDriver';
import { addCredentialsToUrl, redactCredentials } from './credentials';

function rejectUnsupported(feature: string): Promise<never> {
  return Promise.reject(new CameraError(`This camera has no ${feature}.`));
}

export function createCameraDriver(
  connection: CameraConnection,
  _logger: Logger,
): CameraDriver {
  const { mainStreamUrl, subStreamUrl } = connection;
  return {
    mainStreamUrl: addCredentialsToUrl(mainStreamUrl, connection),
    subStreamUrl: subStreamUrl && addCredentialsToUrl(subStreamUrl, connection),
    capabilities: { talk: false, siren: false, light: false },
    redactCredentials: text => redactCredentials(text, connection),
    subscribeToEvents: () => ({ close: () => Promise.resolve() }),
    setSiren: () => rejectUnsupported('siren'),
    setLight: () => rejectUnsupported('light'),
    openTalkChannel: () => rejectUnsupported('speaker'),
  };
}
