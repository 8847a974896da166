import type { ProjectSnapshot } from '@/core/records/projectSnapshot';

/** A sheet that is loading or loaded for editing. */
export interface OpenEditor {
  readonly projectId: string;
  readonly sheetId: string;
  /** False while the sheet loads, and while replacing it would interrupt the user. */
  isIdle(): boolean;
  /** Must stop saving before it returns, and then load the sheet again. */
  reload(): void;
}

/** Keeps an editor from saving its old content over a pulled version of its sheet. */
export class OpenEditors {
  private readonly editors = new Set<OpenEditor>();
  private replacement: Promise<unknown> = Promise.resolve();

  register(editor: OpenEditor): () => void {
    this.editors.add(editor);
    return () => this.editors.delete(editor);
  }

  /** A load that starts during a replacement must return the new content. */
  async waitForReplacement(): Promise<void> {
    await this.replacement;
  }

  /**
   * Calls `write`, which replaces `current` with `next`, unless an editor is in use or its sheet
   * would be deleted. Resolves to whether it did.
   */
  async replaceProject(
    current: ProjectSnapshot,
    next: ProjectSnapshot | null,
    write: () => Promise<void>,
  ): Promise<boolean> {
    const nextSheets = next?.deletedAt === null ? next.sheets : [];
    const outdatedEditors: OpenEditor[] = [];
    for (const editor of this.editors) {
      if (editor.projectId !== current.id) continue;
      const [currentEntry, nextEntry] = [current.sheets, nextSheets].map((sheets) =>
        sheets.find((entry) => entry.id === editor.sheetId),
      );
      if (nextEntry?.contentVersion === currentEntry?.contentVersion) continue;
      if (!nextEntry || !editor.isIdle()) return false;
      outdatedEditors.push(editor);
    }
    const replacement = write();
    this.replacement = replacement.catch(() => undefined);
    outdatedEditors.forEach((editor) => editor.reload());
    await replacement;
    return true;
  }
}
