import type { QueuedCase } from '@lintel/domain';

/** Practice runs do not count. */
export function countWaitingCases(cases: QueuedCase[]): number {
  return cases.filter(item => item.waitingSince && !item.practice).length;
}
