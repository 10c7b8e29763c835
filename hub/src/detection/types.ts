import type { DeviceConfig, EventDetection } from '@lintel/domain';

export type DetectionConfig = Pick<
  DeviceConfig,
  'motion' | 'detectObjects' | 'zones'
>;

/** The cumulative state of one period of activity in front of a camera. */
export interface Activity {
  /** Never empty. */
  detections: EventDetection[];
  packageRemoved: boolean;
}

export interface ActivityListener {
  onActivityStart(activity: Activity): void;
  /** A label, a zone or `packageRemoved` was added. */
  onActivityChange(activity: Activity): void;
  onActivityEnd(): void;
}

export interface CameraPipeline {
  /**
   * Analyses FFmpeg's output for ANALYSIS_OUTPUT_ARGUMENTS until the stream ends, which
   * also ends any activity. Call it again after a reconnect.
   */
  consumeFrames(chunks: AsyncIterable<Buffer>): Promise<void>;
  /** `motion: false` ends any activity before the call returns. */
  setConfig(config: DetectionConfig): void;
  /** Ends the current activity. Objects that are still active start a new one. */
  splitActivity(): void;
  /** Null before the first frame. */
  encodeLatestFrame(): Promise<Buffer | null>;
  /** The frame that best shows the current activity, or else the latest frame. */
  encodeBestFrame(): Promise<Buffer | null>;
}

export interface DetectionEngine {
  /** Resolves after the first attempt to load the models, whatever its outcome. */
  readonly initialized: Promise<void>;
  isObjectDetectionAvailable(): boolean;
  /** Returns a function that removes the listener. */
  onAvailabilityChange(listener: (available: boolean) => void): () => void;
  createPipeline(
    config: DetectionConfig,
    listener: ActivityListener,
  ): CameraPipeline;
  close(): Promise<void>;
}
