export type PermissionName = 'camera' | 'microphone' | 'notifications';

/** `requestable`: the system can still prompt. `denied`: only the system settings can grant it. */
export type PermissionState = 'granted' | 'requestable' | 'denied';

export interface Permissions {
  checkPermission(name: PermissionName): Promise<PermissionState>;
  requestPermission(name: PermissionName): Promise<PermissionState>;
  openSystemSettings(): Promise<void>;
}
