export type {
  Activity,
  ActivityListener,
  CameraPipeline,
  DetectionConfig,
  DetectionEngine,
} from './types';
