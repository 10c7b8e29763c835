import type { HubCommand } from '@lintel/domain';

/** A command failure whose message is shown to the user. */
export class CommandError extends Error {}

export class CommandRegistry {
  private readonly handlers = new Map<string, (params: unknown) => unknown>();

  register<Params, Result>(
    command: HubCommand<Params, Result>,
    handler: (params: Params) => NoInfer<Result> | Promise<NoInfer<Result>>,
  ): void {
    this.handlers.set(command.name, params =>
      handler(command.params.parse(params)),
    );
  }

  async execute(name: string, params: unknown): Promise<unknown> {
    const handler = this.handlers.get(name);
    if (!handler) {
      throw new CommandError('Update the hub to use this feature.');
    }
    return handler(params);
  }
}
