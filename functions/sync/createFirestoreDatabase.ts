import type { DocumentData, DocumentReference, Transaction } from 'firebase-admin/firestore';
import { gunzipSync, gzipSync } from 'node:zlib';

import { ApiError } from '@/core/api/ApiError';
import { MAX_BLOB_BYTE_COUNT } from '@/core/sync/limits';

import type { Collection, Documents, SyncDatabase, SyncReader } from './SyncDatabase';

/** Firestore rejects nested arrays, and the largest project fits one document only compressed. */
function encodeDocument(collection: Collection, document: DocumentData): DocumentData {
  if (collection !== 'records') return document;
  const value = gzipSync(JSON.stringify(document.value));
  if (value.length > MAX_BLOB_BYTE_COUNT) throw new ApiError('tooLarge');
  return { ...document, value };
}

export function decodeDocument<Name extends Collection>(
  collection: Name,
  data: DocumentData,
): Documents[Name] {
  if (collection !== 'records') return data as Documents[Name];
  return { ...data, value: JSON.parse(gunzipSync(data.value).toString()) } as Documents[Name];
}

function createReader(user: DocumentReference, transaction?: Transaction): SyncReader {
  return {
    async getMany(collection, ids) {
      if (ids.length === 0) return [];
      const references = ids.map((id) => user.collection(collection).doc(id));
      const snapshots = await (transaction ?? user.firestore).getAll(...references);
      return snapshots.map((snapshot) =>
        snapshot.exists ? decodeDocument(collection, snapshot.data()!) : null,
      );
    },
    async findRecordByPushId(pushId) {
      const query = user.collection('records').where('pushId', '==', pushId).limit(1);
      const [snapshot] = (await (transaction ? transaction.get(query) : query.get())).docs;
      return snapshot ? decodeDocument('records', snapshot.data()) : null;
    },
  };
}

export function createFirestoreDatabase(user: DocumentReference): SyncDatabase {
  return {
    ...createReader(user),
    async listDocuments(collection) {
      const { docs } = await user.collection(collection).get();
      return new Map(
        docs.map((snapshot) => [snapshot.id, decodeDocument(collection, snapshot.data())]),
      );
    },
    async listRecords(afterRevision, maxCount) {
      const query = user.collection('records').orderBy('revision').startAfter(afterRevision);
      const { docs } = await query.limit(maxCount).get();
      return docs.map((snapshot) => decodeDocument('records', snapshot.data()));
    },
    runTransaction: (task) =>
      user.firestore.runTransaction((transaction) =>
        task({
          ...createReader(user, transaction),
          set: (collection, id, document) =>
            transaction.set(
              user.collection(collection).doc(id),
              encodeDocument(collection, document),
            ),
          delete: (collection, id) => transaction.delete(user.collection(collection).doc(id)),
        }),
      ),
  };
}
