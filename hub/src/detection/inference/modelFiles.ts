import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { MINUTE_MS } from '@lintel/domain';
import { writePrivateFile } from '../../storage/privateFile';

interface ModelFile {
  name: string;
  publisherBaseUrl: string;
  sha256: string;
}

export interface ModelSource {
  modelDirectory: string;
  /** A mirror that serves every model file by name, in place of the publishers. */
  modelBaseUrl?: string;
  signal?: AbortSignal;
}

/** YOLOX-Nano by Megvii, Apache-2.0. */
export const DETECTOR_MODEL: ModelFile = {
  name: 'yolox_nano.onnx',
  publisherBaseUrl:
    'https://github.com/Megvii-BaseDetection/YOLOX/releases/download/0.1.1rc0',
  sha256: 'c789161ed43c8269fcd4e67c67eeeb4e80c622da2eb296a20bc6007bd18a0b7d',
};

/** ShuffleNet V2 from the ONNX Model Zoo, BSD-3-Clause. */
export const CLASSIFIER_MODEL: ModelFile = {
  name: 'shufflenet-v2-12-int8.onnx',
  publisherBaseUrl:
    'https://github.com/onnx/models/raw/b1eeaa1ac722dcc1cd1a8284bde34393dab61c3d/validated/vision/classification/shufflenet/model',
  sha256: 'bf5eefde67941aa7eaa7787316c9c52c4b04e07fc9587a6ea7028883be9a8d4e',
};

const DOWNLOAD_TIMEOUT_MS = 5 * MINUTE_MS;

function computeSha256(content: Buffer): string {
  return createHash('sha256').update(content).digest('hex');
}

async function downloadModel(
  model: ModelFile,
  { modelBaseUrl = model.publisherBaseUrl, signal }: ModelSource,
): Promise<Buffer> {
  const url = `${modelBaseUrl.replace(/\/$/, '')}/${model.name}`;
  const timeout = AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS);
  const response = await fetch(url, {
    signal: signal ? AbortSignal.any([signal, timeout]) : timeout,
  }).catch((cause: unknown) => {
    throw new Error(`${url} is unreachable`, { cause });
  });
  if (!response.ok) {
    throw new Error(`${url} answered with status ${response.status}`);
  }
  const content = Buffer.from(await response.arrayBuffer());
  const sha256 = computeSha256(content);
  if (sha256 !== model.sha256) {
    throw new Error(`${url} has SHA-256 ${sha256}, expected ${model.sha256}`);
  }
  return content;
}

/** Returns the path of a verified copy of `model`. A missing or corrupt one is downloaded. */
export async function ensureModelFile(
  model: ModelFile,
  source: ModelSource,
): Promise<string> {
  const path = join(source.modelDirectory, model.name);
  const storedContent = await readFile(path).catch(() => null);
  if (storedContent && computeSha256(storedContent) === model.sha256) {
    return path;
  }
  const content = await downloadModel(model, source).catch((error: Error) => {
    const problem = storedContent ? 'has the wrong SHA-256' : 'is missing';
    throw new Error(
      `${path} ${problem}, and its download failed: ${error.message}`,
      { cause: error.cause },
    );
  });
  await writePrivateFile(path, content);
  return path;
}
