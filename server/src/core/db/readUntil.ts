interface ReadUntilOptions<Value> {
  /** Calls `onChange` whenever the value can have changed. Returns the unsubscribe function. */
  subscribe(onChange: () => void): () => void;
  read(): Promise<Value>;
  isDone(value: Value): boolean;
  timeoutMs: number;
}

/** Reads now and after each change, until `isDone` or the timeout. Resolves to the last value read. */
export async function readUntil<Value>({
  subscribe,
  read,
  isDone,
  timeoutMs,
}: ReadUntilOptions<Value>): Promise<Value> {
  let isTimedOut = false;
  let wakeUp = (): void => {};
  const unsubscribe = subscribe(() => wakeUp());
  const timer = setTimeout(() => {
    isTimedOut = true;
    wakeUp();
  }, timeoutMs);
  try {
    for (;;) {
      // Created before the read, so that a change during the read is not missed.
      const nextChange = new Promise<void>(resolve => (wakeUp = resolve));
      const value = await read();
      if (isTimedOut || isDone(value)) {
        return value;
      }
      await nextChange;
    }
  } finally {
    clearTimeout(timer);
    unsubscribe();
  }
}
