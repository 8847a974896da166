import type { Layer, LayerProperties, Sheet, SheetProperties } from '@/types/document';
import type { SheetElement } from '@/types/elements';

import { editElementList } from './elementList';

interface Change<T> {
  readonly before: Partial<T>;
  readonly after: Partial<T>;
}

/** To change an element, remove it and add its replacement, which may keep its id and order. */
export interface EditElementsOperation {
  readonly type: 'editElements';
  readonly layerId: string;
  readonly removed: readonly SheetElement[];
  readonly added: readonly SheetElement[];
}

/** An edit that carries everything needed to invert it. */
export type Operation =
  | EditElementsOperation
  | { readonly type: 'insertLayer' | 'removeLayer'; readonly index: number; readonly layer: Layer }
  | { readonly type: 'moveLayer'; readonly fromIndex: number; readonly toIndex: number }
  | ({ readonly type: 'updateLayer'; readonly layerId: string } & Change<LayerProperties>)
  | ({ readonly type: 'updateSheet' } & Change<SheetProperties>);

function createChange<T extends object>(target: T, after: Partial<T>): Change<T> {
  const keys = Object.keys(after) as (keyof T)[];
  return { before: Object.fromEntries(keys.map((key) => [key, target[key]])) as Partial<T>, after };
}

export function createElementEdit(
  layerId: string,
  removed: readonly SheetElement[],
  added: readonly SheetElement[],
): EditElementsOperation {
  return { type: 'editElements', layerId, removed, added };
}

export function createLayerUpdate(layer: Layer, after: Partial<LayerProperties>): Operation {
  return { type: 'updateLayer', layerId: layer.id, ...createChange<LayerProperties>(layer, after) };
}

export function createSheetUpdate(sheet: Sheet, after: Partial<SheetProperties>): Operation {
  return { type: 'updateSheet', ...createChange<SheetProperties>(sheet, after) };
}

export function getLayer(sheet: Sheet, layerId: string): Layer {
  const layer = sheet.layers.find((candidate) => candidate.id === layerId);
  if (!layer) throw new RangeError(`Sheet ${sheet.id} has no layer with layerId ${layerId}`);
  return layer;
}

function replaceLayer(sheet: Sheet, layerId: string, changes: Partial<Layer>): Sheet {
  const target = getLayer(sheet, layerId);
  const layers = sheet.layers.map((layer) => (layer === target ? { ...layer, ...changes } : layer));
  return { ...sheet, layers };
}

function insertAt<T>(items: readonly T[], index: number, item: T): T[] {
  return [...items.slice(0, index), item, ...items.slice(index)];
}

function removeAt<T>(items: readonly T[], index: number): T[] {
  return [...items.slice(0, index), ...items.slice(index + 1)];
}

export function applyOperation(sheet: Sheet, operation: Operation): Sheet {
  switch (operation.type) {
    case 'editElements': {
      const { layerId, removed, added } = operation;
      const elements = editElementList(getLayer(sheet, layerId).elements, removed, added);
      return replaceLayer(sheet, layerId, { elements });
    }
    case 'insertLayer':
      return { ...sheet, layers: insertAt(sheet.layers, operation.index, operation.layer) };
    case 'removeLayer':
      return { ...sheet, layers: removeAt(sheet.layers, operation.index) };
    case 'moveLayer': {
      const { fromIndex, toIndex } = operation;
      const layers = insertAt(removeAt(sheet.layers, fromIndex), toIndex, sheet.layers[fromIndex]);
      return { ...sheet, layers };
    }
    case 'updateLayer':
      return replaceLayer(sheet, operation.layerId, operation.after);
    case 'updateSheet':
      return { ...sheet, ...operation.after };
  }
}

function invertOperation(operation: Operation): Operation {
  switch (operation.type) {
    case 'editElements':
      return { ...operation, removed: operation.added, added: operation.removed };
    case 'insertLayer':
      return { ...operation, type: 'removeLayer' };
    case 'removeLayer':
      return { ...operation, type: 'insertLayer' };
    case 'moveLayer':
      return { ...operation, fromIndex: operation.toIndex, toIndex: operation.fromIndex };
    case 'updateLayer':
      return { ...operation, before: operation.after, after: operation.before };
    case 'updateSheet':
      return { ...operation, before: operation.after, after: operation.before };
  }
}

export function invertOperations(operations: readonly Operation[]): Operation[] {
  return operations.map(invertOperation).reverse();
}

/** Whether the labels, and so the bounds, of any element may have changed. */
export function isScaleChange(operation: Operation): boolean {
  return (
    operation.type === 'updateSheet' &&
    ('scaleRatio' in operation.after || 'units' in operation.after)
  );
}
