import RBush from 'rbush';

import { getElementBounds } from '@/core/elements/elements';
import type { Sheet } from '@/types/document';
import type { SheetElement } from '@/types/elements';
import type { Bounds } from '@/types/geometry';

import { compareElements } from './elementList';
import { getLayer, isScaleChange, type Operation } from './operations';

interface Entry extends Bounds {
  readonly element: SheetElement;
}

/** Above this many removals, building the tree again is faster than removing one by one. */
const MAX_INCREMENTAL_REMOVAL_COUNT = 500;

function createEntry(element: SheetElement, sheet: Sheet): Entry {
  const { minX, minY, maxX, maxY } = getElementBounds(element, sheet);
  return { minX, minY, maxX, maxY, element };
}

function isSameElement(first: Entry, second: Entry): boolean {
  return first.element.id === second.element.id;
}

/** One R-tree per layer, built on first use. */
export class SheetIndex {
  private readonly trees = new Map<string, RBush<Entry>>();

  constructor(private sheet: Sheet) {}

  /** Returns the layer's elements whose bounds meet `bounds`, in paint order. */
  findElements(layerId: string, bounds: Bounds): SheetElement[] {
    const entries = this.getTree(layerId).search(bounds);
    return entries.map((entry) => entry.element).sort(compareElements);
  }

  /** Null for an empty layer. */
  getLayerBounds(layerId: string): Bounds | null {
    const { minX, minY, maxX, maxY } = this.getTree(layerId).toJSON() as Bounds;
    return minX <= maxX ? { minX, minY, maxX, maxY } : null;
  }

  /** `sheet` is the result of `operation`. */
  update(sheet: Sheet, operation: Operation): void {
    this.sheet = sheet;
    if (isScaleChange(operation)) this.trees.clear();
    if (operation.type === 'removeLayer') this.trees.delete(operation.layer.id);
    if (operation.type !== 'editElements') return;

    const { layerId, removed, added } = operation;
    if (removed.length > MAX_INCREMENTAL_REMOVAL_COUNT) this.trees.delete(layerId);
    const tree = this.trees.get(layerId);
    if (!tree) return;
    removed.forEach((element) => tree.remove(createEntry(element, sheet), isSameElement));
    tree.load(added.map((element) => createEntry(element, sheet)));
  }

  private getTree(layerId: string): RBush<Entry> {
    let tree = this.trees.get(layerId);
    if (!tree) {
      const elements = getLayer(this.sheet, layerId).elements.flat();
      tree = new RBush<Entry>().load(elements.map((element) => createEntry(element, this.sheet)));
      this.trees.set(layerId, tree);
    }
    return tree;
  }
}
