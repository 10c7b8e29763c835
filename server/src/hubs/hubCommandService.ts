import {
  addMilliseconds,
  errorResponseSchema,
  type HubCommand,
  SECOND_MS,
} from '@lintel/domain';
import { requireAuthenticated } from '../access/accessService';
import type { Context } from '../core/context';
import { ApiError } from '../core/errors';
import { type CommandRequest, createHubOfflineError } from './hubConnection';
import type { HubGateway } from './hubGateway';
import { findHubServer } from './hubQueries';

export const FORWARDED_COMMAND_PATH = '/internal/hub-commands';

const SIGNATURE_PURPOSE = 'forwardedHubCommand';
const SIGNATURE_TTL_MS = 10 * SECOND_MS;

/** The part of a FeatureHost that reaches hubs. */
export interface HubHost {
  context: Context;
  hubs: HubGateway;
}

interface ForwardedCommand extends CommandRequest {
  hubId: string;
}

/** The internal URL of the other server that holds the hub's socket. Throws `hubOffline` if none does. */
export async function getPeerServerUrl(
  { db, serverId }: Context,
  hubId: string,
): Promise<string> {
  const server = await findHubServer(db, hubId);
  if (!server || server.id === serverId) {
    throw createHubOfflineError();
  }
  return server.internalUrl;
}

async function forwardCommand(
  context: Context,
  command: ForwardedCommand,
): Promise<unknown> {
  const { signer, clock, logger } = context;
  const peerUrl = await getPeerServerUrl(context, command.hubId);
  const response = await fetch(new URL(FORWARDED_COMMAND_PATH, peerUrl), {
    method: 'POST',
    body: signer.signClaims(
      SIGNATURE_PURPOSE,
      command,
      addMilliseconds(clock.now(), SIGNATURE_TTL_MS),
    ),
    signal: AbortSignal.timeout(command.timeoutMs + SECOND_MS),
  }).catch((err: unknown) => {
    logger.warn({ err, peerUrl }, 'Could not forward a hub command');
    throw createHubOfflineError();
  });

  const body: unknown = await response.json();
  if (response.ok) {
    return (body as { result: unknown }).result;
  }
  const { reason, message } = errorResponseSchema.parse(body).error;
  throw reason === 'device'
    ? new ApiError(reason, message)
    : createHubOfflineError();
}

/** Reaches the hub through whichever server holds its socket. Throws `hubOffline` or `device`. */
export async function sendHubCommand<Params, Result>(
  { context, hubs }: HubHost,
  hubId: string,
  command: HubCommand<Params, Result>,
  params: Params,
): Promise<Result> {
  const request = { name: command.name, params, timeoutMs: command.timeoutMs };
  const connection = hubs.findConnection(hubId);
  const result = connection
    ? await connection.sendCommand(request)
    : await forwardCommand(context, { ...request, hubId });
  return command.result.parse(result);
}

export async function runForwardedCommand(
  { signer, clock }: Context,
  hubs: HubGateway,
  signedCommand: string,
): Promise<unknown> {
  const command = requireAuthenticated(
    signer.verifyClaims<ForwardedCommand>(
      SIGNATURE_PURPOSE,
      signedCommand,
      clock.now(),
    ),
  );
  const connection = hubs.findConnection(command.hubId);
  if (!connection) {
    throw createHubOfflineError();
  }
  return connection.sendCommand(command);
}
