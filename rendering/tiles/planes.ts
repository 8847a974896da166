import type { LayerAppearance } from '@/rendering/saveLayerGroup';
import type { Sheet } from '@/types/document';

/** Consecutive layers that are flattened into one set of tiles. */
export interface Plane {
  /** Equal keys mean equal pixels. */
  readonly key: string;
  readonly layers: readonly (LayerAppearance & { readonly id: string })[];
  /** Whether multiply ink blends only with the plane's own ink. */
  readonly isIsolated: boolean;
}

/** The live stroke is drawn on top of `active`, inside a group with `activeAppearance`. */
export interface Planes {
  readonly below: Plane;
  readonly active: Plane;
  readonly above: Plane;
  readonly activeAppearance: LayerAppearance;
}

function createPlane(allLayers: Sheet['layers'], isIsolated = false): Plane {
  const layers = allLayers
    .filter((layer) => layer.visible)
    .map(({ id, opacity, blend }) => ({ id, opacity, blend }));
  const key = layers.map(({ id, opacity, blend }) => `${id}:${opacity}:${blend}`).join();
  return { key: isIsolated ? `${key}:isolated` : key, layers, isIsolated };
}

export function getPlanes({ layers }: Sheet, activeLayerId: string): Planes {
  // The active layer is missing between its removal and the selection of another.
  const foundIndex = layers.findIndex((layer) => layer.id === activeLayerId);
  const index = foundIndex >= 0 ? foundIndex : layers.length - 1;
  const { opacity, blend } = layers[index];
  return {
    below: createPlane(layers.slice(0, index)),
    active: createPlane(
      [{ ...layers[index], opacity: 100, blend: 'normal' }],
      blend === 'multiply',
    ),
    above: createPlane(layers.slice(index + 1)),
    activeAppearance: { opacity, blend },
  };
}
