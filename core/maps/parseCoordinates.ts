import type { GeoPoint } from '@/types/maps';

const TOKEN_PATTERN = /[-+]?\d+(?:\.\d+)?|[NSEW]/g;
const SEPARATORS_PATTERN = /^[\s,;:/()[\]°º˚'"′″‘’“”´`]*$/;
/** The position in a map's link, such as ".../@48.8584,2.2945,17z" or "geo:48.8584,2.2945". */
const LINK_PATTERN = /(?:@|^geo:|[?&](?:q|ll)=)(-?\d+\.\d+,-?\d+\.\d+)/;

const isHemisphere = (token: string): boolean => /[NSEW]/.test(token);

function normalizeText(text: string): string {
  const plain = (LINK_PATTERN.exec(text)?.[1] ?? text).trim().toUpperCase().replace(/[−–]/g, '-');
  // In "48,2" the comma separates two numbers, and in "48,85 2,29" it is a decimal comma.
  const hasDecimalCommas = !plain.includes('.') && /[\s;]/.test(plain);
  return hasDecimalCommas ? plain.replace(/(\d),(?=\d)/g, '$1.') : plain;
}

/** Returns the index of the second coordinate's first token. */
function findSplitIndex(tokens: readonly string[]): number {
  if (!tokens.some(isHemisphere)) return tokens.length / 2;
  return isHemisphere(tokens[0])
    ? tokens.findIndex((token, index) => index > 0 && isHemisphere(token))
    : tokens.findIndex(isHemisphere) + 1;
}

/** Returns NaN unless `tokens` are degrees, with optional minutes, seconds and hemisphere. */
function parseDegrees(tokens: readonly string[]): number {
  const numbers = tokens.filter((token) => !isHemisphere(token));
  const [degrees, minutes = 0, seconds = 0] = numbers.map(Number);
  const hasValidParts = [minutes, seconds].every((part) => part >= 0 && part < 60);
  if (numbers.length > 3 || !hasValidParts) return NaN;
  const isNegative = tokens.some((token) => /^[-SW]/.test(token));
  return (Math.abs(degrees) + minutes / 60 + seconds / 3600) * (isNegative ? -1 : 1);
}

/** Returns null for text that is no coordinate pair, such as a place's name. */
export function parseCoordinates(text: string): GeoPoint | 'invalid' | null {
  const normalized = normalizeText(text);
  const tokens = normalized.match(TOKEN_PATTERN) ?? [];
  const numberCount = tokens.filter((token) => !isHemisphere(token)).length;
  if (numberCount < 2 || !SEPARATORS_PATTERN.test(normalized.replace(TOKEN_PATTERN, ''))) {
    return null;
  }
  const splitIndex = findSplitIndex(tokens);
  if (!Number.isInteger(splitIndex) || splitIndex < 1) return 'invalid';
  const parts = [tokens.slice(0, splitIndex), tokens.slice(splitIndex)];
  if (/[EW]/.test(parts[0].join())) parts.reverse();
  if (/[EW]/.test(parts[0].join()) || /[NS]/.test(parts[1].join())) return 'invalid';
  const [latitude, longitude] = parts.map(parseDegrees);
  return Math.abs(latitude) <= 90 && Math.abs(longitude) <= 180
    ? { latitude, longitude }
    : 'invalid';
}

export function formatCoordinates({ latitude, longitude }: GeoPoint): string {
  const north = `${Math.abs(latitude).toFixed(5)}° ${latitude < 0 ? 'S' : 'N'}`;
  return `${north}, ${Math.abs(longitude).toFixed(5)}° ${longitude < 0 ? 'W' : 'E'}`;
}
