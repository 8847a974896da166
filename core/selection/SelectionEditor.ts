import { getNextOrder } from '@/core/document/elementList';
import { addLayer } from '@/core/document/layerCommands';
import { createElementEdit, getLayer } from '@/core/document/operations';
import type { SheetEditor } from '@/core/document/SheetEditor';
import { transformElement } from '@/core/elements/elements';
import type { Sheet } from '@/types/document';
import type { SheetElement } from '@/types/elements';
import type { Matrix } from '@/types/geometry';
import { createId } from '@/utils/createId';

import { getFlipMatrix, getRotationMatrix } from './matrices';
import { resolveSelection, type Selection } from './Selection';
import { getSelectionFrame, type SelectionFrame } from './selectionFrame';

export interface FramedSelection extends Selection {
  readonly frame: SelectionFrame;
}

/** What is selected on a sheet, and the edits of it. Each edit is one undo step. */
export class SelectionEditor {
  private ids: ReadonlySet<string> = new Set();
  /** Drafts are ignored, so that a dragged selection, which a draft hides, stays selected. */
  private committedSheet: Sheet;
  private cache: { readonly selection: FramedSelection | null } | null = null;
  private readonly listeners = new Set<() => void>();

  constructor(private readonly editor: SheetEditor) {
    this.committedSheet = editor.sheet;
  }

  /** Follows the sheet's commits until the returned function is called. */
  connect(): () => void {
    this.refresh();
    return this.editor.subscribeToCommits(() => this.refresh());
  }

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Keeps its identity until the next commit or `select`. */
  getSelection = (): FramedSelection | null => {
    if (!this.cache) {
      const sheet = this.committedSheet;
      const found = resolveSelection(sheet, this.ids);
      const selection = found && { ...found, frame: getSelectionFrame(found.elements, sheet) };
      this.cache = { selection };
    }
    return this.cache.selection;
  };

  select(elements: readonly SheetElement[]): void {
    this.ids = new Set(elements.map((element) => element.id));
    this.refresh();
  }

  /** Adds copies of `elements` above the rest of the layer, and selects them. */
  insert(elements: readonly SheetElement[], layerId: string): void {
    const copies = this.orderAbove(layerId, elements).map((copy) => ({ ...copy, id: createId() }));
    this.editor.apply([createElementEdit(layerId, [], copies)]);
    this.select(copies);
  }

  replaceElements(replace: (element: SheetElement) => SheetElement): void {
    const selection = this.getSelection();
    if (!selection) return;
    const { layer, elements } = selection;
    this.editor.apply([createElementEdit(layer.id, elements, elements.map(replace))]);
  }

  rotate(angleRadians: number): void {
    const center = this.getSelection()?.frame.center;
    if (center) this.transform(getRotationMatrix(center, angleRadians));
  }

  flip(direction: 'horizontal' | 'vertical'): void {
    const center = this.getSelection()?.frame.center;
    if (center) this.transform(getFlipMatrix(center, direction));
  }

  recolor(color: string): void {
    this.replaceElements((element) =>
      element.kind === 'stencil'
        ? { ...element, color, keepsPartColors: false }
        : { ...element, color },
    );
  }

  duplicate(offsetPx: number): void {
    const selection = this.getSelection();
    if (!selection) return;
    const matrix: Matrix = [1, 0, 0, 1, offsetPx, offsetPx];
    const moved = selection.elements.map((element) => transformElement(element, matrix));
    this.insert(moved, selection.layer.id);
  }

  delete(): void {
    const selection = this.getSelection();
    if (!selection) return;
    this.editor.apply([createElementEdit(selection.layer.id, selection.elements, [])]);
  }

  moveToLayer(layerId: string): void {
    const selection = this.getSelection();
    if (!selection || selection.layer.id === layerId) return;
    this.editor.apply([
      createElementEdit(selection.layer.id, selection.elements, []),
      createElementEdit(layerId, [], this.orderAbove(layerId, selection.elements)),
    ]);
  }

  /** The new layer is directly above the selection's. */
  moveToNewLayer(): void {
    const selection = this.getSelection();
    if (!selection) return;
    const { layerId, operations } = addLayer(this.editor.sheet, selection.layer.id);
    this.editor.apply([
      ...operations,
      createElementEdit(selection.layer.id, selection.elements, []),
      createElementEdit(layerId, [], selection.elements),
    ]);
  }

  private orderAbove(layerId: string, elements: readonly SheetElement[]): SheetElement[] {
    const firstOrder = getNextOrder(getLayer(this.editor.sheet, layerId).elements);
    return elements.map((element, index) => ({ ...element, order: firstOrder + index }));
  }

  private transform(matrix: Matrix): void {
    this.replaceElements((element) => transformElement(element, matrix));
  }

  private refresh(): void {
    this.committedSheet = this.editor.sheet;
    this.cache = null;
    this.listeners.forEach((listener) => listener());
  }
}
