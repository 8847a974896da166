import type { Units } from '@/types/units';

import { isImperial } from './scale';

/** What has been typed on the length keypad. */
export interface LengthEntry {
  readonly text: string;
  /** The units of `text` while it has no foot or inch mark. */
  readonly units: Units;
}

const MAX_ENTRY_LENGTH = 16;

export function appendToEntry(entry: LengthEntry, characters: string): LengthEntry {
  if (entry.text.length >= MAX_ENTRY_LENGTH) return entry;
  // A fraction typed after the inch mark belongs before it.
  const isFraction = /\d\/\d/.test(characters);
  const text =
    isFraction && entry.text.endsWith('"')
      ? `${entry.text.slice(0, -1)}${characters}"`
      : entry.text + characters;
  return { ...entry, text: text.trimStart() };
}

export function deleteFromEntry(entry: LengthEntry): LengthEntry {
  return { ...entry, text: entry.text.slice(0, -1) };
}

/** Keeps a plain number. Marks and fractions have no meaning on the metric keys. */
export function setEntryUnits({ text }: LengthEntry, units: Units): LengthEntry {
  return { text: isImperial(units) || /^[\d.]*$/.test(text) ? text : '', units };
}

/** The entry as it is shown and parsed. */
export function getEntryText({ text, units }: LengthEntry): string {
  return text === '' || /['"]/.test(text) ? text : `${text} ${units}`;
}
