export interface Microphone {
  /** Delivers mono samples from -1 to 1, resampled to `sampleRateHz`, in blocks of 100 ms or less. */
  startCapture(
    sampleRateHz: number,
    onSamples: (samples: Float32Array) => void,
  ): Promise<void>;
  stopCapture(): Promise<void>;
}
