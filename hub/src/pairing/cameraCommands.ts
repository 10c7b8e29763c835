import { randomUUID } from 'node:crypto';
import {
  type CameraLogin,
  discoverCamerasCommand,
  type HubKeyPair,
  MINUTE_MS,
  probeCameraCommand,
  saveCameraCommand,
  unsealCameraLogin,
} from '@lintel/domain';
import type { CameraRegistry } from '../cameras/cameraRegistry';
import {
  discoverCameras,
  type DiscoveryTarget,
} from '../cameras/onvif/discovery';
import { probeCamera, type ProbedCamera } from '../cameras/probeCamera';
import { CommandError, type CommandRegistry } from '../uplink/commandRegistry';

/** How long the user has to name a probed camera. */
const PROBE_TTL_MS = 60 * MINUTE_MS;

interface CameraCommandOptions {
  commands: CommandRegistry;
  cameras: CameraRegistry;
  keyPair: HubKeyPair;
  discoveryTarget: DiscoveryTarget;
  onConnectionSaved(deviceId: string): void;
}

function unsealLogin(keyPair: HubKeyPair, sealedLogin: string): CameraLogin {
  try {
    return unsealCameraLogin(keyPair, sealedLogin);
  } catch {
    throw new CommandError("The hub couldn't read the camera's details.");
  }
}

export function registerCameraCommands(options: CameraCommandOptions): void {
  const { commands, cameras, keyPair, discoveryTarget } = options;
  const probes = new Map<string, ProbedCamera>();

  commands.register(discoverCamerasCommand, async () => {
    const matches = await discoverCameras(discoveryTarget);
    return matches.map(match => ({
      ...match,
      added: cameras.hasOnvifDevice(match.address),
    }));
  });

  commands.register(probeCameraCommand, async ({ sealedLogin }) => {
    const probe = await probeCamera(unsealLogin(keyPair, sealedLogin));
    const probeId = randomUUID();
    probes.set(probeId, probe);
    setTimeout(() => probes.delete(probeId), PROBE_TTL_MS).unref();
    return { ...probe.description, probeId };
  });

  commands.register(saveCameraCommand, async ({ probeId, deviceId }) => {
    const probe = probes.get(probeId);
    if (!probe) {
      throw new CommandError(
        "The hub no longer has this camera's details. Go back and connect it again.",
      );
    }
    await cameras.saveConnection(deviceId, probe.connection);
    options.onConnectionSaved(deviceId);
    return probe.description;
  });
}
