import type { CrashReporter } from '../../src/services';
import { createTaskQueue } from '../taskQueue';
import {
  addConnectionWarningListener,
  cancelConnectionWarning,
  hideConnectionWarning,
  scheduleConnectionWarning,
} from './connectionWarning';
import { registerForegroundService } from './foregroundService';
import type { PushStatus } from './socketPushChannel';

/**
 * Keeps the push socket connected while the Android app is closed, and warns the user
 * when it is not. Returns the handler for the socket's status.
 */
export function setUpBackgroundDelivery(
  reconnect: () => void,
  crashReporter: CrashReporter,
): (status: PushStatus) => void {
  const service = registerForegroundService();
  const enqueueTask = createTaskQueue();
  let isWarningScheduled = false;

  async function applyStatus(status: PushStatus): Promise<void> {
    if (status === 'stopped') {
      isWarningScheduled = false;
      await cancelConnectionWarning();
      await service.stop();
      return;
    }
    // A failed attempt must not postpone the warning.
    if (status === 'connected' || !isWarningScheduled) {
      await scheduleConnectionWarning();
      isWarningScheduled = true;
    }
    // After a refused start the warning stays, because Android soon suspends the process.
    await service.start();
    if (status === 'connected') {
      await hideConnectionWarning();
    }
  }

  // The socket's own retry timer stops in deep sleep.
  addConnectionWarningListener(() => {
    reconnect();
    enqueueTask(async () => {
      if (isWarningScheduled) {
        await scheduleConnectionWarning();
      }
    }).catch(crashReporter.reportError);
  });

  return status => {
    enqueueTask(() => applyStatus(status)).catch(crashReporter.reportError);
  };
}
