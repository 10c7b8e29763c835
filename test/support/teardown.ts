/** Closes what a test or a benchmark has started, in reverse order, also after a failure. */
export class Teardown {
  private readonly steps: (() => Promise<unknown>)[] = [];

  add<Resource extends { close(): Promise<unknown> }>(
    resource: Resource,
  ): Resource {
    this.steps.unshift(() => resource.close());
    return resource;
  }

  async run(): Promise<void> {
    for (const step of this.steps.splice(0)) {
      await step();
    }
  }
}
