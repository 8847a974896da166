import { getRemainingDayCount } from '@/core/document/recentlyDeleted';
import type { SheetEntry } from '@/core/records/projectSnapshot';
import { getChunkHashes } from '@/core/records/sheetManifest';
import { getAssetIds } from '@/core/records/sheetProperties';
import { createTaskQueue } from '@/utils/createTaskQueue';

import type { LibraryContext } from './LibraryContext';

/** Finds an asset id within the name of a cache entry. */
const ASSET_ID_PATTERN = /[0-9a-f]{64}/;

/**
 * Mark and sweep. The slow part of marking, reading every manifest, runs beside saves. Only the
 * manifests written since then are read while saves wait, just before the sweep.
 */
export class GarbageCollector {
  /** Manifests are immutable, so each is read once per launch. */
  private readonly chunkHashesByManifest = new Map<string, readonly string[]>();
  private readonly enqueue = createTaskQueue();

  constructor(private readonly context: LibraryContext) {}

  /** Resolves to whether it completed. A failure loses nothing, and the next run tries again. */
  collect(): Promise<boolean> {
    return this.enqueue(async () => {
      await this.context.runExclusive(() => this.purgeExpiredProjects());
      await this.markEntries();
      await this.context.runExclusive(async () => this.sweep(await this.markEntries()));
    }).then(
      () => true,
      () => false,
    );
  }

  private async purgeExpiredProjects(): Promise<void> {
    const { projects, now } = this.context;
    for (const { id, deletedAt } of projects.getSnapshots()) {
      if (deletedAt !== null && getRemainingDayCount(deletedAt, now()) === 0) {
        await projects.remove(id);
      }
    }
  }

  /** Returns every entry that can still be loaded. Rejects when what one of them names is unknown. */
  private async markEntries(): Promise<SheetEntry[]> {
    const { projects, accountRecords, retainedEntries } = this.context;
    const entries = [...retainedEntries].flat();
    for (const entry of entries) await this.readManifest(entry);
    for (const record of [...projects.getRecords(), ...accountRecords.getRecords()]) {
      if (record.readError) throw record.readError;
      for (const entry of record.value?.sheets ?? []) {
        await this.readManifest(entry);
        entries.push(entry);
      }
      for (const entry of record.getFallbackValues().flatMap((value) => value.sheets)) {
        // A fallback entry whose manifest is gone cannot be loaded, so it needs no chunks.
        await this.readManifest(entry).catch(() => undefined);
        entries.push(entry);
      }
    }
    return entries;
  }

  private async readManifest({ manifestHash }: SheetEntry): Promise<void> {
    if (this.chunkHashesByManifest.has(manifestHash)) return;
    const manifest = await this.context.sheets.readManifest(manifestHash);
    this.chunkHashesByManifest.set(manifestHash, getChunkHashes(manifest));
  }

  private async sweep(entries: readonly SheetEntry[]): Promise<void> {
    const { blobs, assets } = this.context;
    const liveHashes = new Set(
      entries.flatMap(({ manifestHash }) => [
        manifestHash,
        ...(this.chunkHashesByManifest.get(manifestHash) ?? []),
      ]),
    );
    const deadHashes = (await blobs.listHashes()).filter((hash) => !liveHashes.has(hash));
    deadHashes.forEach((hash) => this.chunkHashesByManifest.delete(hash));
    await blobs.remove(deadHashes);

    const assetIds = new Set(entries.flatMap(getAssetIds));
    await assets.removeUnreferenced(assetIds);
    await this.sweepCache(assetIds);
  }

  private async sweepCache(assetIds: ReadonlySet<string>): Promise<void> {
    const { assets, projects, cacheDirectory, options } = this.context;
    const projectIds = new Set(projects.getSnapshots().map((snapshot) => snapshot.id));

    function isStale(kind: string, name: string): boolean {
      if (kind === 'thumbnails') return !projectIds.has(name);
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
