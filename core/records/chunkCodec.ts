import { ELEMENT_DEFINITIONS } from '@/core/elements/elements';
import type { SheetElement, Stroke } from '@/types/elements';
import { splitText } from '@/utils/splitText';

import { decodePoints, encodePoints } from './pointCodec';
import {
  CorruptRecordError,
  NewerVersionError,
  parseIntactRecord,
  serializeRecord,
  stringifyAscii,
  validateRecord,
} from './recordText';

export const MAX_CHUNK_BYTE_COUNT = 64_000;
const CHUNK_VERSION = 1;
const EMPTY_CHUNK_BYTE_COUNT = serializeRecord(CHUNK_VERSION, { styles: [], items: [] }).length;
const MAX_ID_LENGTH = 64;

/** Every key that strokes have in common, so a new pen or stroke property needs no codec change. */
type StrokeStyle = Omit<Stroke, 'id' | 'order' | 'points'>;
type StrokeItem = [styleIndex: number, id: string, order: number, points: string];

export interface EncodedChunk {
  readonly elementCount: number;
  /** One blob, unless a single element exceeds MAX_CHUNK_BYTE_COUNT and continues in further ones. */
  readonly blobs: readonly string[];
}

function validateElement(value: unknown): SheetElement {
  const kind = (value as Partial<SheetElement> | null)?.kind;
  if (typeof kind !== 'string') throw new CorruptRecordError('An element has no kind');
  if (!Object.hasOwn(ELEMENT_DEFINITIONS, kind)) {
    throw new NewerVersionError(`Unknown element kind ${kind}`);
  }
  return validateRecord<SheetElement>(ELEMENT_DEFINITIONS[kind].schema, value);
}

/** The part of the stroke schema that a valid style does not cover, at a fraction of joi's cost. */
function validateStrokeIdentity(id: unknown, order: unknown): void {
  const isValidId = typeof id === 'string' && id.length > 0 && id.length <= MAX_ID_LENGTH;
  const isValidOrder = typeof order === 'number' && Math.abs(order) <= Number.MAX_SAFE_INTEGER;
  if (!isValidId || !isValidOrder) {
    throw new CorruptRecordError(`Bad stroke id ${String(id)} or order ${String(order)}`);
  }
}

/**
 * Encodes as many leading `elements` as fit in one chunk, and at least one. Throws on an element
 * that `decodeChunk` would reject, so that a save never replaces a readable sheet with one that is not.
 */
export function encodeChunk(elements: readonly SheetElement[]): EncodedChunk {
  const styles: StrokeStyle[] = [];
  const styleIndices = new Map<string, number>();
  const items: (StrokeItem | SheetElement)[] = [];
  let byteCount = EMPTY_CHUNK_BYTE_COUNT;

  function reserveBytes(itemJson: string, styleJson = ''): boolean {
    byteCount += itemJson.length + styleJson.length + ',,'.length;
    return items.length === 0 || byteCount <= MAX_CHUNK_BYTE_COUNT;
  }

  for (const element of elements) {
    if (element.kind !== 'stroke') {
      if (!reserveBytes(stringifyAscii(element))) break;
      items.push(validateElement(element));
      continue;
    }
    const { id, order, points, ...style } = element;
    validateStrokeIdentity(id, order);
    const styleJson = stringifyAscii(style);
    const styleIndex = styleIndices.get(styleJson) ?? styles.length;
    const isNewStyle = styleIndex === styles.length;
    const item: StrokeItem = [styleIndex, id, order, encodePoints(points)];
    if (!reserveBytes(stringifyAscii(item), isNewStyle ? styleJson : '')) break;
    if (isNewStyle) {
      validateElement(element);
      styleIndices.set(styleJson, styleIndex);
      styles.push(style);
    }
    items.push(item);
  }
  const text = serializeRecord(CHUNK_VERSION, { styles, items });
  return { elementCount: items.length, blobs: splitText(text, MAX_CHUNK_BYTE_COUNT) };
}

/**
 * `blobs` must be known to be intact. joi validates only the first stroke of each style: the chunks
 * of one sheet share `validStyles`, which collects the JSON of the styles that have passed.
 */
export function decodeChunk(
  blobs: readonly string[],
  validStyles = new Set<string>(),
): SheetElement[] {
  const { styles, items } = parseIntactRecord(blobs.join(''), CHUNK_VERSION);
  if (!Array.isArray(styles) || !Array.isArray(items) || items.length === 0) {
    throw new CorruptRecordError('A chunk needs styles and at least one item');
  }
  const styleJsons = styles.map((style) => JSON.stringify(style));

  return items.map((item: unknown) => {
    if (!Array.isArray(item)) {
      const element = validateElement(item);
      if (element.kind === 'stroke') throw new CorruptRecordError('A stroke must be an array');
      return element;
    }
    const [styleIndex, id, order, points] = item as StrokeItem;
    const style = styles[styleIndex] as StrokeStyle | undefined;
    if (style?.kind !== 'stroke' || typeof points !== 'string') {
      throw new CorruptRecordError(`Bad styleIndex ${styleIndex} or points in stroke ${id}`);
    }
    validateStrokeIdentity(id, order);
    // In an interpreter, adding keys to a spread costs several times as much.
    const stroke = Object.assign({}, style, { id, order, points: decodePoints(points) });
    if (!validStyles.has(styleJsons[styleIndex])) {
      validateElement(stroke);
      validStyles.add(styleJsons[styleIndex]);
    }
    return stroke;
  });
}
