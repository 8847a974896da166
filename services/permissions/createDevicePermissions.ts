import { requestCameraPermissionsAsync } from 'expo-image-picker';
import { requestForegroundPermissionsAsync } from 'expo-location';
import { Linking } from 'react-native';

import type { Permission, Permissions } from './Permissions';

const PERMISSION_REQUESTS: Record<Permission, () => Promise<boolean>> = {
  camera: async () => (await requestCameraPermissionsAsync()).granted,
  location: async () => (await requestForegroundPermissionsAsync()).granted,
  // Both systems' photo pickers run outside the app, and hand over only the chosen photo.
  photos: async () => true,
};

export function createDevicePermissions(): Permissions {
  return {
    request: (permission) => PERMISSION_REQUESTS[permission](),
    openSystemSettings: () => Linking.openSettings(),
  };
}
