import { toSaveError } from '@/storage/records/storageErrors';
import type { Sheet } from '@/types/document';
import { createTaskQueue } from '@/utils/createTaskQueue';

const DEBOUNCE_MS = 1000;
const MAX_WAIT_MS = 2000;
const MIN_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 30_000;

interface PendingSave {
  readonly projectId: string;
  readonly sheet: Sheet;
}

/** Sheet ids are unique only within a project. */
export function getSheetKey(projectId: string, sheetId: string): string {
  return `${projectId}/${sheetId}`;
}

/** Holds the latest state of each edited sheet until exactly that state is stored. */
export class Autosaver {
  private readonly pendingSaves = new Map<string, PendingSave>();
  private readonly enqueue = createTaskQueue();
  private debounceTimer?: ReturnType<typeof setTimeout>;
  /** The maximum wait, or the delay before a retry. */
  private deadlineTimer?: ReturnType<typeof setTimeout>;
  private failureCount = 0;

  constructor(
    private readonly saveSheet: (projectId: string, sheet: Sheet) => Promise<void>,
    private readonly onFlushed: (saveError: string | null) => void,
  ) {}

  getPendingSheet(projectId: string, sheetId: string): Sheet | undefined {
    return this.pendingSaves.get(getSheetKey(projectId, sheetId))?.sheet;
  }

  hasPendingSaves(projectId: string): boolean {
    return [...this.pendingSaves.values()].some((save) => save.projectId === projectId);
  }

  schedule(projectId: string, sheet: Sheet): void {
    this.pendingSaves.set(getSheetKey(projectId, sheet.id), { projectId, sheet });
    clearTimeout(this.debounceTimer);
    this.debounceTimer = setTimeout(() => void this.flush(), DEBOUNCE_MS);
    this.deadlineTimer ??= setTimeout(() => void this.flush(), MAX_WAIT_MS);
  }

  flush(): Promise<boolean> {
    return this.enqueue(() => this.savePendingSheets());
  }

  private async savePendingSheets(): Promise<boolean> {
    clearTimeout(this.debounceTimer);
    clearTimeout(this.deadlineTimer);
    this.deadlineTimer = undefined;

    let saveError: string | null = null;
    for (const [key, pendingSave] of [...this.pendingSaves]) {
      try {
        await this.saveSheet(pendingSave.projectId, pendingSave.sheet);
        // An edit made during the save has replaced the entry, and has its own timers.
        if (this.pendingSaves.get(key) === pendingSave) this.pendingSaves.delete(key);
      } catch (error) {
        saveError = toSaveError(error).message;
      }
    }
    if (saveError === null) this.failureCount = 0;
    else this.scheduleRetry();
    this.onFlushed(saveError);
    return saveError === null;
  }

  private scheduleRetry(): void {
    const delayMs = Math.min(MIN_RETRY_DELAY_MS * 2 ** this.failureCount++, MAX_RETRY_DELAY_MS);
    this.deadlineTimer ??= setTimeout(() => void this.flush(), delayMs);
  }
}
