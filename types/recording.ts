/** What a list needs to know about a recording, without its edits. */
export interface RecordingSummary {
  readonly id: string;
  readonly startedAt: number;
  /** From the start to the last edit, pauses included. */
  readonly durationMs: number;
  readonly stepCount: number;
}
