import { createSheet } from '@/core/document/createSheet';
import { getNextOrder } from '@/core/document/elementList';
import { applyOperation, createElementEdit } from '@/core/document/operations';
import { createStroke } from '@/core/elements/stroke';
import { createMemoryFileStore } from '@/dev/fakes/createMemoryFileStore';
import { createMemoryKeyValueStore } from '@/dev/fakes/createMemoryKeyValueStore';
import { createLibrary } from '@/storage/projects/createLibrary';
import type { LibraryOptions } from '@/storage/projects/LibraryContext';
import type { Sheet, Underlay } from '@/types/document';
import { createRandom } from '@/utils/createRandom';

import { NODE_HASHING } from './nodeHashing';

const PEN = {
  pen: 'technical',
  widthMm: 0.35,
  color: '#202020',
  opacity: 1,
  blend: 'normal',
} as const;

/** A curve sampled every 8 or 9 ms, with the jitter of a stylus. */
export function createHandDrawnStroke(order: number, pointCount: number) {
  const random = createRandom(order);
  const values = [];
  let [x, y, angle] = [random() * 4000, random() * 3000, random() * 2 * Math.PI];
  for (let index = 0; index < pointCount; index++) {
    angle += (random() - 0.5) * 0.3;
    x += 8 * Math.cos(angle);
    y += 8 * Math.sin(angle);
    values.push(x + random(), y + random(), 0.5 + 0.3 * Math.sin(index / 12), index * 8.33);
  }
  return createStroke(PEN, values, order);
}

export function addStrokes(sheet: Sheet, strokeCount: number, pointCount = 20) {
  const [layer] = sheet.layers;
  const strokes = Array.from({ length: strokeCount }, (_, index) =>
    createHandDrawnStroke(getNextOrder(layer.elements) + index, pointCount),
  );
  return applyOperation(sheet, createElementEdit(layer.id, [], strokes));
}

export function createDrawnSheet(strokeCount: number, pointCount = 20, name = 'Plan') {
  return addStrokes(createSheet({ name, scaleRatio: 50, units: 'm' }), strokeCount, pointCount);
}

export function getElements(sheet: Sheet) {
  return sheet.layers.flatMap((layer) => layer.elements.flat());
}

export function createImageUnderlay(assetId: string): Underlay {
  const placement = { x: 0, y: 0, scale: 1, angleRadians: 0 };
  const appearance = { visible: true, locked: true, opacity: 100 };
  return {
    type: 'image',
    name: 'plan.png',
    assetId,
    widthPx: 4,
    heightPx: 3,
    placement,
    ...appearance,
  };
}

/** A library with one project that holds `sheet`. `openLibrary` simulates the next launch. */
export async function createLibraryFixture(sheet = createDrawnSheet(10)) {
  const values = new Map<string, string>();
  const fileContents = new Map<string, Uint8Array>();
  const keyValue = createMemoryKeyValueStore(values);
  const files = createMemoryFileStore(fileContents);
  const openLibrary = (options: Partial<LibraryOptions> = {}) =>
    createLibrary({
      keyValue,
      files,
      hashing: NODE_HASHING,
      namespace: 'local',
      getTier: () => 'free',
      ...options,
    });
  const library = await openLibrary();
  const { id: projectId } = await library.createProject('House');
  await library.addSheets(projectId, [sheet]);
  const reloadSheet = async (sheetId = sheet.id) =>
    (await openLibrary()).loadSheet(projectId, sheetId);
  return {
    values,
    fileContents,
    keyValue,
    files,
    library,
    projectId,
    sheet,
    openLibrary,
    reloadSheet,
  };
}
