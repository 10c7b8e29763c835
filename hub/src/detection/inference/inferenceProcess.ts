// Entry point of the child process that runs the models. Its arguments are their paths.
import { on } from 'node:events';
import sharp from 'sharp';
import type { RgbImage } from '../frames/frame';
import type { DetectOptions } from './detector';
import { loadOnnxModel } from './onnxModel';
import { scorePackage } from './packageHead';
import { runShuffleNet } from './shuffleNet';
import { runYolox } from './yolox';

export interface InferenceRequest {
  method: 'detectObjects' | 'classifyPackage';
  image: RgbImage;
  options?: DetectOptions;
}

// Ctrl-C reaches the whole process group; the parent decides when this process ends.
process.on('SIGINT', () => {});
process.on('disconnect', () => process.exit());
sharp.cache(false);
sharp.concurrency(1);

const [detectorPath = '', classifierPath = ''] = process.argv.slice(2);
const detectorModel = await loadOnnxModel(detectorPath);
const classifierModel = await loadOnnxModel(classifierPath);

const messages = on(process, 'message') as AsyncIterable<[InferenceRequest]>;
process.send?.('ready');
for await (const [{ method, image, options }] of messages) {
  process.send?.(
    method === 'detectObjects'
      ? await runYolox(detectorModel, image, options)
      : scorePackage(await runShuffleNet(classifierModel, image)),
  );
}
