import { createHash } from 'node:crypto';

/** Returns a number from `min` up to `max`. */
export type Random = (min: number, max: number) => number;

/** Seeded, so that the same photos give the same weights. */
export function createRandom(seed: string): Random {
  let counter = 0;
  return (min, max) => {
    const digest = createHash('sha256').update(`${seed}:${counter++}`).digest();
    return min + (digest.readUInt32BE() / 2 ** 32) * (max - min);
  };
}

export function pickItem<Item>(random: Random, items: readonly Item[]): Item {
  return items[Math.floor(random(0, items.length))]!;
}
