import { useEffect, useRef, useState } from 'react';

export interface TaskContext {
  /** Aborted when the user cancels or leaves. */
  readonly signal: AbortSignal;
  /** `fraction` is in 0..1, or null if unknown. */
  readonly onProgress: (fraction: number | null) => void;
}

export interface CancellableTask {
  /** Null while no task runs. `fraction` is null until the task reports one. */
  readonly progress: { readonly fraction: number | null } | null;
  /** Does nothing while another task runs. Rejects with the task's error, unless it was cancelled. */
  runTask(task: (context: TaskContext) => Promise<void>): Promise<void>;
  cancelTask(): void;
}

export function useCancellableTask(): CancellableTask {
  const [progress, setProgress] = useState<CancellableTask['progress']>(null);
  const controllerRef = useRef<AbortController | null>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  function cancelTask(): void {
    controllerRef.current?.abort();
    controllerRef.current = null;
    setProgress(null);
  }

  async function runTask(task: (context: TaskContext) => Promise<void>): Promise<void> {
    if (controllerRef.current) return;
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const onProgress = (fraction: number | null): void => {
      if (!signal.aborted) setProgress({ fraction });
    };
    onProgress(null);
    try {
      await task({ signal, onProgress });
    } catch (error) {
      if (!signal.aborted) throw error;
    } finally {
      if (!signal.aborted) cancelTask();
    }
  }

  return { progress, runTask, cancelTask };
}
