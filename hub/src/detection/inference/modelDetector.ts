import { fork, type ChildProcess } from 'node:child_process';
import { createRequire } from 'node:module';
import { extname } from 'node:path';
import { pathToFileURL } from 'node:url';
import { SECOND_MS } from '@lintel/domain';
import type { Detector } from './detector';
import type { InferenceRequest } from './inferenceProcess';
import {
  CLASSIFIER_MODEL,
  DETECTOR_MODEL,
  ensureModelFile,
  type ModelSource,
} from './modelFiles';

const START_TIMEOUT_MS = 60 * SECOND_MS;
/** A process that spends this long on one request has hung, and is killed. Until then the waiting cameras detect nothing. */
const INFERENCE_TIMEOUT_MS = 10 * SECOND_MS;

interface PendingResponse {
  resolve(response: unknown): void;
  reject(error: Error): void;
}

function forkInferenceProcess(modelPaths: string[]): ChildProcess {
  // The entry point is beside this module: TypeScript in the source tree, JavaScript in the build.
  const extension = extname(import.meta.url);
  const execArgv =
    extension === '.ts'
      ? [
          '--import',
          pathToFileURL(createRequire(import.meta.url).resolve('tsx')).href,
        ]
      : [];
  const entryName = `inferenceProcess${extension}`;
  return fork(new URL(entryName, import.meta.url), modelPaths, {
    execArgv,
    serialization: 'advanced',
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
  });
}

/**
 * Runs the models in a child process, so that inference never blocks the event loop and a
 * native crash does not stop recording.
 */
export async function loadModelDetector(
  source: ModelSource,
): Promise<Detector> {
  const child = forkInferenceProcess([
    await ensureModelFile(DETECTOR_MODEL, source),
    await ensureModelFile(CLASSIFIER_MODEL, source),
  ]);
  const pendingResponses: PendingResponse[] = [];
  let watchdog: NodeJS.Timeout | undefined;
  child.on('message', response => {
    pendingResponses.shift()?.resolve(response);
    restartWatchdog(INFERENCE_TIMEOUT_MS);
  });
  child.on('error', () => child.kill('SIGKILL'));
  const closed = new Promise<void>(resolve => {
    child.once('close', (code, signal) => {
      const error = new Error(
        `The inference process exited with ${signal ?? code}`,
      );
      clearTimeout(watchdog);
      pendingResponses.splice(0).forEach(pending => pending.reject(error));
      resolve();
    });
  });

  /** Times only the oldest request, so that a long queue is not mistaken for a hang. */
  function restartWatchdog(timeoutMs: number): void {
    clearTimeout(watchdog);
    if (pendingResponses.length > 0) {
      watchdog = setTimeout(() => child.kill('SIGKILL'), timeoutMs);
    }
  }

  function receiveResponse<Response>(timeoutMs: number): Promise<Response> {
    return new Promise<Response>((resolve, reject) => {
      pendingResponses.push({ resolve, reject });
      if (pendingResponses.length === 1) {
        restartWatchdog(timeoutMs);
      }
    });
  }

  async function sendRequest<Response>(
    request: InferenceRequest,
  ): Promise<Response> {
    if (!child.connected) {
      throw new Error('The inference process is not running');
    }
    child.send(request);
    return receiveResponse(INFERENCE_TIMEOUT_MS);
  }

  await receiveResponse<'ready'>(START_TIMEOUT_MS);
  return {
    detectObjects: (image, options) =>
      sendRequest({ method: 'detectObjects', image, options }),
    classifyPackage: image => sendRequest({ method: 'classifyPackage', image }),
    closed,
    close() {
      child.kill('SIGKILL');
      return closed;
    },
  };
}
