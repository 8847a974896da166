import type { Operation } from '@/core/document/operations';
import type { Sheet } from '@/types/document';

/** One commit of the editor. An undo or a redo is a step like any other. */
export interface RecordedStep {
  /** From the start of the recording to the commit. */
  readonly timeMs: number;
  readonly operations: readonly Operation[];
}

export interface Recording {
  readonly startSheet: Sheet;
  readonly steps: readonly RecordedStep[];
}
