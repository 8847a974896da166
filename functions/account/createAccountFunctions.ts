import type { HttpsFunction } from 'firebase-functions/https';
import Joi from 'joi';

import type { Dependencies } from '@/functions/Dependencies';
import { createEndpoint } from '@/functions/http/createEndpoint';

import { getUserDocument } from './getUserDocument';

async function deleteAccount({ auth, firestore }: Dependencies, userId: string): Promise<void> {
  const document = getUserDocument(firestore, userId);
  // The data goes first, so that the user can still retry after a failure.
  await firestore.recursiveDelete(document);
  await auth.deleteUser(userId);
  // Removes what another device wrote before its token stopped working.
  await firestore.recursiveDelete(document);
}

export function createAccountFunctions(dependencies: Dependencies): Record<string, HttpsFunction> {
  return {
    accountDelete: createEndpoint(dependencies, {
      schema: Joi.object({}),
      options: { timeoutSeconds: 540 },
      async handle({ userId }) {
        await deleteAccount(dependencies, userId);
        return {};
      },
    }),
  };
}
