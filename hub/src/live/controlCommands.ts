import { getControlsCommand, setControlCommand } from '@lintel/domain';
import type { DeviceManager } from '../devices/deviceManager';
import { CommandError, type CommandRegistry } from '../uplink/commandRegistry';

export function registerControlCommands(
  commands: CommandRegistry,
  devices: DeviceManager,
): void {
  commands.register(getControlsCommand, ({ deviceId }) =>
    devices.requireWorker(deviceId).controls.getState(),
  );

  // The video need not be online: a siren must be stoppable whenever its camera answers.
  commands.register(setControlCommand, async ({ deviceId, control, on }) => {
    const { controls, driver } = devices.requireWorker(deviceId);
    if (!driver.capabilities[control]) {
      throw new CommandError(`This camera has no ${control}.`);
    }
    await (control === 'siren' ? controls.setSiren(on) : controls.setLight(on));
    return controls.getState();
  });
}
