/** A condition variable for requests that block until a value exists. */
export class WaitList {
  private readonly checks = new Set<() => void>();
  private closeError: Error | null = null;

  /** Calls `read` now and after each `notify` until it returns a value. Resolves to undefined on timeout. */
  async waitFor<Value>(
    read: () => Value | undefined,
    timeoutMs: number,
  ): Promise<Value | undefined> {
    const deadlineMs = performance.now() + timeoutMs;
    for (;;) {
      if (this.closeError) {
        throw this.closeError;
      }
      const value = read();
      const remainingMs = deadlineMs - performance.now();
      if (value !== undefined || remainingMs <= 0) {
        return value;
      }
      await this.waitForNotification(remainingMs);
    }
  }

  notify(): void {
    this.checks.forEach(check => check());
  }

  /** Rejects current and future waits with `error`. */
  close(error: Error): void {
    this.closeError = error;
    this.notify();
  }

  private waitForNotification(timeoutMs: number): Promise<void> {
    return new Promise(resolve => {
      const check = (): void => {
        clearTimeout(timer);
        this.checks.delete(check);
        resolve();
      };
      const timer = setTimeout(check, timeoutMs);
      this.checks.add(check);
    });
  }
}
