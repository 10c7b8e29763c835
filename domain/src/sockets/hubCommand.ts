import type { z } from 'zod';

/** A request from the server that the hub answers over its socket. */
export interface HubCommand<Params = unknown, Result = unknown> {
  name: string;
  params: z.ZodType<Params>;
  result: z.ZodType<Result>;
  timeoutMs: number;
}

export function defineHubCommand<Params, Result>(
  command: HubCommand<Params, Result>,
): HubCommand<Params, Result> {
  return command;
}
