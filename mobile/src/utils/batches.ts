/**
 * Passes the values of `promises` to `handleBatch` once all have resolved. Until then,
 * it passes those that have resolved every `intervalMs`.
 */
export async function handleInBatches<Value>(
  promises: Promise<Value>[],
  intervalMs: number,
  handleBatch: (values: Value[]) => void,
): Promise<void> {
  const values: Value[] = [];

  function flushValues(): void {
    if (values.length > 0) {
      handleBatch(values.splice(0));
    }
  }

  const timer = setInterval(flushValues, intervalMs);
  try {
    await Promise.all(
      promises.map(promise => promise.then(value => values.push(value))),
    );
  } finally {
    clearInterval(timer);
    flushValues();
  }
}
