import type { DocumentReference } from 'firebase-admin/firestore';
import { randomInt, timingSafeEqual } from 'node:crypto';

import { CODE_LENGTH, CODE_LIFETIME_MINUTES } from '@/core/account/credentials';
import type { Dependencies } from '@/functions/Dependencies';

import { computeKeyedHash } from './computeKeyedHash';

const MAX_ATTEMPT_COUNT = 5;

interface StoredCode {
  readonly codeHash: string;
  readonly expiresAt: number;
  readonly attemptCount: number;
}

type CodeResult = 'accepted' | 'wrong' | 'expired';

function getCodeDocument(dependencies: Dependencies, email: string): DocumentReference {
  const { firestore, getCodeSecret } = dependencies;
  return firestore.collection('signInCodes').doc(computeKeyedHash(getCodeSecret(), email));
}

/** Resolves to a new code for `email`, which replaces the previous one. */
export async function issueCode(dependencies: Dependencies, email: string): Promise<string> {
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const expiresAt = dependencies.now() + CODE_LIFETIME_MINUTES * 60_000;
  await getCodeDocument(dependencies, email).set({
    codeHash: computeKeyedHash(dependencies.getCodeSecret(), email, code),
    expiresAt,
    attemptCount: 0,
    // For the TTL policy, which runs up to a day late.
    deleteAt: new Date(expiresAt),
  });
  return code;
}

/** The transaction serializes concurrent attempts, so each one counts and at most one succeeds. */
export function consumeCode(
  dependencies: Dependencies,
  email: string,
  code: string,
): Promise<CodeResult> {
  const document = getCodeDocument(dependencies, email);
  const codeHash = computeKeyedHash(dependencies.getCodeSecret(), email, code);
  return dependencies.firestore.runTransaction(async (transaction) => {
    const stored = (await transaction.get(document)).data() as StoredCode | undefined;
    if (!stored || stored.expiresAt <= dependencies.now()) return 'expired';
    if (timingSafeEqual(Buffer.from(stored.codeHash), Buffer.from(codeHash))) {
      transaction.delete(document);
      return 'accepted';
    }
    const attemptCount = stored.attemptCount + 1;
    if (attemptCount < MAX_ATTEMPT_COUNT) transaction.update(document, { attemptCount });
    else transaction.delete(document);
    return 'wrong';
  });
}
