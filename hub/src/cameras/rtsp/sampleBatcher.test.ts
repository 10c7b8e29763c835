import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createSampleBatcher } from './sampleBatcher';

it('sends every sample in order, in full packets except the last', () => {
  const blockArbitrary = fc.int16Array({ maxLength: 1500, size: 'max' });
  fc.assert(
    fc.property(fc.array(blockArbitrary, { maxLength: 4 }), blocks => {
      const packets: number[][] = [];
      const batcher = createSampleBatcher((samples, timestamp) => {
        expect(timestamp).toBe(packets.length * 1024);
        packets.push([...samples]);
      });

      blocks.forEach(batcher.writeSamples);
      batcher.flushSamples();

      expect(packets.flat()).toEqual(blocks.flatMap(block => [...block]));
    }),
    { numRuns: 20 },
  );
});
