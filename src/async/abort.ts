/** Calls `listener` when `signal` aborts, or now if it has. Returns the function that removes it. */
export function subscribeToAbort(signal: AbortSignal, listener: () => void): () => void {
  if (signal.aborted) listener();
  signal.addEventListener('abort', listener);
  return () => signal.removeEventListener('abort', listener);
}

/** Settles as `promise` does, or rejects with `createError()` as soon as `signal` aborts. */
export function rejectOnAbort<Value>(
  promise: Promise<Value>,
  signal: AbortSignal,
  createError: () => Error,
): Promise<Value> {
  return new Promise((resolve, reject) => {
    const unsubscribe = subscribeToAbort(signal, () => reject(createError()));
    void promise.then(resolve, reject).finally(unsubscribe);
  });
}
