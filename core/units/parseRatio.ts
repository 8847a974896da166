import { UserFacingError } from '@/utils/UserFacingError';

import { parseLength } from './parseLength';

function parseTerm(text: string): number {
  // In millimeters, bare terms are plain numbers, and 1/4" = 1' is two lengths.
  const result = parseLength(text, 'mm');
  if ('value' in result) return result.value;
  throw new UserFacingError(
    result.error === 'ambiguous'
      ? 'That comma is ambiguous. Leave it out, as in 1:1250.'
      : 'Write a ratio like 1:75, with numbers above zero and up to 100,000.',
  );
}

/** Reads `75`, `1:75`, `1/75`, `2:1` or `1/4" = 1'`. Throws a UserFacingError for anything else. */
export function parseRatio(text: string): number {
  const [, paper = '1', real = text] =
    /^(.*)[:=](.*)$/.exec(text) ?? /^(.*)\/(.*)$/.exec(text) ?? [];
  const ratio = parseTerm(real) / parseTerm(paper);
  if (ratio < 0.01 || ratio > 100_000) {
    throw new UserFacingError('The ratio must be between 100:1 and 1:100,000.');
  }
  return ratio;
}
