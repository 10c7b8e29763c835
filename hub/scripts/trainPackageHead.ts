// Fits the package classifier and rewrites its weights in src/detection/inference.
import { writeFile } from 'node:fs/promises';
import {
  CLASSIFIER_MODEL,
  ensureModelFile,
} from '../src/detection/inference/modelFiles';
import { loadOnnxModel } from '../src/detection/inference/onnxModel';
import { fitHead } from './training/fitHead';
import { readPhotos } from './training/photos';
import { createSamples } from './training/samples';

const OUTPUT_URL = new URL(
  '../src/detection/inference/packageHead.json',
  import.meta.url,
);

const photoDirectories = process.argv.slice(2);
const modelDirectory = process.env.MODEL_DIR;
if (photoDirectories.length === 0 || !modelDirectory) {
  console.error(
    'Usage: MODEL_DIR=… npx tsx hub/scripts/trainPackageHead.ts PHOTO_DIRECTORY…',
  );
  process.exit(1);
}

const classifier = await loadOnnxModel(
  await ensureModelFile(CLASSIFIER_MODEL, { modelDirectory }),
);
const photos = (await Promise.all(photoDirectories.map(readPhotos))).flat();
const samples = await createSamples(classifier, photos);
const { bias, weights } = fitHead(samples);

const roundWeight = (weight: number): number => Number(weight.toFixed(4));
await writeFile(
  OUTPUT_URL,
  JSON.stringify({
    trainedOn: [...new Set(photos.map(photo => photo.credit))],
    bias: roundWeight(bias),
    weights: Array.from(weights, roundWeight),
  }),
);
console.log(`Trained on ${samples.length} crops of ${photos.length} photos.`);
