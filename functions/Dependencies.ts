import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';

import type { ReceiptVerifier } from './billing/ReceiptVerifier';
import type { Mailer } from './mail/Mailer';

/** Everything external that the functions use. */
export interface Dependencies {
  readonly auth: Auth;
  readonly firestore: Firestore;
  readonly mailer: Mailer;
  readonly receiptVerifier: ReceiptVerifier;
  /** The key of the hashes of sign-in codes. A secret is readable only during a request. */
  getCodeSecret(): string;
  now(): number;
}
