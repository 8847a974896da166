import { MAX_UNDO_STEP_COUNT } from '@/constants/sheet';
import type { Sheet } from '@/types/document';
import type { SheetElement } from '@/types/elements';
import type { Bounds } from '@/types/geometry';

import { applyOperation, invertOperations, type Operation } from './operations';
import { getContentBounds } from './sheetBounds';
import { SheetIndex } from './SheetIndex';

type Listener = (operations: readonly Operation[]) => void;

/**
 * An open sheet with its undo history. A gesture that edits as it moves, such as erasing, applies
 * a draft: it is drawn at once, but is saved and undoable only when committed.
 */
export class SheetEditor {
  private currentSheet: Sheet;
  private readonly index: SheetIndex;
  private draft: Operation[] = [];
  private undoSteps: (readonly Operation[])[] = [];
  private redoSteps: (readonly Operation[])[] = [];
  private readonly changeListeners = new Set<Listener>();
  private readonly commitListeners = new Set<Listener>();

  /** A step that `acceptStep` refuses is cancelled instead of committed. */
  constructor(
    sheet: Sheet,
    private readonly acceptStep: (step: readonly Operation[]) => boolean = () => true,
  ) {
    this.currentSheet = sheet;
    this.index = new SheetIndex(sheet);
  }

  /** Includes the draft. During a commit listener there is none. */
  get sheet(): Sheet {
    return this.currentSheet;
  }

  get canUndo(): boolean {
    return this.undoSteps.length > 0;
  }

  get canRedo(): boolean {
    return this.redoSteps.length > 0;
  }

  /** Returns the layer's elements whose bounds meet `bounds`, in paint order. */
  findElements(layerId: string, bounds: Bounds): SheetElement[] {
    return this.index.findElements(layerId, bounds);
  }

  /** As the function of that name, but from the index, without reading an element again. */
  getContentBounds(): Bounds | null {
    return getContentBounds(this.currentSheet, ({ id }) => this.index.getLayerBounds(id));
  }

  /** Applies `operations` as one undo step, together with the draft if there is one. */
  apply(operations: readonly Operation[]): void {
    this.applyDraft(operations);
    this.commitDraft();
  }

  applyDraft(operations: readonly Operation[]): void {
    this.draft.push(...operations);
    this.execute(operations);
  }

  commitDraft(): void {
    const step = this.draft;
    if (step.length === 0) return;
    if (!this.acceptStep(step)) return this.cancelDraft();
    this.draft = [];
    this.undoSteps = [...this.undoSteps, step].slice(-MAX_UNDO_STEP_COUNT);
    this.redoSteps = [];
    this.commitListeners.forEach((listener) => listener(step));
  }

  cancelDraft(): void {
    const inverse = invertOperations(this.draft);
    this.draft = [];
    this.execute(inverse);
  }

  undo(): void {
    this.revertLastStep(this.undoSteps, this.redoSteps);
  }

  redo(): void {
    this.revertLastStep(this.redoSteps, this.undoSteps);
  }

  /** Reports every change, drafts included. Returns the function that unsubscribes. */
  subscribeToChanges(listener: Listener): () => void {
    this.changeListeners.add(listener);
    return () => this.changeListeners.delete(listener);
  }

  /** Reports each committed step, undo and redo. Returns the function that unsubscribes. */
  subscribeToCommits(listener: Listener): () => void {
    this.commitListeners.add(listener);
    return () => this.commitListeners.delete(listener);
  }

  private revertLastStep(source: (readonly Operation[])[], target: (readonly Operation[])[]): void {
    // The gesture that owns the draft would go on to edit a sheet that it has not seen.
    if (this.draft.length > 0) return;
    const step = source.pop();
    if (!step) return;
    const inverse = invertOperations(step);
    target.push(inverse);
    this.execute(inverse);
    this.commitListeners.forEach((listener) => listener(inverse));
  }

  private execute(operations: readonly Operation[]): void {
    if (operations.length === 0) return;
    for (const operation of operations) {
      this.currentSheet = applyOperation(this.currentSheet, operation);
      this.index.update(this.currentSheet, operation);
    }
    this.changeListeners.forEach((listener) => listener(operations));
  }
}
