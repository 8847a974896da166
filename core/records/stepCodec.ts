import { createElementList } from '@/core/document/elementList';
import {
  applyOperation,
  createElementEdit,
  createLayerUpdate,
  createSheetUpdate,
  getLayer,
  type Operation,
} from '@/core/document/operations';
import type { RecordedStep } from '@/core/recording/Recording';
import type { Sheet } from '@/types/document';
import type { SheetElement } from '@/types/elements';

import { decodeChunk, encodeChunk } from './chunkCodec';
import { CorruptRecordError, parseRecord, serializeRecord, validateRecord } from './recordText';
import { storedStepSchema, type StoredOperation } from './storedOperation';

const STEP_VERSION = 1;

function encodeElements(elements: readonly SheetElement[]): string[] {
  const texts: string[] = [];
  for (let remaining = elements; remaining.length > 0;) {
    const { elementCount, blobs } = encodeChunk(remaining);
    texts.push(blobs.join(''));
    remaining = remaining.slice(elementCount);
  }
  return texts;
}

function encodeOperation(operation: Operation): StoredOperation {
  switch (operation.type) {
    case 'editElements': {
      const { type, layerId, removed, added } = operation;
      const removedIds = removed.map((element) => element.id);
      return { type, layerId, removedIds, added: encodeElements(added) };
    }
    case 'insertLayer': {
      const { elements, ...layer } = operation.layer;
      const added = encodeElements(elements.flat());
      return { type: 'insertLayer', index: operation.index, layer, added };
    }
    case 'removeLayer':
      return { type: 'removeLayer', index: operation.index };
    case 'moveLayer':
      return operation;
    case 'updateLayer':
      return { type: 'updateLayer', layerId: operation.layerId, after: operation.after };
    case 'updateSheet':
      return { type: 'updateSheet', after: operation.after };
  }
}

/** Returns one line of a step log, with its line feed. */
export function encodeStep({ timeMs, operations }: RecordedStep): string {
  const step = { timeMs, operations: operations.map(encodeOperation) };
  return `${serializeRecord(STEP_VERSION, validateRecord(storedStepSchema, step))}\n`;
}

function findElements(sheet: Sheet, layerId: string, ids: readonly string[]): SheetElement[] {
  if (ids.length === 0) return [];
  const idSet = new Set(ids);
  return getLayer(sheet, layerId).elements.flatMap((chunk) =>
    chunk.filter((element) => idSet.has(element.id)),
  );
}

function decodeOperation(stored: StoredOperation, sheet: Sheet, styles: Set<string>): Operation {
  const decodeElements = (texts: readonly string[]): SheetElement[] =>
    texts.flatMap((text) => decodeChunk([text], styles));

  switch (stored.type) {
    case 'editElements': {
      const removed = findElements(sheet, stored.layerId, stored.removedIds);
      return createElementEdit(stored.layerId, removed, decodeElements(stored.added));
    }
    case 'insertLayer': {
      const layer = { ...stored.layer, elements: createElementList(decodeElements(stored.added)) };
      return { type: 'insertLayer', index: stored.index, layer };
    }
    case 'removeLayer':
      return { ...stored, layer: sheet.layers[stored.index] };
    case 'moveLayer':
      return stored;
    case 'updateLayer':
      return createLayerUpdate(getLayer(sheet, stored.layerId), stored.after);
    case 'updateSheet':
      return createSheetUpdate(sheet, stored.after);
  }
}

/** Replays `log` on `startSheet` to make each operation invertible. Yields after each step. */
export function* decodeSteps(log: string, startSheet: Sheet): Generator<void, RecordedStep[]> {
  if (!log.endsWith('\n')) throw new CorruptRecordError('A step log must end with a line feed');
  const steps: RecordedStep[] = [];
  const validStyles = new Set<string>();
  let sheet = startSheet;
  for (const line of log.slice(0, -1).split('\n')) {
    const stored = validateRecord(storedStepSchema, parseRecord(line, STEP_VERSION));
    const operations: Operation[] = [];
    for (const storedOperation of stored.operations) {
      const operation = decodeOperation(storedOperation, sheet, validStyles);
      sheet = applyOperation(sheet, operation);
      operations.push(operation);
    }
    steps.push({ timeMs: stored.timeMs, operations });
    yield;
  }
  return steps;
}
