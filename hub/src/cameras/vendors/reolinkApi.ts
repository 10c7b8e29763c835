import { setTimeout as sleep } from 'node:timers/promises';
import { z } from 'zod';
import { CameraError } from '../cameraError';
import type { Credentials } from '../credentials';
import { sendCameraRequest } from './cameraHttp';
import type { VendorApi } from './vendorApi';

const CHANNEL = 0;
const LOGIN_REQUIRED_CODE = -6;
const BATTERY_POLL_INTERVAL_MS = 60_000;
/** The other values of `ptzType` are fixed cameras, with or without a zoom lens. */
const PAN_TILT_TYPES = [2, 3, 5, 6, 7];

const resultSchema = z.object({
  code: z.number(),
  value: z.unknown().optional(),
  error: z.object({ rspCode: z.number() }).optional(),
});
type CommandResult = z.infer<typeof resultSchema>;

const loginSchema = z.object({ Token: z.object({ name: z.string() }) });

const versionSchema = z
  .object({ ver: z.number() })
  .transform(({ ver }) => ver)
  .catch(0);
const abilitySchema = z.object({
  Ability: z.object({
    abilityChn: z.array(z.record(z.string(), versionSchema)),
  }),
});

const batterySchema = z.object({
  Battery: z.object({ batteryPercent: z.int().min(0).max(100) }),
});

/** Reolink's Camera HTTP API. A doorbell's ring arrives through ONVIF. */
export function createReolinkApi(
  origin: string,
  { username, password }: Credentials,
): VendorApi {
  // A camera allows few sessions, so one token is reused until the camera rejects it.
  let token = 'null';

  async function postCommand(
    cmd: string,
    param: object,
  ): Promise<CommandResult> {
    const query = new URLSearchParams({ cmd, token });
    const url = new URL(`/cgi-bin/api.cgi?${query}`, origin);
    const body = await sendCameraRequest(url, {
      json: [{ cmd, action: 0, param }],
    });
    try {
      return z.tuple([resultSchema]).parse(await body.json())[0];
    } catch {
      throw new CameraError('rejected', `Invalid response to ${cmd}`);
    }
  }

  async function logIn(): Promise<void> {
    token = 'null';
    const { code, value } = await postCommand('Login', {
      User: { userName: username, password },
    });
    if (code !== 0) {
      throw new CameraError('wrongPassword');
    }
    token = loginSchema.parse(value).Token.name;
  }

  async function runCommand(cmd: string, param: object): Promise<unknown> {
    let result = await postCommand(cmd, param);
    if (result.error?.rspCode === LOGIN_REQUIRED_CODE) {
      await logIn();
      result = await postCommand(cmd, param);
    }
    if (result.code !== 0) {
      throw new CameraError('rejected', `${cmd} code ${result.error?.rspCode}`);
    }
    return result.value;
  }

  return {
    async detectFeatures() {
      const { Ability } = abilitySchema.parse(
        await runCommand('GetAbility', { User: { userName: username } }),
      );
      await postCommand('Logout', {});
      const versions = Ability.abilityChn[CHANNEL] ?? {};
      return {
        siren: Boolean(versions.alarmAudio || versions.supportAudioAlarm),
        light: Boolean(versions.floodLight || versions.supportFLswitch),
        battery: Boolean(versions.battery),
        panTilt: PAN_TILT_TYPES.includes(versions.ptzType ?? 0),
      };
    },

    async setSiren(on) {
      await runCommand('AudioAlarmPlay', {
        channel: CHANNEL,
        // The misspelling is part of the protocol.
        alarm_mode: 'manul',
        manual_switch: Number(on),
      });
    },

    async setLight(on) {
      await runCommand('SetWhiteLed', {
        WhiteLed: { channel: CHANNEL, state: Number(on) },
      });
    },

    async watchBattery(listener, signal) {
      while (!signal.aborted) {
        const { Battery } = batterySchema.parse(
          await runCommand('GetBatteryInfo', { channel: CHANNEL }),
        );
        listener.onBatteryLevel(Battery.batteryPercent);
        await sleep(BATTERY_POLL_INTERVAL_MS, undefined, { signal });
      }
    },
  };
}
