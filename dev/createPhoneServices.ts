import { createDeviceServices } from '@/services/createDeviceServices';
import type { Services } from '@/services/Services';

import { createFakeBilling } from './fakes/createFakeBilling';

/** The device's own services, except those that need an account with a vendor. */
export function createPhoneServices(): Services {
  return { ...createDeviceServices(), billing: createFakeBilling() };
}
