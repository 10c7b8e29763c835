import { CameraError } from '../cameraError';
import type { Credentials } from '../credentials';
import { sendCameraRequest } from './cameraHttp';
import type { VendorApi } from './vendorApi';

const OUTPUT_TYPE = { light: 1, siren: 2 };
const OUTPUT_STATE = { on: 1, off: 2 };
const HEARTBEAT_INTERVAL_SEC = 5;

/** Dahua's door stations send the first event, Amcrest's doorbells the second, and some send both. */
const RING_EVENT_PATTERN =
  /Code=CallNoAnswered;action=Start|Code=_DoTalkAction_;(?:(?!Code=)[^])*?Invite/;
const DUPLICATE_RING_WINDOW_MS = 2000;
const MAX_EVENT_LENGTH = 2048;

/** Returns a function that takes the event stream's next chunk and tells whether it completed a ring event. */
export function createRingEventScanner(): (chunk: string) => boolean {
  let unmatchedText = '';
  return chunk => {
    const segments = (unmatchedText + chunk).split(RING_EVENT_PATTERN);
    unmatchedText = segments.at(-1)?.slice(-MAX_EVENT_LENGTH) ?? '';
    return segments.length > 1;
  };
}

/** The HTTP API of Dahua cameras, which Amcrest's share. */
export function createDahuaApi(
  origin: string,
  credentials: Credentials,
): VendorApi {
  const buildUrl = (path: string): URL => new URL(`/cgi-bin/${path}`, origin);

  async function fetchText(path: string): Promise<string> {
    return (await sendCameraRequest(buildUrl(path), { credentials })).text();
  }

  /** Firmware answers 400 or 501 to a query that its model does not support. */
  async function fetchOptionalText(path: string): Promise<string> {
    return fetchText(path).catch((error: unknown) => {
      if (error instanceof CameraError && error.failure === 'rejected') {
        return '';
      }
      throw error;
    });
  }

  async function setOutput(type: number, on: boolean): Promise<void> {
    const state = on ? OUTPUT_STATE.on : OUTPUT_STATE.off;
    const answer = await fetchText(
      `coaxialControlIO.cgi?action=control&channel=1&info[0].Type=${type}&info[0].IO=${state}&info[0].TriggerMode=2`,
    );
    if (answer.trim() !== 'OK') {
      throw new CameraError('rejected', 'coaxialControlIO did not answer OK');
    }
  }

  return {
    async detectFeatures() {
      const [outputs, deviceClass, deviceType] = await Promise.all([
        fetchOptionalText('coaxialControlIO.cgi?action=getCaps&channel=1'),
        fetchOptionalText('magicBox.cgi?action=getDeviceClass'),
        fetchOptionalText('magicBox.cgi?action=getDeviceType'),
      ]);
      return {
        siren: /SupportControlSpeaker=(1|true)/.test(outputs),
        light: /SupportControlLight=(1|true)/.test(outputs),
        ring:
          /=(VTO|DB)\b/.test(deviceClass) ||
          /\b(VTO|AD\d|DB\d)/.test(deviceType),
      };
    },

    setSiren: on => setOutput(OUTPUT_TYPE.siren, on),
    setLight: on => setOutput(OUTPUT_TYPE.light, on),

    async watchRings(listener, signal) {
      const url = buildUrl(
        `eventManager.cgi?action=attach&codes=[All]&heartbeat=${HEARTBEAT_INTERVAL_SEC}`,
      );
      const idleTimeoutMs = 4 * HEARTBEAT_INTERVAL_SEC * 1000;
      const events = await sendCameraRequest(url, {
        credentials,
        idleTimeoutMs,
        signal,
      });
      const completesRing = createRingEventScanner();
      let lastRingAtMs = -Infinity;
      for await (const chunk of events) {
        if (
          completesRing(String(chunk)) &&
          performance.now() - lastRingAtMs > DUPLICATE_RING_WINDOW_MS
        ) {
          lastRingAtMs = performance.now();
          listener.onRing();
        }
      }
    },
  };
}
