import type {
  Permissions,
  PermissionState,
} from '../../../mobile/src/services';

export function createPermissions(
  initialNotificationState: PermissionState,
): Permissions {
  let notificationState = initialNotificationState;
  return {
    async checkPermission(name) {
      if (name === 'notifications') {
        return notificationState;
      }
      const { state } = await navigator.permissions.query({ name });
      return state === 'prompt' ? 'requestable' : state;
    },
    async requestPermission(name) {
      if (name === 'notifications') {
        notificationState =
          notificationState === 'denied' ? 'denied' : 'granted';
        return notificationState;
      }
      try {
        const stream = await navigator.mediaDevices.getUserMedia({
          video: name === 'camera',
          audio: name === 'microphone',
        });
        stream.getTracks().forEach(track => track.stop());
        return 'granted';
      } catch {
        return 'denied';
      }
    },
    async openSystemSettings() {
      console.info(
        'A phone would open its settings. Use the browser’s site settings.',
      );
    },
  };
}
