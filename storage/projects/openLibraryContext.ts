import { LOCAL_RECORD_FORMAT } from '@/storage/records/LocalRecord';
import { RecordTable } from '@/storage/records/RecordTable';
import { SyncQueue } from '@/storage/sync/SyncQueue';

import { LibraryContext, type LibraryOptions } from './LibraryContext';

/** Reads the records of one namespace. A sheet's elements are read when it is loaded. */
export async function openLibraryContext(options: LibraryOptions): Promise<LibraryContext> {
  const { keyValue, namespace } = options;
  const [recordTable, syncQueue] = await Promise.all([
    RecordTable.open(keyValue, `${namespace}/records/`, LOCAL_RECORD_FORMAT),
    SyncQueue.open(keyValue, namespace),
  ]);
  return new LibraryContext(options, recordTable, syncQueue);
}
