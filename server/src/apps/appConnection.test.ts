import { expect, test, vi } from 'vitest';
import { AppConnection } from './appConnection';

function openConnection(isLowPower: boolean) {
  const socket = { ping: vi.fn(), send: vi.fn(), terminate: vi.fn() };
  const connection = new AppConnection(
    {} as never,
    socket as never,
    {} as never,
    isLowPower,
  );
  return { socket, connection };
}

test.each([
  [false, 10],
  [true, 2],
])(
  'with lowPower %s, ten intervals send %i heartbeats',
  (isLowPower, expectedCount) => {
    const { socket, connection } = openConnection(isLowPower);
    for (let count = 0; count < 10; count++) {
      connection.sendHeartbeatIfDue();
      connection.isAwaitingPong = false;
    }
    expect(socket.ping).toHaveBeenCalledTimes(expectedCount);
  },
);

test('a low-power connection is closed one interval after an unanswered ping', () => {
  const { socket, connection } = openConnection(true);
  connection.sendHeartbeatIfDue();
  connection.sendHeartbeatIfDue();
  expect(socket.terminate).toHaveBeenCalled();
});

test('changes that closely follow the first one are merged into one message', async () => {
  const { socket, connection } = openConnection(false);
  connection.isForeground = true;
  connection.sendChange(['locations']);
  connection.sendChange(['devices']);
  connection.sendChange(['devices', 'events']);
  await expect
    .poll(() => socket.send.mock.calls.map(([text]) => JSON.parse(text).topics))
    .toEqual([['locations'], ['devices', 'events']]);
});
