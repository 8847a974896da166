import { createLayer } from '@/core/document/createSheet';
import { createElementList } from '@/core/document/elementList';
import { getElementPrimitives } from '@/core/elements/elements';
import type { Note, Room, Shape } from '@/types/drafting';

import { createTestSheet } from './createToolDriver';

const BASE = { order: 0, color: '#000000', opacity: 1, blend: 'normal' } as const;

/** At this scale, 100 px are 1 m. */
export const METRIC_SCALE = { scaleRatio: 100, units: 'm' } as const;

export const toPoints = (pairs) => pairs.map(([x, y]) => ({ x, y }));

/** 5 × 4 m less a 2 × 2 m corner, measured clockwise. */
export const L_READINGS = [
  [500, 0],
  [0, 200],
  [-200, 0],
  [0, 200],
  [-300, 0],
  [0, -400],
];

export function createTestRoom(readings, properties = {}): Room {
  return {
    ...BASE,
    kind: 'room',
    id: 'room',
    name: 'Room 1',
    start: { x: 0, y: 0 },
    walls: toPoints(readings).map((vector) => ({ vector, openings: [] })),
    wallThicknessPx: 20,
    textSizeMm: 2.5,
    isErrorAccepted: false,
    ...properties,
  };
}

export function createTestNote(text, properties = {}): Note {
  return {
    ...BASE,
    kind: 'note',
    id: 'note',
    text,
    position: { x: 100, y: 100 },
    angleRadians: 0,
    align: 'left',
    font: 'regular',
    textSizeMm: 3.5,
    ...properties,
  };
}

export function createTestShape(form, pairs, id = 'shape'): Shape {
  return { ...BASE, kind: 'shape', id, form, points: toPoints(pairs), widthMm: 0.2 };
}

/** Each argument holds the elements of one layer, from the bottom. */
export function createSheetWith(...layerElements) {
  const layers = layerElements.map((elements) => ({
    ...createLayer('Layer'),
    elements: createElementList(elements),
  }));
  return createTestSheet({ layers });
}

export function getTextPrimitives(element, scale = METRIC_SCALE) {
  return getElementPrimitives(element, scale).filter((primitive) => primitive.type === 'text');
}

export function getTexts(element, scale = METRIC_SCALE) {
  return getTextPrimitives(element, scale).map(({ text }) => text);
}
