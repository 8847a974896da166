import type { Layer, Sheet } from '@/types/document';
import type { SheetElement } from '@/types/elements';
import { createId } from '@/utils/createId';
import { UserFacingError } from '@/utils/UserFacingError';

import { createLayer } from './createSheet';
import { getNumberedName } from './defaultNames';
import { createElementList, getNextOrder } from './elementList';
import { createElementEdit, createLayerUpdate, getLayer, type Operation } from './operations';

interface LayerInsertion {
  readonly layerId: string;
  readonly operations: Operation[];
}

function getLayerIndex(sheet: Sheet, layerId: string): number {
  return sheet.layers.indexOf(getLayer(sheet, layerId));
}

function insertAbove(sheet: Sheet, layerId: string, layer: Layer): LayerInsertion {
  const index = getLayerIndex(sheet, layerId) + 1;
  return { layerId: layer.id, operations: [{ type: 'insertLayer', index, layer }] };
}

/** Adds an empty layer above `layerId`. */
export function addLayer(sheet: Sheet, layerId: string): LayerInsertion {
  return insertAbove(sheet, layerId, createLayer(getNumberedName('Layer', sheet.layers)));
}

/** The copy's elements get new ids, so that the two layers can be merged. */
export function duplicateLayer(sheet: Sheet, layerId: string, name: string): LayerInsertion {
  const layer = getLayer(sheet, layerId);
  const copies = layer.elements
    .flat()
    .map((element, order) => ({ ...element, id: createId(), order }));
  const copy = { ...layer, id: createId(), name, elements: createElementList(copies) };
  return insertAbove(sheet, layerId, copy);
}

export function deleteLayer(sheet: Sheet, layerId: string): Operation[] {
  const layer = getLayer(sheet, layerId);
  if (sheet.layers.length === 1) throw new UserFacingError('A sheet needs at least one layer.');
  if (layer.locked) throw new UserFacingError(`“${layer.name}” is locked. Unlock it to delete it.`);
  return [{ type: 'removeLayer', index: getLayerIndex(sheet, layerId), layer }];
}

/** `toIndex` counts from the bottom layer. */
export function moveLayer(sheet: Sheet, layerId: string, toIndex: number): Operation[] {
  const fromIndex = getLayerIndex(sheet, layerId);
  return fromIndex === toIndex ? [] : [{ type: 'moveLayer', fromIndex, toIndex }];
}

function bakeAppearance(layer: Layer): SheetElement[] {
  return layer.elements.flat().map((element) => ({
    ...element,
    opacity: (element.opacity * layer.opacity) / 100,
    blend: layer.blend === 'multiply' ? 'multiply' : element.blend,
  }));
}

function assertMergeable({ name, locked, visible }: Layer): void {
  if (locked) throw new UserFacingError(`“${name}” is locked. Unlock it to merge.`);
  if (!visible) throw new UserFacingError(`“${name}” is hidden. Show it to merge.`);
}

/** Moves the layer's elements onto the layer below, with both layers' opacity and blend baked in. */
export function mergeLayerDown(sheet: Sheet, layerId: string): Operation[] {
  const index = getLayerIndex(sheet, layerId);
  if (index === 0) throw new UserFacingError('There is no layer below to merge into.');
  const [lower, upper] = sheet.layers.slice(index - 1, index + 1);
  [upper, lower].forEach(assertMergeable);

  const firstOrder = getNextOrder(lower.elements);
  const moved = bakeAppearance(upper).map((element, offset) => ({
    ...element,
    order: firstOrder + offset,
  }));
  const isLowerPlain = lower.opacity === 100 && lower.blend === 'normal';
  const lowerBaking = isLowerPlain
    ? []
    : [
        createElementEdit(lower.id, lower.elements.flat(), bakeAppearance(lower)),
        createLayerUpdate(lower, { opacity: 100, blend: 'normal' }),
      ];
  return [
    { type: 'removeLayer', index, layer: upper },
    ...lowerBaking,
    createElementEdit(lower.id, [], moved),
  ];
}
