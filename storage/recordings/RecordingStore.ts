import { compactOperations } from '@/core/recording/compactOperations';
import type { RecordedStep, Recording } from '@/core/recording/Recording';
import type { RecordingEntry, SheetEntry } from '@/core/records/projectSnapshot';
import { getAssetIds } from '@/core/records/references';
import { decodeSteps, encodeStep } from '@/core/records/stepCodec';
import type { RecordingWriter } from '@/storage/projects/Library';
import type { LibraryContext } from '@/storage/projects/LibraryContext';
import type { Sheet } from '@/types/document';
import { createId } from '@/utils/createId';
import { runInSlices } from '@/utils/runInSlices';
import { splitText } from '@/utils/splitText';

/** A save rewrites only the last segment, so this bounds its cost beyond that of the new steps. */
const SEGMENT_BYTE_COUNT = 16_000;

/** A recording that is running, or that has steps which are not stored yet. */
interface OpenRecording extends Recording {
  readonly id: string;
  readonly projectId: string;
  readonly startedAt: number;
  readonly steps: RecordedStep[];
  isStopped: boolean;
}

function getUnderlayAssetIds(steps: readonly RecordedStep[]): string[] {
  return steps
    .flatMap((step) => step.operations)
    .flatMap((operation) => (operation.type === 'updateSheet' ? getAssetIds(operation.after) : []));
}

/** Converts recordings to and from blobs. Their steps are written by their sheet's autosave. */
export class RecordingStore {
  private readonly openRecordings = new Set<OpenRecording>();

  constructor(private readonly context: LibraryContext) {}

  start(projectId: string, startSheet: Sheet): RecordingWriter {
    const { now } = this.context;
    const [id, startedAt] = [createId(), now()];
    const steps: RecordedStep[] = [];
    const recording = { id, projectId, startedAt, startSheet, steps, isStopped: false };
    this.openRecordings.add(recording);
    return {
      id,
      startedAt,
      steps,
      append(operations) {
        // The clock may have been set back.
        const timeMs = Math.max(now() - startedAt, steps.at(-1)?.timeMs ?? 0);
        steps.push({ timeMs, operations: compactOperations(operations) });
      },
      stop: () => {
        recording.isStopped = true;
        this.releaseStored();
      },
    };
  }

  /** Drops the stopped recordings whose every step is stored. */
  releaseStored(): void {
    for (const recording of this.openRecordings) {
      const { id, projectId, startSheet, steps, isStopped } = recording;
      const entry = this.context.records.findEntry(projectId, startSheet.id);
      const storedStepCount = entry?.recordings?.find((other) => other.id === id)?.stepCount ?? 0;
      if (isStopped && storedStepCount === steps.length) this.openRecordings.delete(recording);
    }
  }

  /**
   * Call within `runExclusive`. Writes the steps that `entry` lacks, and returns its recordings
   * with them: the same array when it lacks none.
   */
  async writeNewSteps(projectId: string, entry: SheetEntry): Promise<SheetEntry['recordings']> {
    let { recordings } = entry;
    for (const recording of this.openRecordings) {
      if (recording.projectId !== projectId || recording.startSheet.id !== entry.id) continue;
      const stored = recordings?.find(({ id }) => id === recording.id);
      if (recording.steps.length === (stored?.stepCount ?? 0)) continue;
      const others = recordings?.filter((other) => other !== stored) ?? [];
      recordings = [...others, await this.writeRecording(recording, stored)];
    }
    return recordings;
  }

  async read({ start, logBlobHashes }: RecordingEntry): Promise<Recording> {
    const startSheet = await this.context.sheets.read(start);
    const segments: string[] = [];
    for (const hash of logBlobHashes) segments.push(await this.context.blobs.read(hash));
    return { startSheet, steps: await runInSlices(decodeSteps(segments.join(''), startSheet)) };
  }

  private async writeRecording(
    { id, startedAt, startSheet, steps }: OpenRecording,
    stored: RecordingEntry | undefined,
  ): Promise<RecordingEntry> {
    const { stepCount = 0, logBlobHashes = [], assetIds = [] } = stored ?? {};
    const newSteps = steps.slice(stepCount);
    const lastHash = logBlobHashes.at(-1);
    const lastSegment = lastHash ? await this.context.blobs.read(lastHash) : '';
    const segments = splitText(lastSegment + newSteps.map(encodeStep).join(''), SEGMENT_BYTE_COUNT);
    const hashes = await this.context.blobs.add(segments);
    return {
      id,
      startedAt,
      durationMs: newSteps[newSteps.length - 1].timeMs,
      stepCount: stepCount + newSteps.length,
      start: stored?.start ?? (await this.context.sheets.write(startSheet)),
      logBlobHashes: [...logBlobHashes.slice(0, -1), ...hashes],
      assetIds: [...new Set([...assetIds, ...getUnderlayAssetIds(newSteps)])],
    };
  }
}
