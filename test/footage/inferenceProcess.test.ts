import { expect, onTestFinished, test, vi } from 'vitest';
import {
  listProcessTree,
  readCommandLine,
} from '../../bench/support/processUsage';
import { MODEL_DIRECTORY } from '../../dev/paths';
import { loadModelDetector } from '../../hub/src/detection';

const BLANK_IMAGE = {
  width: 8,
  height: 8,
  data: new Uint8ClampedArray(8 * 8 * 3),
};

async function startDetector() {
  const detector = await loadModelDetector({ modelDirectory: MODEL_DIRECTORY });
  onTestFinished(() => detector.close());
  const child = listProcessTree(process.pid).find(
    ({ pid, parentPid }) =>
      parentPid === process.pid &&
      readCommandLine(pid).some(argument =>
        argument.endsWith('inferenceProcess.ts'),
      ),
  );
  return { detector, pid: child!.pid };
}

test('a crash of the inference process rejects its request and closes the detector', async () => {
  const { detector, pid } = await startDetector();

  process.kill(pid, 'SIGKILL');

  await expect(detector.detectObjects(BLANK_IMAGE)).rejects.toThrow(
    'The inference process',
  );
  await expect(detector.closed).resolves.toBeUndefined();
});

test('an inference process that hangs is killed after 10 s', async () => {
  const { detector, pid } = await startDetector();
  process.kill(pid, 'SIGSTOP');

  vi.useFakeTimers();
  const request = detector.detectObjects(BLANK_IMAGE);
  vi.advanceTimersByTime(10_000);
  vi.useRealTimers();

  await expect(request).rejects.toThrow('exited with SIGKILL');
});
