import { decodePoints, encodePoints } from '@/core/records/pointCodec';
import type { SheetElement, Stroke } from '@/types/elements';
import type { StencilArtwork } from '@/types/stencils';

type Part = Exclude<SheetElement, Stroke> | (Omit<Stroke, 'points'> & { points: string });

const decodedPartsCache = new WeakMap<StencilArtwork['parts'], readonly SheetElement[]>();

export function encodeParts(elements: readonly SheetElement[]): StencilArtwork['parts'] {
  return elements.map((element) =>
    element.kind === 'stroke' ? { ...element, points: encodePoints(element.points) } : element,
  );
}

export function decodeParts(parts: StencilArtwork['parts']): readonly SheetElement[] {
  let elements = decodedPartsCache.get(parts);
  if (!elements) {
    elements = (parts as readonly Part[]).map((part) =>
      part.kind === 'stroke' ? { ...part, points: decodePoints(part.points) } : part,
    );
    decodedPartsCache.set(parts, elements);
  }
  return elements;
}
