import type { Units } from '@/types/units';

import { MM_PER_UNIT } from './scale';

export type LengthErrorCode = 'empty' | 'unreadable' | 'ambiguous' | 'notPositive' | 'tooLarge';

type ParseResult = { value: number } | { error: LengthErrorCode };

export const LENGTH_ERROR_MESSAGES: Readonly<Record<LengthErrorCode, string>> = {
  empty: 'Enter a length.',
  unreadable: `That isn't a length. Write it like 3.45 m or 12' 6 1/2".`,
  ambiguous: 'That comma is ambiguous: 1,200 could be 1200 or 1.2. Leave it out or use a point.',
  notPositive: 'The length must be greater than zero.',
  tooLarge: 'The length can be 100,000 at most.',
};

/** Applies in the unit typed. */
const MAX_LENGTH = 100_000;

/** Bounds the backtracking of LENGTH_PATTERN. */
const MAX_TEXT_LENGTH = 64;

const UNIT_PATTERNS: Readonly<Record<Units, string>> = {
  mm: 'mm\\.?|millimet(?:er|re)s?',
  cm: 'cm\\.?|centimet(?:er|re)s?',
  m: 'm\\.?|met(?:er|re)s?',
  in: '"|in\\.?|inch(?:es)?',
  ft: "'|ft\\.?|foot|feet",
};

const AMOUNT = '[\\d.,](?:[\\d.,/ -]*[\\d.])?';
const UNIT = Object.values(UNIT_PATTERNS).join('|');
/** An amount, its unit, and a second amount in a smaller unit, as in 12'-6" or 3 m 45 cm. */
const LENGTH_PATTERN = new RegExp(
  `^(${AMOUNT}) ?(?:(${UNIT})(?:,? ?(?:- ?|and )?(${AMOUNT}) ?(${UNIT})?)?)?$`,
);

/** Replaces the characters that phone keyboards and word processors insert with ASCII. */
function normalizeText(text: string): string {
  return text
    .replace(/[¼-¾⅐-⅞]|[⁰¹²³⁴-⁹]+(?=[⁄/])/g, ' $&')
    .replace(/[‘’′´`ʹʼ]/g, "'")
    .replace(/[“”„″ʺ]|''/g, '"')
    .replace(/[‐-―−]/g, '-')
    .replace(/[⁰¹²³⁴-⁹](?![⁰¹²³⁴-⁹]*[⁄/])/g, '^$&')
    .normalize('NFKC')
    .replace(/[\u200b-\u200f]/g, '')
    .replace(/\s+/g, ' ')
    .replace(/ ?[⁄∕/] ?/g, '/')
    .trim()
    .toLowerCase();
}

function findUnits(text: string): Units {
  const allUnits = Object.keys(UNIT_PATTERNS) as Units[];
  return allUnits.filter((units) => new RegExp(`^(?:${UNIT_PATTERNS[units]})$`).test(text))[0];
}

function parseAmount(text: string): ParseResult {
  const fraction = /^(?:(\d+)(?: | ?- ?))?(\d+)\/(\d+)$/.exec(text);
  if (fraction) {
    const [whole, numerator, denominator] = fraction.slice(1).map((digits) => Number(digits ?? 0));
    // 61/2 is more often 6 1/2 without its space than 30.5.
    return numerator < denominator
      ? { value: whole + numerator / denominator }
      : { error: 'unreadable' };
  }
  if (/^[1-9]\d{0,2},\d{3}$/.test(text)) return { error: 'ambiguous' };
  if (/^(\d+[.,]?\d*|[.,]\d+)$/.test(text)) return { value: Number(text.replace(',', '.')) };

  const grouped = /^([1-9]\d{0,2}([ .,])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/.exec(text);
  if (!grouped) return { error: 'unreadable' };
  return { value: Number(`${grouped[1].replace(/\D/g, '')}.${grouped[3] ?? 0}`) };
}

/** Returns the second amount of a compound length, in the units of the first. */
function parseRemainder(text: string, unitText: string | undefined, major: Units): ParseResult {
  // "3m45" means 3.45 m, but "3m5" could be 3.05 m or 3.5 m.
  const impliedUnits = major === 'ft' ? 'in' : /^\d\d$/.test(text) ? 'cm' : null;
  const minor = unitText ? findUnits(unitText) : impliedUnits;
  if (!minor || !['ft in', 'm cm', 'm mm', 'cm mm'].includes(`${major} ${minor}`)) {
    return { error: 'unreadable' };
  }
  const amount = parseAmount(text);
  return 'error' in amount ? amount : { value: convertLength(amount.value, minor, major) };
}

function convertLength(value: number, from: Units, to: Units): number {
  if (from === to) return value;
  // 15 digits drop the binary error of the two factors, so that 12 in is exactly 1 ft.
  return Number(((value * MM_PER_UNIT[from]) / MM_PER_UNIT[to]).toPrecision(15));
}

/** Reads a length in any unit and returns its value in `units`, which a bare number is in. */
export function parseLength(text: string, units: Units): ParseResult {
  const normalized = normalizeText(text);
  if (normalized === '') return { error: 'empty' };
  if (normalized.length > MAX_TEXT_LENGTH) return { error: 'unreadable' };
  const match = LENGTH_PATTERN.exec(normalized.replace(/^[+-] ?/, ''));
  if (!match) return { error: 'unreadable' };

  const [, amountText, unitText, remainderText, remainderUnitText] = match;
  const typedUnits = unitText ? findUnits(unitText) : units;
  const amount = parseAmount(amountText);
  if ('error' in amount) return amount;
  const remainder = remainderText
    ? parseRemainder(remainderText, remainderUnitText, typedUnits)
    : { value: 0 };
  if ('error' in remainder) return remainder;

  const total = amount.value + remainder.value;
  if (total === 0 || normalized.startsWith('-')) return { error: 'notPositive' };
  if (total > MAX_LENGTH) return { error: 'tooLarge' };
  return { value: convertLength(total, typedUnits, units) };
}
