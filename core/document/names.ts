import { UserFacingError } from '@/utils/UserFacingError';

/** In UTF-16 code units, as joi and a text field's `maxLength` count. */
export const MAX_NAME_LENGTHS = {
  project: 80,
  sheet: 80,
  layer: 80,
  folder: 60,
  stencil: 60,
  palette: 60,
  template: 80,
  fill: 60,
  room: 60,
  stamp: 40,
} as const;

type NameKind = keyof typeof MAX_NAME_LENGTHS;

const COPY_SUFFIX_PATTERN = / copy(?: \d+)?$/;

// Hermes has no Intl.Segmenter. This matches a flag, or a character with its combining marks,
// variation selectors, skin tones, tags and zero-width-joined characters.
const GRAPHEME_PATTERN =
  /[\u{1f1e6}-\u{1f1ff}]{2}|[^](?:\p{M}|[\u{1f3fb}-\u{1f3ff}\u{e0020}-\u{e007f}]|\u200d[^])*/gu;

/** Pasted line breaks, tabs and other control characters become one space. */
function normalizeName(text: string): string {
  return text.replace(/[\p{Cc}\u2028\u2029]+/gu, ' ').trim();
}

/** Returns why `text` cannot be a name, in the user's words, or null when it can. */
export function getNameError(kind: NameKind, text: string): string | null {
  const { length } = normalizeName(text);
  const maxLength = MAX_NAME_LENGTHS[kind];
  if (length === 0) return `Enter a name for the ${kind}.`;
  if (length > maxLength) return `This name has ${length} characters. The limit is ${maxLength}.`;
  return null;
}

/** Returns the trimmed name that a user typed, or throws a UserFacingError. */
export function parseName(kind: NameKind, text: string): string {
  const error = getNameError(kind, text);
  if (error) throw new UserFacingError(error);
  return normalizeName(text);
}

/** Shortens a derived name, such as a file's, so that it fits together with `suffix`. */
export function truncateName(kind: NameKind, text: string, suffix = ''): string {
  return truncateToLength(text, MAX_NAME_LENGTHS[kind], suffix);
}

export function truncateToLength(text: string, maxLength: number, suffix: string): string {
  let name = '';
  for (const grapheme of normalizeName(text).match(GRAPHEME_PATTERN) ?? []) {
    if (name.length + grapheme.length + suffix.length > maxLength) break;
    name += grapheme;
  }
  return (name.trimEnd() || 'Untitled') + suffix;
}

/** Returns the first of "Plan copy", "Plan copy 2" and so on that is not in `existingNames`. */
export function getCopyName(
  kind: NameKind,
  name: string,
  existingNames: readonly string[] = [],
): string {
  const baseName = name.replace(COPY_SUFFIX_PATTERN, '');
  for (let copyNumber = 1; ; copyNumber++) {
    const suffix = copyNumber === 1 ? ' copy' : ` copy ${copyNumber}`;
    const copyName = truncateName(kind, baseName, suffix);
    if (copyName !== name && !existingNames.includes(copyName)) return copyName;
  }
}

// Hermes's `localeCompare` creates a native collator for each comparison.
const NAME_COLLATOR = new Intl.Collator(undefined, { numeric: true });

/** Orders alphabetically, with "Level 2" before "Level 10". */
export function compareNames(first: { name: string }, second: { name: string }): number {
  return NAME_COLLATOR.compare(first.name, second.name);
}
