import type { ElementList, SheetElement } from '@/types/elements';

const MAX_CHUNK_LENGTH = 128;

export function compareElements(first: SheetElement, second: SheetElement): number {
  if (first.order !== second.order) return first.order - second.order;
  if (first.id === second.id) return 0;
  return first.id < second.id ? -1 : 1;
}

/** Returns the index of the last chunk that starts at or before `element`, or 0. */
function findChunkIndex(list: ElementList, element: SheetElement): number {
  let low = 0;
  let high = list.length - 1;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (compareElements(list[middle][0], element) <= 0) low = middle;
    else high = middle - 1;
  }
  return low;
}

function splitIntoChunks(elements: readonly SheetElement[]): ElementList {
  return Array.from({ length: Math.ceil(elements.length / MAX_CHUNK_LENGTH) }, (_, index) =>
    elements.slice(index * MAX_CHUNK_LENGTH, (index + 1) * MAX_CHUNK_LENGTH),
  );
}

export function createElementList(elements: readonly SheetElement[]): ElementList {
  return splitIntoChunks([...elements].sort(compareElements));
}

/** Removes, then adds. Chunks that hold none of the elements keep their identity. */
export function editElementList(
  list: ElementList,
  removed: readonly SheetElement[],
  added: readonly SheetElement[],
): ElementList {
  const removedIds = new Set(removed.map((element) => element.id));
  const additionsByIndex = new Map<number, SheetElement[]>();
  const getAdditions = (element: SheetElement): SheetElement[] => {
    const chunkIndex = findChunkIndex(list, element);
    const additions = additionsByIndex.get(chunkIndex) ?? [];
    additionsByIndex.set(chunkIndex, additions);
    return additions;
  };
  removed.forEach(getAdditions);
  added.forEach((element) => getAdditions(element).push(element));

  const result = list.slice();
  const descendingEntries = [...additionsByIndex].sort(([first], [second]) => second - first);
  for (const [chunkIndex, additions] of descendingEntries) {
    const kept = (list[chunkIndex] ?? []).filter((element) => !removedIds.has(element.id));
    result.splice(chunkIndex, 1, ...createElementList(kept.concat(additions)));
  }
  return result;
}

/** The `order` that paints a new element above all others. */
export function getNextOrder(list: ElementList): number {
  return Math.floor(list.at(-1)?.at(-1)?.order ?? -1) + 1;
}

/** Scans the list. */
export function findElementById(list: ElementList, id: string): SheetElement | undefined {
  const hasId = (element: SheetElement): boolean => element.id === id;
  return list.find((chunk) => chunk.some(hasId))?.find(hasId);
}
