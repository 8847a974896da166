import type { UnderlaySource } from '@/rendering/UnderlaySource';
import type { Underlay, UnderlayType } from '@/types/document';

import { createImageUnderlaySource, type AssetAccess } from './images/imageUnderlaySource';

type SourceFactory = (underlay: Underlay, access: AssetAccess) => UnderlaySource;

const SOURCE_FACTORIES: Readonly<Partial<Record<UnderlayType, SourceFactory>>> = {
  image: createImageUnderlaySource,
  photo: createImageUnderlaySource,
};

export function createUnderlaySource(underlay: Underlay, access: AssetAccess): UnderlaySource {
  const createSource = SOURCE_FACTORIES[underlay.type];
  if (!createSource) throw new Error(`No source is registered for underlay type ${underlay.type}`);
  return createSource(underlay, access);
}
