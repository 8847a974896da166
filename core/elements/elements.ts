import type { SheetElement } from '@/types/elements';
import type { Bounds, Matrix } from '@/types/geometry';
import type { Primitive } from '@/types/primitives';
import type { SheetScale } from '@/types/units';

import type { ElementDefinition } from './ElementDefinition';
import { fillDefinition } from './fill';
import { noteDefinition } from './note';
import { getPrimitivesBounds } from './primitiveBounds';
import { roomDefinition } from './room';
import { scaleLineDefinition } from './scaleLine';
import { shapeDefinition } from './shape';
import { stampDefinition } from './stamp';
import { createStencilDefinition } from './stencil';
import { strokeDefinition } from './stroke';
import { templateBackgroundDefinition } from './templateBackground';

export const ELEMENT_DEFINITIONS: {
  readonly [Kind in SheetElement['kind']]: ElementDefinition<Extract<SheetElement, { kind: Kind }>>;
} = {
  stroke: strokeDefinition,
  scaleLine: scaleLineDefinition,
  fill: fillDefinition,
  stencil: createStencilDefinition(getElementDefinition),
  templateBackground: templateBackgroundDefinition,
  shape: shapeDefinition,
  note: noteDefinition,
  stamp: stampDefinition,
  room: roomDefinition,
};

export function getElementDefinition(element: SheetElement): ElementDefinition<SheetElement> {
  return ELEMENT_DEFINITIONS[element.kind];
}

export function getElementPrimitives(element: SheetElement, scale: SheetScale): Primitive[] {
  return getElementDefinition(element).getPrimitives(element, scale);
}

export function getElementBounds(element: SheetElement, scale: SheetScale): Bounds {
  const definition = getElementDefinition(element);
  return (
    definition.getBounds?.(element) ?? getPrimitivesBounds(definition.getPrimitives(element, scale))
  );
}

export function transformElement(element: SheetElement, matrix: Matrix): SheetElement {
  return getElementDefinition(element).transform(element, matrix);
}

/** Keeps the element's real size while the sheet's ratio is divided by the factor of `matrix`. */
export function rescaleElement(element: SheetElement, matrix: Matrix): SheetElement {
  const { transform, rescale = transform } = getElementDefinition(element);
  return rescale(element, matrix);
}
