import { pickItem, type Random } from '../../../hub/scripts/training/random';
import type { ServerProcess } from '../../support/serverProcess';
import { retryUntilSuccess } from './retry';
import type { System } from './system';

interface Fault {
  kind: string;
  inject(): unknown;
  repair(): unknown;
}

/** A server exits when it starts while PostgreSQL is down, and its supervisor then starts it again. */
function superviseStart(server: ServerProcess) {
  return retryUntilSuccess(() => server.start());
}

/** One fault of each kind, on random targets. They are independent, so any of them can overlap. */
export function createFaults(
  { deployment, postgres, storage, homes }: System,
  random: Random,
): Fault[] {
  const { mail, servers } = deployment;
  const killedServers = pickItem(random, [
    servers.slice(0, 1),
    servers.slice(1),
    servers,
  ]);
  const stopMode = pickItem(random, ['fast', 'immediate'] as const);
  const { hub } = pickItem(random, homes);
  const { link } = pickItem(random, homes);
  return [
    {
      kind: 'serverKill',
      inject: () =>
        Promise.all(killedServers.map(server => server.kill('SIGKILL'))),
      repair: () => Promise.all(killedServers.map(superviseStart)),
    },
    { kind: 'hubKill', inject: () => hub.kill(), repair: () => hub.start() },
    {
      kind: 'postgresRestart',
      inject: () => postgres.stop(stopMode),
      repair: () => postgres.start(),
    },
    {
      kind: 'linkCut',
      inject: () => link.setConnected(false),
      repair: () => link.setConnected(true),
    },
    {
      kind: 'storageFailure',
      inject: () => storage.setFailing(true),
      repair: () => storage.setFailing(false),
    },
    {
      kind: 'smtpFailure',
      inject: () => (mail.isRejecting = true),
      repair: () => (mail.isRejecting = false),
    },
  ];
}
