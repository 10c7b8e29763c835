import { expect, it } from 'vitest';
import { selectStreams } from './streamSelection';

it.each([
  [[2160, 1080, 360], '360p'],
  [[1080, 720, 180], '720p'],
  [[1080, 1080, 288, 180], '288p'],
  [[1080], null],
])('of the heights %j, the sub-stream is %s', (heights, expected) => {
  const streams = heights.map(height => ({
    url: `${height}p`,
    pixelCount: (height * height * 16) / 9,
  }));

  expect(selectStreams(streams).subStreamUrl).toBe(expected);
});
