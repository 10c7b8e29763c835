import { AudioRecorder } from 'react-native-audio-api';
import type { Microphone } from '../../src/services';
import { createTaskQueue } from '../taskQueue';
import { setAudioPurposeActive } from './audioSession';

const BLOCK_DURATION_SEC = 0.04;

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

  async function stopRecorder(): Promise<void> {
    const activeRecorder = recorder;
    recorder = null;
    if (activeRecorder) {
      await activeRecorder.stop();
      activeRecorder.clearOnAudioReady();
      await setAudioPurposeActive('talk', false);
    }
  }

  async function startRecorder(
    sampleRateHz: number,
    onSamples: (samples: Float32Array) => void,
  ): Promise<void> {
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
        recorder.onAudioReady(format, ({ buffer, numFrames }) =>
          onSamples(buffer.getChannelData(0).subarray(0, numFrames)),
        ),
      );
      assertSuccess(await recorder.start());
    } catch (error) {
      await stopRecorder();
      throw error;
    }
  }

  return {
    startCapture: (sampleRateHz, onSamples) =>
      enqueueTask(() => startRecorder(sampleRateHz, onSamples)),
    stopCapture: () => enqueueTask(stopRecorder),
  };
}
