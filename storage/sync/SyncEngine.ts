import { createStore, type StoreApi } from 'zustand/vanilla';

import { getRecordKey, isDeleted } from '@/core/records/recordKinds';
import type { MediaStore } from '@/services/media/MediaStore';
import type { SyncClient } from '@/services/sync/SyncClient';
import type { LibraryContext } from '@/storage/projects/LibraryContext';
import { hasUnsyncedEdits } from '@/storage/records/LocalRecord';
import { throwIfAborted } from '@/utils/runInSlices';
import { getErrorMessage } from '@/utils/UserFacingError';

import { downloadAsset, listMissingAssetIds, uploadAsset } from './assetTransfer';
import { applyPulledRecord, pullRecords } from './pullRecords';
import { listUnsyncedKeys, pushRecord } from './pushRecord';
import { RetryLoop } from './RetryLoop';
import { getSyncBlocker, type SyncBlocker } from './syncErrors';
import { getSyncStatus, type SyncState } from './SyncState';

const EDIT_DELAY_MS = 3000;
const POLL_INTERVAL_MS = 20_000;
const BLOCKER_RETRY_DELAY_MS = 5 * 60_000;

export interface SyncRemote {
  readonly client: SyncClient;
  readonly mediaStore: MediaStore;
}

/** Syncs one library. Assets have their own loop, so a large file never holds back a stroke. */
export class SyncEngine {
  readonly store: StoreApi<SyncState> = createStore<SyncState>(() => ({
    statuses: {},
    missingAssetIds: new Set(),
    failure: null,
    completedAt: null,
  }));
  private readonly transfers = new Set<string>();
  private readonly blockers = new Map<string, SyncBlocker>();
  /** By record key or asset id: until when a blocked item is skipped. */
  private readonly retryTimes = new Map<string, number>();
  private readonly failures: Record<'records' | 'assets', string | null> = {
    records: null,
    assets: null,
  };
  private readonly recordLoop = this.createLoop('records', (remote, signal) =>
    this.syncRecords(remote, signal),
  );
  private readonly assetLoop = this.createLoop('assets', (remote, signal) =>
    this.syncAssets(remote, signal),
  );

  /** `remote` is null for signed-out work. */
  constructor(
    private readonly context: LibraryContext,
    private readonly remote: SyncRemote | null,
  ) {
    context.records.table.subscribe((key) => this.handleRecordChange(key));
    this.publishState();
  }

  /** Lets edits and `syncNow` start a sync. */
  start(): void {
    if (this.remote) [this.recordLoop, this.assetLoop].forEach((loop) => loop.start());
  }

  stop(): void {
    [this.recordLoop, this.assetLoop].forEach((loop) => loop.stop());
  }

  /** Ends every backoff. Never rejects: it resolves to whether the server answered throughout. */
  async syncNow(): Promise<boolean> {
    this.retryTimes.clear();
    const areRecordsSynced = await this.recordLoop.runNow();
    return (await this.assetLoop.runNow()) && areRecordsSynced;
  }

  private createLoop(
    name: 'records' | 'assets',
    task: (remote: SyncRemote, signal: AbortSignal) => Promise<void>,
  ): RetryLoop {
    return new RetryLoop(async (signal) => {
      try {
        await task(this.remote!, signal);
        this.failures[name] = null;
      } catch (error) {
        if (!signal.aborted) this.failures[name] = getErrorMessage(error, "Couldn't sync.");
        throw error;
      } finally {
        this.publishState();
      }
    }, POLL_INTERVAL_MS);
  }

  private handleRecordChange(key: string): void {
    const record = this.context.records.table.get(key);
    if (record && hasUnsyncedEdits(record)) this.recordLoop.schedule(EDIT_DELAY_MS);
    // A deletion may make room under a limit.
    if (record && isDeleted(record)) this.retryTimes.clear();
    this.publishState();
  }

  private async syncRecords({ client }: SyncRemote, signal: AbortSignal): Promise<void> {
    const { context } = this;
    for (const key of listUnsyncedKeys(context)) {
      await this.transfer(key, signal, () => pushRecord(context, client, key));
    }
    await pullRecords(context, client);
    for (const pulled of context.syncQueue.inbox.getValues()) {
      await this.transfer(getRecordKey(pulled), signal, () =>
        applyPulledRecord(context, client, pulled),
      );
    }
    await this.findMissingAssets();
    this.store.setState({ completedAt: context.now() });
    this.assetLoop.schedule(0);
  }

  private async syncAssets({ mediaStore }: SyncRemote, signal: AbortSignal): Promise<void> {
    const { context } = this;
    for (const assetId of context.syncQueue.uploads.getValues()) {
      await this.transfer(assetId, signal, () => uploadAsset(context, mediaStore, assetId));
    }
    for (const assetId of await this.findMissingAssets()) {
      await this.transfer(assetId, signal, () =>
        downloadAsset(context, mediaStore, assetId, signal),
      );
      await this.findMissingAssets();
    }
  }

  private async findMissingAssets(): Promise<ReadonlySet<string>> {
    const missingAssetIds = await listMissingAssetIds(this.context);
    this.store.setState({ missingAssetIds });
    this.publishState();
    return missingAssetIds;
  }

  /** A failure that concerns only `item` blocks it, and the run continues with the others. */
  private async transfer(
    item: string,
    signal: AbortSignal,
    task: () => Promise<void>,
  ): Promise<void> {
    throwIfAborted(signal);
    if (this.context.now() < (this.retryTimes.get(item) ?? 0)) return;
    this.transfers.add(item);
    this.publishState();
    try {
      await task();
      this.blockers.delete(item);
    } catch (error) {
      const blocker = getSyncBlocker(error);
      if (!blocker) throw error;
      this.blockers.set(item, blocker);
      this.retryTimes.set(item, this.context.now() + BLOCKER_RETRY_DELAY_MS);
    } finally {
      this.transfers.delete(item);
    }
  }

  private publishState(): void {
    const { context, blockers, failures } = this;
    const { missingAssetIds } = this.store.getState();
    const failure = failures.records ?? failures.assets;
    // While attempts fail, a retry does not turn "Waiting to sync" into "Syncing".
    const activity = {
      blockers,
      missingAssetIds,
      transfers: failure ? new Set<string>() : this.transfers,
    };
    const statuses = context.records.table.getValues().flatMap((record) => {
      if (record.value === null && !hasUnsyncedEdits(record)) return [];
      return [
        [getRecordKey(record), this.remote ? getSyncStatus(context, activity, record) : 'local'],
      ];
    });
    this.store.setState({ statuses: Object.fromEntries(statuses), failure });
  }
}
