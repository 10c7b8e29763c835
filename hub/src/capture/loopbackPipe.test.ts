import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { openLoopbackPipe } from './loopbackPipe';

const CONTENT = randomBytes(3 * 1024 * 1024);

test('delivers every byte to a slow consumer', async () => {
  const { writer, chunks } = await openLoopbackPipe();
  writer.end(CONTENT).resume();

  const copies: Buffer[] = [];
  for await (const chunk of chunks) {
    await yieldToEventLoop();
    copies.push(Buffer.from(chunk));
  }

  expect(Buffer.concat(copies).equals(CONTENT)).toBe(true);
});

test('reads every chunk into the same buffer', async () => {
  const { writer, chunks } = await openLoopbackPipe();
  writer.end(CONTENT).resume();

  const buffers = new Set();
  for await (const chunk of chunks) {
    buffers.add(chunk.buffer);
  }

  expect(buffers.size).toBe(1);
});

test('closes when the consumer stops early', async () => {
  const { writer, chunks } = await openLoopbackPipe();
  writer.resume().write('first');
  const iterator = chunks[Symbol.asyncIterator]();

  await iterator.next();
  await iterator.return!();

  await expect(once(writer, 'close')).resolves.toEqual([false]);
});
