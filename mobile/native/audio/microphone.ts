import { SECOND_MS } from '@lintel/domain';
import { AudioRecorder } from 'react-native-audio-api';
import type { Microphone } from '../../src/services';
import { UserFacingError } from '../../src/utils/errors';
import { createTaskQueue } from '../taskQueue';
import { setAudioPurposeActive } from './audioSession';

const BLOCK_DURATION_SEC = 0.04;

// The recorder reports no error when iOS interrupts or deactivates the audio session.
const BLOCK_TIMEOUT_MS = 2 * SECOND_MS;

type RecorderResult =
  { status: 'success' } | { status: 'error'; message: string };

function assertSuccess(result: RecorderResult): void {
  if (result.status === 'error') {
    throw new Error(`AudioRecorder failed: ${result.message}`);
  }
}

export function createMicrophone(): Microphone {
  // A short press requests the stop while the start is still pending.
  const enqueueTask = createTaskQueue();
  let recorder: AudioRecorder | null = null;
  let blockTimer: ReturnType<typeof setTimeout> | undefined;

  async function stopRecorder(): Promise<void> {
    const activeRecorder = recorder;
    recorder = null;
    if (activeRecorder) {
      await activeRecorder.stop();
      activeRecorder.clearOnAudioReady();
      clearTimeout(blockTimer);
      await setAudioPurposeActive('talk', false);
    }
  }

  async function startRecorder(
    sampleRateHz: number,
    onSamples: (samples: Float32Array) => void,
    onError?: (error: Error) => void,
  ): Promise<void> {
    function restartBlockTimer(): void {
      clearTimeout(blockTimer);
      blockTimer = setTimeout(
        () =>
          onError?.(new UserFacingError('The microphone stopped. Try again.')),
        BLOCK_TIMEOUT_MS,
      );
    }

    await stopRecorder();
    recorder = new AudioRecorder();
    const format = {
      sampleRate: sampleRateHz,
      bufferLength: Math.round(sampleRateHz * BLOCK_DURATION_SEC),
      channelCount: 1,
    };
    try {
      await setAudioPurposeActive('talk', true);
      assertSuccess(
        recorder.onAudioReady(format, ({ buffer, numFrames }) => {
          restartBlockTimer();
          onSamples(buffer.getChannelData(0).subarray(0, numFrames));
        }),
      );
      assertSuccess(await recorder.start());
      restartBlockTimer();
    } catch (error) {
      await stopRecorder();
      throw error;
    }
  }

  return {
    startCapture: (...args) => enqueueTask(() => startRecorder(...args)),
    stopCapture: () => enqueueTask(stopRecorder),
  };
}
