import type { DocumentReference, Firestore } from 'firebase-admin/firestore';

/** All of an account's data lives in or below this document, so deleting it deletes everything. */
export function getUserDocument(firestore: Firestore, userId: string): DocumentReference {
  return firestore.collection('users').doc(userId);
}
