import { getRemainingDayCount } from '@/core/document/recentlyDeleted';
import { listReferences, type References } from '@/core/records/references';
import { hasUnsyncedEdits } from '@/storage/records/LocalRecord';
import { createTaskQueue } from '@/utils/createTaskQueue';

import type { LibraryContext } from './LibraryContext';

/** Finds an asset id within the name of a cache entry. */
const ASSET_ID_PATTERN = /[0-9a-f]{64}/;

/**
 * Mark and sweep. The slow part of marking, reading every manifest, runs beside saves. Only the
 * manifests written since then are read while saves wait, just before the sweep.
 */
export class GarbageCollector {
  private readonly enqueue = createTaskQueue();

  constructor(private readonly context: LibraryContext) {}

  /** Resolves to whether it completed. A failure loses nothing, and the next run tries again. */
  collect(): Promise<boolean> {
    return this.enqueue(async () => {
      await this.context.runExclusive(() => this.purgeExpiredProjects());
      await this.mark();
      await this.context.runExclusive(async () => this.sweep(await this.mark()));
    }).then(
      () => true,
      () => false,
    );
  }

  private async purgeExpiredProjects(): Promise<void> {
    const { records, now } = this.context;
    for (const { id, deletedAt } of records.getSnapshots()) {
      if (deletedAt === null || getRemainingDayCount(deletedAt, now()) > 0) continue;
      const record = records.find({ kind: 'project', id })!;
      // The server purges its copy by its own clock, so a wrong clock here affects no other device.
      await (hasUnsyncedEdits(record) ? this.context.deleteRecord(record) : records.remove(record));
    }
  }

  /** Rejects when what a loadable record references is unknown. */
  private async mark(): Promise<References> {
    const { records, syncQueue, sheets, retainedEntries } = this.context;
    const [unreadableKey] = records.table.getUnreadableKeys();
    if (unreadableKey) throw new Error(`Record ${unreadableKey} is unreadable`);

    const loadable = [records.table.getValues(), [...retainedEntries]];
    // Any of these may lack its manifest, and then it needs no chunks.
    const optional = [
      records.table.getFallbackValues(),
      syncQueue.outbox.getValues(),
      syncQueue.inbox.getValues(),
      { assetIds: syncQueue.uploads.getValues() },
    ];
    const required = await listReferences(loadable, (hash) => sheets.readCachedManifest(hash));
    const { blobHashes, assetIds } = await this.context.listAvailableReferences(optional);
    blobHashes.forEach((hash) => required.blobHashes.add(hash));
    assetIds.forEach((assetId) => required.assetIds.add(assetId));
    return required;
  }

  private async sweep({ blobHashes, assetIds }: References): Promise<void> {
    const { blobs, sheets, assets } = this.context;
    await sheets.removeBlobs((await blobs.listHashes()).filter((hash) => !blobHashes.has(hash)));
    await assets.removeUnreferenced(assetIds);
    await this.sweepCache(assetIds);
  }

  private async sweepCache(assetIds: ReadonlySet<string>): Promise<void> {
    const { assets, records, cacheDirectory, options } = this.context;
    const entries = records.getSnapshots().flatMap((snapshot) => snapshot.sheets);
    const contentVersions = new Set(entries.map((entry) => entry.contentVersion));

    function isStale(kind: string, name: string): boolean {
      if (kind === 'thumbnails') return !contentVersions.has(name.split('.')[0]);
      const assetId = ASSET_ID_PATTERN.exec(name)?.[0];
      return assetId !== undefined && !assetIds.has(assetId) && !assets.isRetained(assetId);
    }

    for (const kind of await options.files.list(cacheDirectory)) {
      for (const name of await options.files.list(`${cacheDirectory}/${kind}`)) {
        if (isStale(kind, name)) await options.files.remove(`${cacheDirectory}/${kind}/${name}`);
      }
    }
  }
}
