import type { Permission } from '@/services/permissions/Permissions';

import type { App } from './useApp';

const REFUSAL_TEXTS: Readonly<Record<Permission, { title: string; message: string }>> = {
  camera: {
    title: 'Camera access is off',
    message:
      'Plumbleaf needs the camera to photograph a site or a plan. Allow it in Settings. The rest of the app works as usual.',
  },
  location: {
    title: 'Location access is off',
    message:
      'Plumbleaf needs your location to show where you are on the map. Allow it in Settings, or search for the place instead.',
  },
  photos: {
    title: 'Photo access is off',
    message:
      'Plumbleaf needs your photo library to draw over a photo. Allow it in Settings, or import an image file instead.',
  },
};

/** Resolves to whether access is granted. A refusal is explained, with a link to the settings. */
export async function requirePermission(
  { services: { permissions }, feedback }: App,
  permission: Permission,
): Promise<boolean> {
  if (await permissions.request(permission)) return true;
  const shouldOpenSettings = await feedback.requestConfirmation({
    ...REFUSAL_TEXTS[permission],
    confirmLabel: 'Open Settings',
    cancelLabel: 'Not now',
  });
  if (shouldOpenSettings) await permissions.openSystemSettings();
  return false;
}
