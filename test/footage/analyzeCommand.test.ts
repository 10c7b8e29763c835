import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';
import { exportActionMedia } from '../../dev/cameras/video/clips';

function runAnalyze(path: string) {
  return promisify(execFile)('npm', ['run', '-s', 'analyze', '--', path]);
}

test('prints a line for each object and then the totals', async () => {
  const { clipPath, durationSec } = await exportActionMedia('porch', 'package');
  const { stdout } = await runAnalyze(clipPath);
  expect(
    stdout
      .trim()
      .split('\n')
      .map(line => JSON.parse(line)),
  ).toMatchObject([
    { label: 'person', atSec: expect.any(Number) },
    { label: 'package', atSec: expect.any(Number), removed: false },
    { frames: durationSec * 5, inferences: expect.any(Number) },
  ]);
});

test('refuses a file that is not a video in one line', async () => {
  await expect(runAnalyze('package.json')).rejects.toMatchObject({
    code: 1,
    stdout: '',
    stderr: expect.stringMatching(/^.*package\.json is not a video.*\n$/),
  });
});
