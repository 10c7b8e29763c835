import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import sharp, { type Sharp } from 'sharp';
import { z } from 'zod';
import type { Box } from '../../src/detection/box';
import type { RgbImage } from '../../src/detection/frames/frame';

const manifestSchema = z.array(
  z.object({
    file: z.string(),
    /** Every package, in fractions of the photo. Empty for a photo without one. */
    boxesCxCyWh: z.array(
      z.tuple([z.number(), z.number(), z.number(), z.number()]),
    ),
    licence: z.string(),
    credit: z.string(),
  }),
);

export interface Photo {
  file: string;
  image: RgbImage;
  packageBoxes: Box[];
  credit: string;
}

export async function readPixels(image: Sharp): Promise<RgbImage> {
  const { data, info } = await image
    .removeAlpha()
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true });
  return {
    data: new Uint8ClampedArray(data),
    width: info.width,
    height: info.height,
  };
}

/** Reads the photos that `manifest.json` in `directory` lists. */
export async function readPhotos(directory: string): Promise<Photo[]> {
  const manifest = await readFile(join(directory, 'manifest.json'), 'utf8');
  return Promise.all(
    manifestSchema
      .parse(JSON.parse(manifest))
      .map(async ({ file, boxesCxCyWh, licence, credit }) => {
        const image = await readPixels(sharp(join(directory, file)));
        const packageBoxes = boxesCxCyWh.map(([x, y, width, height]) => ({
          left: (x - width / 2) * image.width,
          top: (y - height / 2) * image.height,
          right: (x + width / 2) * image.width,
          bottom: (y + height / 2) * image.height,
        }));
        return { file, image, packageBoxes, credit: `${credit} (${licence})` };
      }),
  );
}
