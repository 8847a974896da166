import { useEffect, useMemo, useState } from 'react';

/** Returns the start of `items`, and `batchSize` more after each render, until it holds them all. */
export function useGrowingList<Item>(items: readonly Item[], batchSize: number): Item[] {
  const [length, setLength] = useState(batchSize);
  const isComplete = length >= items.length;

  useEffect(() => {
    if (isComplete) return;
    const timer = setTimeout(() => setLength(length + batchSize), 0);
    return () => clearTimeout(timer);
  }, [isComplete, length, batchSize]);

  return useMemo(() => items.slice(0, length), [items, length]);
}
