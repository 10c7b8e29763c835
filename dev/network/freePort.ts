import { randomInt } from 'node:crypto';
import getPort, { portNumbers } from 'get-port';

const SEARCHED_PORT_COUNT = 100;

/**
 * The first free loopback port from `firstPort` on. The default is below the ephemeral range,
 * so that no outgoing connection takes the port before a listener starts, or while it restarts.
 */
export function findFreePort(
  firstPort = randomInt(10_100, 32_000),
): Promise<number> {
  return getPort({
    host: '127.0.0.1',
    port: portNumbers(firstPort, firstPort + SEARCHED_PORT_COUNT),
  });
}
