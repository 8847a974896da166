'worklet';

import type { Units } from '@/types/units';

import { getPxPerUnit, isImperial } from './scale';

const SIXTEENTHS_PER_FOOT = 12 * 16;

function formatFraction(sixteenths: number): string {
  let numerator = sixteenths;
  let denominator = 16;
  while (numerator % 2 === 0) {
    numerator /= 2;
    denominator /= 2;
  }
  return `${numerator}/${denominator}`;
}

function formatSixteenths(total: number): string {
  const feet = Math.floor(total / SIXTEENTHS_PER_FOOT);
  const inches = Math.floor((total % SIXTEENTHS_PER_FOOT) / 16);
  const fraction = total % 16 === 0 ? '' : formatFraction(total % 16);
  if (feet === 0 && inches === 0 && fraction) return `${fraction}"`;
  const inchText = fraction ? `${inches} ${fraction}"` : `${inches}"`;
  return feet === 0 ? inchText : `${feet}'-${inchText}`;
}

/** Rounds a decimal half up: 1.005 × 100 is 100.49999999999999 in binary. */
export function countSteps(value: number, stepsPerUnit: number): number {
  return Math.round(Math.abs(value) * stepsPerUnit + 1e-7);
}

export function formatLength(value: number, units: Units): string {
  const imperialSteps = units === 'ft' ? SIXTEENTHS_PER_FOOT : 16;
  const stepCount = countSteps(value, isImperial(units) ? imperialSteps : 100);
  const sign = value < 0 && stepCount > 0 ? '-' : '';
  if (isImperial(units)) return sign + formatSixteenths(stepCount);
  const rounded = stepCount / 100;
  return `${sign}${units === 'm' ? rounded.toFixed(2) : rounded} ${units}`;
}

/** Formats the real length that `lengthPx` sheet pixels stand for. */
export function formatSheetLength(lengthPx: number, scaleRatio: number, units: Units): string {
  return formatLength(lengthPx / getPxPerUnit(scaleRatio, units), units);
}
