/** Settles as `task` does, or rejects with `createError()` after `timeoutMs`. */
export function withTimeout<T>(
  task: Promise<T>,
  timeoutMs: number,
  createError: () => Error,
): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(createError()), timeoutMs);
    task.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
