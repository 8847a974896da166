import type { Units } from '@/types/units';
import { UserFacingError } from '@/utils/UserFacingError';

import { parseLength } from './parseLength';

/** The units after a ratio, as in the label "1:50 m", are the sheet's and belong to neither term. */
const LABEL_PATTERN = /^([\d\s.,]+:[\d\s.,]+)(?:mm|cm|m|in|ft)\s*$/i;

/** A term without units is a plain number, whatever `units` is. */
function parseTerm(text: string, units: Units): number {
  const result = parseLength(text, units);
  if ('value' in result) return result.value;
  throw new UserFacingError(
    result.error === 'ambiguous'
      ? 'That comma is ambiguous. Leave it out, as in 1:1250.'
      : 'Write a ratio like 1:75, with numbers above zero and up to 100,000.',
  );
}

function hasUnits(term: string): boolean {
  return parseTerm(term, 'mm') !== parseTerm(term, 'm');
}

export function assertRatioInRange(ratio: number): void {
  if (ratio >= 0.001 && ratio <= 100_000_000) return;
  throw new UserFacingError('That gives a scale outside 1000:1 to 1:100,000,000.');
}

/** Reads `75`, `1:75`, `1/75`, `2:1` or `1/4" = 1'`. Throws a UserFacingError for anything else. */
export function parseRatio(text: string): number {
  const terms = text.replace(LABEL_PATTERN, '$1');
  const [, paper = '1', real = terms] =
    /^(.*)[:=](.*)$/.exec(terms) ?? /^(.*)\/(.*)$/.exec(terms) ?? [];
  if (hasUnits(paper) !== hasUnits(real)) {
    throw new UserFacingError(`Give both sides a unit, as in 1/4" = 1', or neither, as in 1:48.`);
  }
  const ratio = parseTerm(real, 'mm') / parseTerm(paper, 'mm');
  assertRatioInRange(ratio);
  return ratio;
}
