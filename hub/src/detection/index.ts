export { startDetectionEngine } from './engine';
export {
  ANALYSIS_DECODER_ARGUMENTS,
  ANALYSIS_OUTPUT_ARGUMENTS,
} from './frames/ffmpegArguments';
export { loadModelDetector } from './inference/modelDetector';
export type {
  Activity,
  ActivityListener,
  CameraPipeline,
  DetectionConfig,
  DetectionEngine,
} from './types';
