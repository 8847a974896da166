import type { SyncDatabase, SyncReader } from '@/functions/sync/SyncDatabase';
import { createTaskQueue } from '@/utils/createTaskQueue';

/** Like Firestore, it commits a transaction whole and refuses a read after a write. */
export function createMemoryDatabase(): SyncDatabase {
  const collections = {
    sync: new Map(),
    records: new Map(),
    pushes: new Map(),
    blobs: new Map(),
    blobContents: new Map(),
    assets: new Map(),
  };
  const enqueue = createTaskQueue();
  const getRecords = () => [...collections.records.values()];

  const createReader = (checkRead = () => {}): SyncReader => ({
    async getMany(collection, ids) {
      checkRead();
      return ids.map((id) => collections[collection].get(id) ?? null);
    },
    async findRecordByPushId(pushId) {
      checkRead();
      return getRecords().find((record) => record.pushId === pushId) ?? null;
    },
  });

  return {
    ...createReader(),
    listDocuments: async (collection) => new Map(collections[collection]),
    listRecords: async (afterRevision, maxCount) =>
      getRecords()
        .filter((record) => record.revision > afterRevision)
        .sort((first, second) => first.revision - second.revision)
        .slice(0, maxCount),
    runTransaction: (task) =>
      enqueue(async () => {
        const writes: (() => unknown)[] = [];
        const result = await task({
          ...createReader(() => {
            if (writes.length > 0) throw new Error('A transaction must read before it writes');
          }),
          set: (collection, id, document) =>
            writes.push(() => collections[collection].set(id, document)),
          delete: (collection, id) => writes.push(() => collections[collection].delete(id)),
        });
        writes.forEach((write) => write());
        return result;
      }),
  };
}
