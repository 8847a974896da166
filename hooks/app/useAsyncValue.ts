import { useEffect, useState } from 'react';

type AsyncState<T> =
  | { readonly status: 'loading' }
  | { readonly status: 'failed'; readonly error: unknown }
  | { readonly status: 'ready'; readonly value: T };

/** Calls `load` on mount, on `retry` and whenever it changes, so it must be memoized. */
export function useAsyncValue<T>(load: () => Promise<T>): AsyncState<T> & { retry(): void } {
  const [state, setState] = useState<AsyncState<T>>({ status: 'loading' });
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    load().then(
      (value) => isCurrent && setState({ status: 'ready', value }),
      (error: unknown) => isCurrent && setState({ status: 'failed', error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [load, attemptCount]);

  function retry(): void {
    setState({ status: 'loading' });
    setAttemptCount(attemptCount + 1);
  }

  return { ...state, retry };
}
