import { createStore, type StoreApi } from 'zustand/vanilla';

import { getRecordKey, isDeleted } from '@/core/records/recordKinds';
import type { MediaStore } from '@/services/media/MediaStore';
import type { SyncClient } from '@/services/sync/SyncClient';
import type { LibraryContext } from '@/storage/projects/LibraryContext';
import { hasUnsyncedEdits } from '@/storage/records/LocalRecord';
import { throwIfAborted } from '@/utils/runInSlices';

import { downloadAsset, listMissingAssetIds, uploadAsset } from './assetTransfer';
import { ItemFailures } from './ItemFailures';
import { applyPulledRecord, hasLocalEdits, pullRecords } from './pullRecords';
import { listUnsyncedKeys, pushRecord } from './pushRecord';
import { RetryLoop } from './RetryLoop';
import { getSyncErrorMessage } from './syncErrors';
import { getSyncStatus, type SyncState } from './SyncState';

const EDIT_DELAY_MS = 3000;
const POLL_INTERVAL_MS = 20_000;

export interface SyncRemote {
  readonly client: SyncClient;
  readonly mediaStore: MediaStore;
}

/** One pass of a loop. */
interface SyncRun extends SyncRemote {
  readonly signal: AbortSignal;
  /** The server's error for an item that this run leaves unsynced. */
  itemFailure: string | null;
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
  private readonly itemFailures = new ItemFailures(() => this.context.now());
  private readonly failures: Record<'records' | 'assets', string | null> = {
    records: null,
    assets: null,
  };
  private readonly recordLoop = this.createLoop('records', (run) => this.syncRecords(run));
  private readonly assetLoop = this.createLoop('assets', (run) => this.syncAssets(run));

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
    this.itemFailures.endDelays();
    const areRecordsSynced = await this.recordLoop.runNow();
    const areAssetsSynced = await this.assetLoop.runNow();
    return areRecordsSynced && areAssetsSynced && this.store.getState().failure === null;
  }

  private createLoop(name: 'records' | 'assets', task: (run: SyncRun) => Promise<void>): RetryLoop {
    return new RetryLoop(async (signal) => {
      try {
        const run: SyncRun = { ...this.remote!, signal, itemFailure: null };
        await task(run);
        this.failures[name] = run.itemFailure;
      } catch (error) {
        if (!signal.aborted) this.failures[name] = getSyncErrorMessage(error);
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
    if (record && isDeleted(record)) this.itemFailures.endDelays();
    this.publishState();
  }

  private async syncRecords(run: SyncRun): Promise<void> {
    const { client } = run;
    const { context } = this;
    for (const key of listUnsyncedKeys(context)) {
      await this.transfer(key, run, () => pushRecord(context, client, key));
    }
    await pullRecords(context, client);
    for (const pulled of context.syncQueue.inbox.getValues()) {
      // An attempt that only waits for the push would clear the push's failure.
      if (hasLocalEdits(context, pulled)) continue;
      await this.transfer(getRecordKey(pulled), run, () =>
        applyPulledRecord(context, client, pulled),
      );
    }
    await this.findMissingAssets();
    if (run.itemFailure === null) this.store.setState({ completedAt: context.now() });
    this.assetLoop.schedule(0);
  }

  private async syncAssets(run: SyncRun): Promise<void> {
    const { mediaStore, signal } = run;
    const { context } = this;
    for (const assetId of context.syncQueue.uploads.getValues()) {
      await this.transfer(assetId, run, () => uploadAsset(context, mediaStore, assetId));
    }
    for (const assetId of await this.findMissingAssets()) {
      await this.transfer(assetId, run, () => downloadAsset(context, mediaStore, assetId, signal));
      await this.findMissingAssets();
    }
  }

  private async findMissingAssets(): Promise<ReadonlySet<string>> {
    const missingAssetIds = await listMissingAssetIds(this.context);
    this.store.setState({ missingAssetIds });
    this.publishState();
    return missingAssetIds;
  }

  /** After a failure that concerns only `item`, the run continues with the others. */
  private async transfer(item: string, run: SyncRun, task: () => Promise<void>): Promise<void> {
    throwIfAborted(run.signal);
    if (!this.itemFailures.isDelayed(item)) {
      this.transfers.add(item);
      this.publishState();
      try {
        await task();
        this.itemFailures.remove(item);
      } catch (error) {
        if (!this.itemFailures.add(item, error)) throw error;
      } finally {
        this.transfers.delete(item);
      }
    }
    run.itemFailure ??= this.itemFailures.getServerErrorMessage(item);
  }

  private publishState(): void {
    const { context, itemFailures, failures } = this;
    const { missingAssetIds } = this.store.getState();
    const failure = failures.records ?? failures.assets;
    // While attempts fail, a retry does not turn "Waiting to sync" into "Syncing".
    const activity = {
      blockers: itemFailures.blockers,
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
