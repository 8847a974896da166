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

export function assertRatioInRange(ratio: number): void {
  if (ratio >= 0.001 && ratio <= 100_000_000) return;
  throw new UserFacingError('That gives a scale outside 1000:1 to 1:100,000,000.');
}

/** Reads `75`, `1:75`, `1/75`, `2:1` or `1/4" = 1'`. Throws a UserFacingError for anything else. */
export function parseRatio(text: string): number {
  const [, paper = '1', real = text] =
    /^(.*)[:=](.*)$/.exec(text) ?? /^(.*)\/(.*)$/.exec(text) ?? [];
  const ratio = parseTerm(real) / parseTerm(paper);
  assertRatioInRange(ratio);
  return ratio;
}
