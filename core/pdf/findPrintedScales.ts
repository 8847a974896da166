import { parseLength } from '@/core/units/parseLength';

export interface PrintedScale {
  /** 50 for 1:50. */
  readonly ratio: number;
  readonly isImperial: boolean;
}

const MAX_RATIO = 100_000;

const INCH_MARK = String.raw`(?:["”“″]|''|in\b\.?)`;
const FOOT_MARK = String.raw`(?:['’‘′]|ft\b\.?)`;
const INCHES = String.raw`(?:\d[ -])?\d{1,2}/\d{1,2}|\d?[¼½¾⅛⅜]|\d{1,2}(?:\.\d+)?`;

/** 1/4" = 1'-0", 1 1/2" = 1' or 1" = 20'. */
const IMPERIAL_PATTERN = new RegExp(
  String.raw`(?<![\d/.])(${INCHES}) ?${INCH_MARK} ?= ?(\d{1,4}) ?${FOOT_MARK}(?![ -]*[1-9]\d* ?${INCH_MARK})`,
  'gi',
);

/** 1:50, 1 : 2.5, 1:1,250 or 1:10 000, but not a time of day or a mix such as 1:2:4. */
const METRIC_PATTERN =
  /(?<!\d[:.]?)1 ?: ?([1-9]\d{0,2}(?:[.,]\d{3}| 000)|[1-9]\d*(?:[.,]\d)?)(?![\d:]| ?[ap]\.?m\b)/gi;

/** Ramps, roofs and drains state their gradient as a ratio. */
const GRADIENT_WORDS = '(?:slope|falls?|gradient|ramp|pitch)';
const GRADIENT_BEFORE_PATTERN = new RegExp(String.raw`\b${GRADIENT_WORDS}\b[^\n\d]{0,10}$`, 'i');
const GRADIENT_AFTER_PATTERN = new RegExp(
  String.raw`^ (?:m(?:in|ax)\.? )?${GRADIENT_WORDS}\b`,
  'i',
);
const CONTEXT_LENGTH = 24;

function isGradient(text: string, match: RegExpExecArray): boolean {
  const end = match.index + match[0].length;
  return (
    GRADIENT_BEFORE_PATTERN.test(
      text.slice(Math.max(0, match.index - CONTEXT_LENGTH), match.index),
    ) || GRADIENT_AFTER_PATTERN.test(text.slice(end, end + CONTEXT_LENGTH))
  );
}

function parseImperialScale([, inches, feet]: RegExpExecArray): PrintedScale {
  const paperLength = parseLength(`${inches.replace('-', ' ')}"`, 'in');
  const ratio = 'value' in paperLength ? (Number(feet) * 12) / paperLength.value : 0;
  return { ratio, isImperial: true };
}

function parseMetricScale([, denominator]: RegExpExecArray): PrintedScale {
  const ratio = Number(denominator.replace(/[., ](?=\d{3})/, '').replace(',', '.'));
  return { ratio, isImperial: false };
}

/** Returns each scale that a page's text states, the most frequent first. */
export function findPrintedScales(pageText: string): PrintedScale[] {
  const text = pageText.replace(/[^\S\n]+/g, ' ');
  const findMatches = (pattern: RegExp): RegExpExecArray[] =>
    [...text.matchAll(pattern)].filter((match) => !isGradient(text, match));
  const scales = [
    ...findMatches(IMPERIAL_PATTERN).map(parseImperialScale),
    ...findMatches(METRIC_PATTERN).map(parseMetricScale),
  ].filter(({ ratio }) => ratio > 0 && ratio <= MAX_RATIO);

  const counts = new Map<number, { scale: PrintedScale; count: number }>();
  for (const scale of scales) {
    const entry = counts.get(scale.ratio) ?? { scale, count: 0 };
    counts.set(scale.ratio, { ...entry, count: entry.count + 1 });
  }
  return [...counts.values()]
    .sort((first, second) => second.count - first.count)
    .map(({ scale }) => scale);
}
