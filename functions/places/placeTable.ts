import type { Place } from '@/types/maps';

/** The file beside the functions' bundle that holds the rows, sorted by `key`. */
export const PLACE_TABLE_FILE_NAME = 'places.json';

export type PlaceRow = readonly [
  key: string,
  name: string,
  region: string,
  countryCode: string,
  latitude: number,
  longitude: number,
  population: number,
];

const MAX_RESULT_COUNT = 8;
/** A whole name ranks with a longer name of this many times its population. */
const EXACT_MATCH_WEIGHT = 100;

/** Letters that Unicode does not decompose into a base letter and an accent. */
const BASE_LETTERS: Readonly<Record<string, string>> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
  ħ: 'h',
};

/** Lowercase words without accents or punctuation. */
export function getSearchKey(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFKD')
    .replace(/[\p{M}'‘’ʻ`]/gu, '')
    .replace(/[^a-z]/g, (letter) => BASE_LETTERS[letter] ?? letter)
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .replace(/\bst\b(?= )/g, 'saint')
    .trim();
}

/** Returns the index of the first row whose key is not below `key`. */
function findLowerBound(table: readonly PlaceRow[], key: string): number {
  let [low, high] = [0, table.length];
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (table[middle][0] < key) low = middle + 1;
    else high = middle;
  }
  return low;
}

function isInRegion([, , region, countryCode]: PlaceRow, words: readonly string[]): boolean {
  if (words.length === 0) return true;
  const regionKey = ` ${getSearchKey(`${region} ${countryCode}`)}`;
  return words.every((word) => regionKey.includes(` ${word}`));
}

/** `query` is the start of a name, optionally followed by a state's code or a country. */
export function findPlaces(table: readonly PlaceRow[], query: string): Place[] {
  const words = getSearchKey(query).split(' ').filter(Boolean);
  for (let nameWordCount = words.length; nameWordCount > 0; nameWordCount--) {
    const prefix = words.slice(0, nameWordCount).join(' ');
    const getRank = ([key, , , , , , population]: PlaceRow): number =>
      (population + 1) * (key === prefix ? EXACT_MATCH_WEIGHT : 1);
    const rows = table
      .slice(findLowerBound(table, prefix), findLowerBound(table, `${prefix}\uffff`))
      .filter((row) => isInRegion(row, words.slice(nameWordCount)));
    if (rows.length === 0) continue;
    return rows
      .sort((first, second) => getRank(second) - getRank(first))
      .slice(0, MAX_RESULT_COUNT)
      .map(([, name, region, , latitude, longitude]) => ({ name, region, latitude, longitude }));
  }
  return [];
}
