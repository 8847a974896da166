export type Permission = 'camera' | 'location' | 'photos';

export interface Permissions {
  /** Asks the user if they have not decided yet, and returns whether access is granted. */
  request(permission: Permission): Promise<boolean>;
  openSystemSettings(): Promise<void>;
}
