import type { Layer, Sheet, SheetProperties } from '@/types/document';
import { createId } from '@/utils/createId';

export function createLayer(name: string): Layer {
  return {
    id: createId(),
    name,
    visible: true,
    locked: false,
    opacity: 100,
    blend: 'normal',
    elements: [],
  };
}

export function createSheet(
  properties: Pick<SheetProperties, 'name' | 'scaleRatio' | 'units'> & Partial<SheetProperties>,
): Sheet {
  return {
    id: createId(),
    paper: null,
    underlay: null,
    isTemplate: false,
    layers: [createLayer('Layer 1')],
    ...properties,
  };
}
