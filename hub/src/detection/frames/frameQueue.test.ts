import fc from 'fast-check';
import { expect, test } from 'vitest';
import { FramePool } from './framePool';
import { FrameQueue } from './frameQueue';

test('the frame under analysis is never overwritten, whatever the backlog', () => {
  const burstLengthsArbitrary = fc.array(fc.integer({ min: 1, max: 20 }), {
    maxLength: 10,
  });
  fc.assert(
    fc.property(burstLengthsArbitrary, burstLengths => {
      const pool = new FramePool();
      const queue = new FrameQueue(pool);
      let timeMs = 0;
      for (const burstLength of burstLengths) {
        const frame = queue.dequeue();
        for (let index = 0; index < burstLength; index++) {
          const data = pool.acquireBuffer(6).fill(++timeMs);
          queue.enqueue({ width: 2, height: 2, data, timeMs });
        }
        expect(frame?.data[0]).toBe(frame?.timeMs);
      }
    }),
  );
});
