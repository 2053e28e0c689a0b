export type PermissionName = 'camera' | 'microphone' | 'location';

/** After `blocked`, only the system settings can grant the permission. */
export type PermissionStatus = 'granted' | 'denied' | 'blocked';

export interface PermissionService {
  requestPermission: (name: PermissionName) => Promise<PermissionStatus>;
  openSettings: () => Promise<void>;
}
