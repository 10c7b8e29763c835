export interface Microphone {
  /**
   * Delivers mono samples from -1 to 1, resampled to `sampleRateHz`, in blocks of 100 ms or less.
   * `onError` reports a capture that fails after it has started.
   */
  startCapture(
    sampleRateHz: number,
    onSamples: (samples: Float32Array) => void,
    onError?: (error: Error) => void,
  ): Promise<void>;
  stopCapture(): Promise<void>;
}
