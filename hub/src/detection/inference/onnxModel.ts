/** Runs a model on one square, planar, three-channel image and returns its first output. */
export type OnnxModel = (input: Float32Array) => Promise<Float32Array>;

/** Inference blocks the calling thread. */
export async function loadOnnxModel(path: string): Promise<OnnxModel> {
  // The runtime reads this when its native library loads, hence the dynamic import.
  process.env.ORT_DISABLE_TELEMETRY = '1';
  const { InferenceSession, Tensor } = await import('onnxruntime-node');
  const session = await InferenceSession.create(path, {
    // More threads shorten an inference a little and cost much more CPU time.
    intraOpNumThreads: 1,
    interOpNumThreads: 1,
    logSeverityLevel: 3,
  });
  return async input => {
    const side = Math.sqrt(input.length / 3);
    const outputs = await session.run({
      [session.inputNames[0]!]: new Tensor(input, [1, 3, side, side]),
    });
    return outputs[session.outputNames[0]!]!.data as Float32Array;
  };
}
