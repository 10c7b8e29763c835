import { once } from 'node:events';
import { pino } from 'pino';
import { checkFfmpeg } from './capture/ffmpegCheck';
import { createSystemClock } from './clock';
import { loadModelDetector, startDetectionEngine } from './detection';
import { startHub } from './hub';
import { createSystemPairingEnvironment } from './pairing/systemEnvironment';
import { parseSettings } from './settings';

async function runHub(): Promise<void> {
  const { logLevel, modelDirectory, modelBaseUrl, ...settings } = parseSettings(
    process.env,
  );
  await checkFfmpeg();

  const logger = pino({ level: logLevel });
  const clock = await createSystemClock();
  const detection = startDetectionEngine({
    logger,
    loadDetector: signal =>
      loadModelDetector({ modelDirectory, modelBaseUrl, signal }),
  });
  const hub = await startHub({
    ...settings,
    clock,
    detection,
    pairingEnvironment: createSystemPairingEnvironment(),
    logger,
  });
  logger.info({ serverUrl: settings.serverUrl }, 'Hub started');

  await Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
  await hub.close();
  await detection.close();
  // The ONVIF client cannot abort a pending long poll, which would keep the process alive.
  process.exit(0);
}

runHub().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
