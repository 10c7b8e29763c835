// The hub as its own process, so that it can be killed and its CPU time and memory read.
// Arguments: SERVER_URL DATA_DIR
import { pino } from 'pino';
import { startSimulatedHub } from '../../dev/homes/simulatedHub';
import { startTestDetectionEngine } from './detectionEngine';

const [serverUrl = '', dataDirectory = ''] = process.argv.slice(2);
const logger = pino({ level: 'error' }, process.stderr);
const detection = await startTestDetectionEngine();
const hub = await startSimulatedHub({
  serverUrl,
  dataDirectory,
  detection,
  logger,
});

process.once('SIGTERM', async () => {
  await hub.close();
  await detection.close();
});
