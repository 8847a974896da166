import { createStore } from 'zustand/vanilla';

import type { SheetEditor } from '@/core/document/SheetEditor';
import type { Library, RecordingWriter } from '@/storage/projects/Library';
import type { Sheet } from '@/types/document';

/** Passes the commits of one open sheet to its running recording, if there is one. */
export class SheetRecorder {
  readonly store = createStore<{ readonly recording: RecordingWriter | null }>(() => ({
    recording: null,
  }));
  private committedSheet: Sheet;

  constructor(
    private readonly library: Library,
    private readonly projectId: string,
    editor: SheetEditor,
  ) {
    this.committedSheet = editor.sheet;
    editor.subscribeToCommits((operations) => {
      this.committedSheet = editor.sheet;
      this.store.getState().recording?.append(operations);
    });
  }

  start(): void {
    this.stop();
    const recording = this.library.startRecording(this.projectId, this.committedSheet);
    this.store.setState({ recording });
  }

  /** Returns the recording's id, or null when no edit was recorded. */
  stop(): string | null {
    const { recording } = this.store.getState();
    if (!recording) return null;
    recording.stop();
    this.store.setState({ recording: null });
    return recording.steps.length > 0 ? recording.id : null;
  }
}
