import { onTestFinished } from 'vitest';
import {
  type SimulatedCameraOptions,
  startSimulatedCamera,
} from '../../dev/cameras/simulatedCamera';

/** A simulated camera that closes when the test ends. */
export async function startTestCamera(options?: SimulatedCameraOptions) {
  const camera = await startSimulatedCamera(options);
  onTestFinished(() => camera.close());
  return camera;
}
