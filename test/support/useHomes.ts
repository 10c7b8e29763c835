import { pino } from 'pino';
import { afterAll } from 'vitest';
import { createStandInDetector } from '../../dev/detection/standInDetector';
import { startDetectionEngine } from '../../hub/src/detection';
import { createHomeFactory } from './homeFactory';

/** Real hubs with the stand-in detector for a whole Vitest file. */
export function useHomes(serverUrl: string) {
  const detection = startDetectionEngine({
    logger: pino({ level: 'silent' }),
    loadDetector: async () => createStandInDetector(),
  });
  const homes = createHomeFactory(serverUrl, detection);
  afterAll(async () => {
    await homes.close();
    await detection.close();
  });
  return homes;
}
