/** Runs asynchronous operations one at a time, in the order of the calls. Not re-entrant. */
export class Mutex {
  private lastOperation: Promise<unknown> = Promise.resolve();

  runExclusive<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = this.lastOperation.then(operation);
    this.lastOperation = result.catch(() => undefined);
    return result;
  }

  async waitUntilIdle(): Promise<void> {
    await this.lastOperation;
  }
}
