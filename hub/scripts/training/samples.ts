import sharp from 'sharp';
import {
  fitSquare,
  getCoverage,
  getHeight,
  getLongSide,
  getWidth,
  padBox,
  translateBox,
  uniteBoxes,
  type Box,
} from '../../src/detection/box';
import { openImage, type RgbImage } from '../../src/detection/frames/frame';
import type { OnnxModel } from '../../src/detection/inference/onnxModel';
import { runShuffleNet } from '../../src/detection/inference/shuffleNet';
import { getPackageCrop } from '../../src/detection/packages/classifyChange';
import { drawCarton, drawOtherObject } from './drawnObjects';
import { readPixels, type Photo } from './photos';
import { createRandom, pickItem, type Random } from './random';

const PACKAGE_CROPS_PER_PHOTO = 24;
const BACKGROUND_CROPS_PER_PHOTO = 32;
const DRAWINGS_PER_PHOTO = 8;
const CROP_SIDE_PX = 160;

export interface Sample {
  file: string;
  logits: Float32Array;
  isPackage: boolean;
}

function cropImage(image: RgbImage, box: Box): Promise<RgbImage> {
  const region = {
    left: box.left,
    top: box.top,
    width: getWidth(box),
    height: getHeight(box),
  };
  return readPixels(
    openImage(image)
      .extract(region)
      .resize(CROP_SIDE_PX, CROP_SIDE_PX, { fit: 'fill' }),
  );
}

/** One package, or a pile of touching ones, boxed as loosely as a change in a scene is. */
function pickPackageRegion(
  { image, packageBoxes }: Photo,
  random: Random,
): Box {
  const single = pickItem(random, packageBoxes);
  const pile = packageBoxes
    .filter(box => getCoverage(box, single) > 0)
    .reduce(uniteBoxes);
  const box = pickItem(random, [single, single, pile]);
  const side = getLongSide(box);
  const offset = { x: side * random(-0.1, 0.1), y: side * random(-0.1, 0.1) };
  return getPackageCrop(
    padBox(translateBox(box, offset), side * random(-0.07, 0.12)),
    image,
  );
}

function listBackgroundRegions(
  { image, packageBoxes }: Photo,
  random: Random,
): Box[] {
  return Array.from({ length: BACKGROUND_CROPS_PER_PHOTO }, () => {
    const [x, y] = [random(0, image.width), random(0, image.height)];
    const side = random(0.1, 0.5) * Math.min(image.width, image.height);
    return fitSquare({ left: x, top: y, right: x, bottom: y }, side, image);
  }).filter(region =>
    packageBoxes.every(
      box => getCoverage(region, box) < 0.1 && getCoverage(box, region) < 0.3,
    ),
  );
}

function addDrawing(image: RgbImage, content: string): Promise<RgbImage> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-50 -50 100 100" width="${image.width}" height="${image.height}">${content}</svg>`;
  return readPixels(openImage(image).composite([{ input: Buffer.from(svg) }]));
}

/** As a security camera would show it: small, compressed, dim, and sometimes grey. */
async function degradeImage(
  image: RgbImage,
  random: Random,
): Promise<RgbImage> {
  const jpeg = await openImage(image)
    .resize(Math.round(2 ** random(4.9, 7.3)))
    .flop(random(0, 1) < 0.5)
    .modulate({
      brightness: random(0.6, 1.15),
      saturation: random(0, 1) < 0.2 ? 0 : random(0.6, 1.2),
    })
    .jpeg({ quality: Math.round(random(50, 95)) })
    .toBuffer();
  return readPixels(sharp(jpeg));
}

export async function createSamples(
  classifier: OnnxModel,
  photos: Photo[],
): Promise<Sample[]> {
  const samples: Sample[] = [];
  for (const photo of photos) {
    const random = createRandom(photo.file);
    const addSample = async (
      image: RgbImage,
      isPackage: boolean,
    ): Promise<void> => {
      const logits = await runShuffleNet(
        classifier,
        await degradeImage(image, random),
      );
      samples.push({ file: photo.file, logits, isPackage });
    };
    const packageCropCount =
      photo.packageBoxes.length > 0 ? PACKAGE_CROPS_PER_PHOTO : 0;
    for (let index = 0; index < packageCropCount; index++) {
      await addSample(
        await cropImage(photo.image, pickPackageRegion(photo, random)),
        true,
      );
    }
    for (const [index, region] of listBackgroundRegions(
      photo,
      random,
    ).entries()) {
      const background = await cropImage(photo.image, region);
      await addSample(background, false);
      if (index < DRAWINGS_PER_PHOTO) {
        await addSample(await addDrawing(background, drawCarton(random)), true);
        await addSample(
          await addDrawing(background, drawOtherObject(random)),
          false,
        );
      }
    }
  }
  return samples;
}
