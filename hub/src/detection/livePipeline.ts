import type { Logger } from 'pino';
import { ActivityTracker } from './activityTracker';
import { MAX_FRAME_SIDE_PX } from './frames/ffmpegArguments';
import { encodeJpeg, type Frame } from './frames/frame';
import { FramePool } from './frames/framePool';
import { FrameQueue } from './frames/frameQueue';
import { readFrames } from './frames/readFrames';
import type { Detector } from './inference/detector';
import { SceneAnalyzer } from './sceneAnalyzer';
import type {
  ActivityListener,
  CameraPipeline,
  DetectionConfig,
} from './types';

/** A frame with more than this many behind it is stale. Network jitter causes shorter queues. */
const MAX_FRESH_BACKLOG = 1;
const THUMBNAIL_SIDE_PX = 640;

interface PipelineOptions {
  config: DetectionConfig;
  listener: ActivityListener;
  logger: Logger;
  getDetector(): Detector | null;
}

/**
 * Analyses one camera's frames as they arrive. It has at most one inference outstanding, so
 * the detector's first-in, first-out queue serves the cameras in turn.
 */
export class LivePipeline implements CameraPipeline {
  private config: DetectionConfig;
  private latestFrame: Frame | null = null;
  private readonly activity: ActivityTracker;

  constructor(private readonly options: PipelineOptions) {
    this.config = options.config;
    this.activity = new ActivityTracker(options.listener);
  }

  async consumeFrames(chunks: AsyncIterable<Buffer>): Promise<void> {
    const analyzer = new SceneAnalyzer();
    const pool = new FramePool();
    const queue = new FrameQueue(pool);
    let draining: Promise<void> | null = null;
    const drainQueue = async (): Promise<void> => {
      for (let frame = queue.dequeue(); frame; frame = queue.dequeue()) {
        await this.analyzeFrame(
          analyzer,
          frame,
          queue.length > MAX_FRESH_BACKLOG,
        );
      }
      draining = null;
    };

    try {
      for await (const frame of readFrames(chunks, pool)) {
        this.latestFrame = frame;
        queue.enqueue(frame);
        draining ??= drainQueue();
      }
    } catch (error) {
      this.options.logger.debug({ err: error }, 'The frame stream ended early');
    }
    await draining;
    this.activity.endActivity();
  }

  setConfig(config: DetectionConfig): void {
    this.config = config;
    if (!config.motion) {
      this.activity.endActivity();
    }
  }

  splitActivity(): void {
    this.activity.endActivity();
  }

  async encodeLatestFrame(): Promise<Buffer | null> {
    return this.latestFrame && encodeJpeg(this.latestFrame, MAX_FRAME_SIDE_PX);
  }

  async encodeBestFrame(): Promise<Buffer | null> {
    const frame = this.activity.getBestFrame() ?? this.latestFrame;
    return frame && encodeJpeg(frame, THUMBNAIL_SIDE_PX);
  }

  private async analyzeFrame(
    analyzer: SceneAnalyzer,
    frame: Frame,
    stale: boolean,
  ): Promise<void> {
    try {
      // A disarmed camera keeps following motion, so that it detects as soon as it is armed.
      const { motion, detectObjects } = this.config;
      const detector =
        motion && detectObjects ? this.options.getDetector() : null;
      const observations = await analyzer.analyzeFrame(frame, detector, {
        stale,
      });
      // The camera may have been disarmed during the inference.
      if (this.config.motion) {
        this.activity.addFrame(frame, observations, this.config.zones);
      }
    } catch (error) {
      this.options.logger.error({ err: error }, 'Frame analysis failed');
    }
  }
}
