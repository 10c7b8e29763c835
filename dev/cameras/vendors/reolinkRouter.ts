import { randomBytes } from 'node:crypto';
import express, { type Router } from 'express';
import type { CameraContext } from '../cameraContext';
import type { CameraModel } from '../cameraModels';

interface Command {
  cmd: string;
  param?: {
    User?: { userName: string; password?: string };
    WhiteLed?: { state: number };
    alarm_mode?: string;
    manual_switch?: number;
  };
}

function buildSuccess(value: object = { rspCode: 200 }): object {
  return { code: 0, value };
}

function buildFailure(rspCode: number, detail: string): object {
  return { code: 1, error: { rspCode, detail } };
}

export function createReolinkRouter(camera: CameraContext): Router {
  const { model, state } = camera;
  const tokens = new Set<string>();
  const hasFeature = (feature: CameraModel['features'][number]): boolean =>
    model.features.includes(feature);
  camera.events.on('forgetSubscriptions', () => tokens.clear());

  function logIn({ param }: Command): object {
    if (
      param?.User?.userName !== camera.username ||
      param.User.password !== camera.password
    ) {
      return buildFailure(-7, 'login failed');
    }
    const name = randomBytes(8).toString('hex');
    tokens.add(name);
    return buildSuccess({ Token: { leaseTime: 3600, name } });
  }

  function runCommand({ cmd, param }: Command, token: string): object {
    if (!tokens.has(token)) {
      return buildFailure(-6, 'please login first');
    }
    if (cmd === 'Logout') {
      tokens.delete(token);
      return buildSuccess();
    }
    if (cmd === 'GetAbility') {
      const abilities = {
        battery: { permit: 4, ver: Number(hasFeature('battery')) },
        floodLight: { permit: 6, ver: Number(hasFeature('light')) },
        supportAudioAlarm: { permit: 6, ver: Number(hasFeature('siren')) },
      };
      return buildSuccess({ Ability: { abilityChn: [abilities] } });
    }
    if (cmd === 'GetBatteryInfo' && hasFeature('battery')) {
      return buildSuccess({ Battery: { batteryPercent: state.batteryPct } });
    }
    if (cmd === 'SetWhiteLed' && hasFeature('light')) {
      state.lightOn = param?.WhiteLed?.state === 1;
      return buildSuccess();
    }
    if (cmd === 'AudioAlarmPlay' && param?.alarm_mode === 'manul') {
      state.sirenOn = param.manual_switch === 1;
      return buildSuccess();
    }
    return buildFailure(-9, 'not support');
  }

  return express
    .Router()
    .post('/cgi-bin/api.cgi', express.json(), (request, response) => {
      const commands: Command[] = request.body;
      const results = commands.map(command => ({
        cmd: command.cmd,
        ...(command.cmd === 'Login'
          ? logIn(command)
          : runCommand(command, String(request.query.token))),
      }));
      // Reolink's firmware labels its JSON as HTML.
      response.type('text/html').send(JSON.stringify(results));
    });
}
