/** `denied` may be requested again; `blocked` can be changed only in the system settings. */
export type PermissionStatus = 'granted' | 'denied' | 'blocked';

export interface Permission {
  /** Never shows a prompt. */
  isGranted(): Promise<boolean>;
  /** Shows the system's prompt where one is still allowed. Needs the app in the foreground. */
  request(): Promise<PermissionStatus>;
}
