import { useState } from 'react';

import { getEntryText, type LengthEntry } from '@/core/units/lengthEntry';
import { LENGTH_ERROR_MESSAGES, parseLength } from '@/core/units/parseLength';
import type { Units } from '@/types/units';
import { getErrorMessage } from '@/utils/UserFacingError';

export interface LengthEntryState {
  readonly entry: LengthEntry;
  /** In the hook's `units`. Null while the entry is not a length. */
  readonly value: number | null;
  readonly error: string | null;
  setEntry(entry: LengthEntry): void;
  /** Calls `onSubmit` with a valid length. When that throws, the entry stays, with the error. */
  submitLength(onSubmit: (value: number) => void | Promise<void>): Promise<void>;
}

export function useLengthEntry(units: Units): LengthEntryState {
  const [entry, setEntry] = useState<LengthEntry>({ text: '', units });
  const [error, setError] = useState<string | null>(null);
  const parsed = parseLength(getEntryText(entry), units);
  return {
    entry,
    value: 'value' in parsed ? parsed.value : null,
    error,
    setEntry(nextEntry) {
      setEntry(nextEntry);
      setError(null);
    },
    async submitLength(onSubmit) {
      if ('error' in parsed) return setError(LENGTH_ERROR_MESSAGES[parsed.error]);
      try {
        await onSubmit(parsed.value);
      } catch (cause) {
        setError(getErrorMessage(cause, "Couldn't use this length."));
      }
    },
  };
}
