import { getCurrentPositionAsync } from 'expo-location';

import { createDeviceLocation } from './createDeviceLocation';

jest.mock('expo-location');

it('returns only the latitude and longitude', async () => {
  const expected = { latitude: 60, longitude: 10 };
  getCurrentPositionAsync.mockResolvedValue({ coords: { ...expected, altitude: 4 } });
  expect(await createDeviceLocation().getPosition()).toEqual(expected);
});

it('explains that location services are off', async () => {
  getCurrentPositionAsync.mockRejectedValue(new Error('E_LOCATION_SERVICES_DISABLED'));
  await expect(createDeviceLocation().getPosition()).rejects.toThrow('Check that location is on');
});
