import { isDeepStrictEqual } from 'node:util';

/** False when `stored` already has every value in `input`, as it does for a request that is retried. */
export function hasChanges<Stored extends object>(
  stored: Stored,
  input: Partial<Stored>,
): boolean {
  return !isDeepStrictEqual({ ...stored, ...input }, stored);
}
