import {
  requestCameraPermissionsAsync,
  requestMediaLibraryPermissionsAsync,
} from 'expo-image-picker';
import { requestForegroundPermissionsAsync } from 'expo-location';
import { Linking } from 'react-native';

import { createDevicePermissions } from './createDevicePermissions';

jest.mock('expo-image-picker');
jest.mock('expo-location');

const permissions = createDevicePermissions();

it.each([true, false])('reports camera access granted: %s', async (granted) => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted });
  expect(await permissions.request('camera')).toBe(granted);
});

it.each([true, false])('reports location access granted: %s', async (granted) => {
  requestForegroundPermissionsAsync.mockResolvedValue({ granted });
  expect(await permissions.request('location')).toBe(granted);
});

it('allows the photo picker without asking for the whole library', async () => {
  expect(await permissions.request('photos')).toBe(true);
  expect(requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();
});

it('opens the system settings', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await permissions.openSystemSettings();
  expect(openSettings).toHaveBeenCalled();
});
