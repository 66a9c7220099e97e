export type PermissionName = 'location' | 'camera';

/** `askable` may follow a refusal too: Android's check cannot tell the two apart. */
export type PermissionState = 'granted' | 'askable' | 'refused';

export interface Permissions {
  check(name: PermissionName): Promise<PermissionState>;
  /** Shows the system's prompt. */
  request(name: PermissionName): Promise<'granted' | 'refused'>;
  openSettings(): Promise<void>;
}
