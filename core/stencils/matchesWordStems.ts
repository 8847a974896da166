import { normalizeForSearch } from '@/utils/normalizeForSearch';

function splitWords(text: string): string[] {
  return normalizeForSearch(text)
    .split(/[\s,()-]+/)
    .filter(Boolean);
}

/** Whether every word of `query`, singular or plural, starts a word of `text`. */
export function matchesWordStems(text: string, query: string): boolean {
  const words = splitWords(text);
  return splitWords(query).every((term) => {
    const stem = term.length > 3 ? term.replace(/e?s$/, '') : term;
    return words.some((word) => word.startsWith(stem));
  });
}
