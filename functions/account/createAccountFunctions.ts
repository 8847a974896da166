import type { DocumentReference, Firestore } from 'firebase-admin/firestore';
import type { HttpsFunction } from 'firebase-functions/https';
import Joi from 'joi';

import { hashText } from '@/core/records/hashes';
import { idSchema } from '@/core/records/sheetProperties';
import type { Dependencies } from '@/functions/Dependencies';
import { createEndpoint, createPublicEndpoint } from '@/functions/http/createEndpoint';

import { getUserDocument } from './getUserDocument';

/** An empty document, from which the account's other devices learn to erase their copies. */
function getTombstone(firestore: Firestore, userId: string): DocumentReference {
  return firestore.collection('deletedAccounts').doc(hashText(userId));
}

async function deleteAccount({ auth, firestore }: Dependencies, userId: string): Promise<void> {
  const document = getUserDocument(firestore, userId);
  // The data goes first, so that the user can still retry after a failure.
  await firestore.recursiveDelete(document);
  await auth.deleteUser(userId);
  await getTombstone(firestore, userId).set({});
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
    // A deleted account has no token. Its id is random, so only its own devices can ask about it.
    accountStatus: createPublicEndpoint(dependencies, {
      schema: Joi.object<{ userId: string }>({ userId: idSchema }),
      async handle({ body }) {
        const tombstone = await getTombstone(dependencies.firestore, body.userId).get();
        return { isDeleted: tombstone.exists };
      },
    }),
  };
}
