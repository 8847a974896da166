import Constants from 'expo-constants';

import { createDeviceAuth } from '@/services/auth/createDeviceAuth';
import { createDeviceServices } from '@/services/createDeviceServices';
import type { Services } from '@/services/Services';

import { createEmulatorServices } from './createEmulatorServices';
import { createFakeBilling } from './fakes/createFakeBilling';
import { createSampleMapTiles } from './fakes/createSampleMapTiles';

/** The device's own services, except those that need an account with a vendor. */
export function createPhoneServices(): Services {
  const server = createEmulatorServices({
    appUrl: `http://${Constants.expoConfig?.hostUri}`,
    fakeBilling: createFakeBilling(),
    createAuth: createDeviceAuth,
  });
  const services = createDeviceServices(server);
  return { ...services, mapTiles: services.mapTiles ?? createSampleMapTiles(512) };
}
