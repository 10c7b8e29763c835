import type { Microphone } from '../../../mobile/src/services';

/** 64 ms at 8 kHz. */
const BLOCK_SAMPLE_COUNT = 512;

type StopCapture = () => Promise<void>;

async function openCapture(
  sampleRateHz: number,
  onSamples: (samples: Float32Array) => void,
): Promise<StopCapture> {
  const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
  const context = new AudioContext({ sampleRate: sampleRateHz });
  const processor = context.createScriptProcessor(BLOCK_SAMPLE_COUNT, 1, 1);
  processor.onaudioprocess = event =>
    onSamples(event.inputBuffer.getChannelData(0).slice());
  context
    .createMediaStreamSource(stream)
    .connect(processor)
    .connect(context.destination);
  return () => {
    stream.getTracks().forEach(track => track.stop());
    return context.close();
  };
}

export function createMicrophone(): Microphone {
  let capture: Promise<StopCapture> | undefined;
  return {
    async startCapture(sampleRateHz, onSamples) {
      capture = openCapture(sampleRateHz, onSamples);
      await capture;
    },
    async stopCapture() {
      const activeCapture = capture;
      capture = undefined;
      // A failed start has already rejected `startCapture`.
      const stop = await activeCapture?.catch(() => undefined);
      await stop?.();
    },
  };
}
