import type { HttpsFunction } from 'firebase-functions/https';

import { createAccountFunctions } from './account/createAccountFunctions';
import { createBillingFunctions } from './billing/createBillingFunctions';
import { createCodeFunctions } from './codes/createCodeFunctions';
import type { Dependencies } from './Dependencies';
import { createPlaceFunctions } from './places/createPlaceFunctions';
import { createSyncFunctions } from './sync/createSyncFunctions';

/** Returns every Cloud Function by its deployed name. */
export function createFunctions(dependencies: Dependencies): Record<string, HttpsFunction> {
  return {
    ...createAccountFunctions(dependencies),
    ...createBillingFunctions(dependencies),
    ...createCodeFunctions(dependencies),
    ...createPlaceFunctions(dependencies),
    ...createSyncFunctions(dependencies),
  };
}
