import { openImage, type RgbImage } from '../frames/frame';
import type { OnnxModel } from './onnxModel';

const INPUT_SIDE_PX = 224;
const CHANNEL_STATISTICS = [
  { mean: 0.485, deviation: 0.229 },
  { mean: 0.456, deviation: 0.224 },
  { mean: 0.406, deviation: 0.225 },
];

/** Returns the logits of the 1,000 ImageNet classes. */
export async function runShuffleNet(
  model: OnnxModel,
  image: RgbImage,
): Promise<Float32Array> {
  const pixels = await openImage(image)
    .resize(INPUT_SIDE_PX, INPUT_SIDE_PX, { fit: 'fill', kernel: 'cubic' })
    .raw()
    .toBuffer();
  const planeLength = INPUT_SIDE_PX ** 2;
  const input = new Float32Array(3 * planeLength);
  CHANNEL_STATISTICS.forEach(({ mean, deviation }, channel) => {
    for (let index = 0; index < planeLength; index++) {
      input[channel * planeLength + index] =
        (pixels[index * 3 + channel]! / 255 - mean) / deviation;
    }
  });
  return model(input);
}
