import type { DeviceConfig, DeviceStatus } from '@lintel/domain';
import type { Logger } from 'pino';
import type { CameraDriver, CameraSubscription } from '../cameras/cameraDriver';
import { analyzeStream } from '../capture/analyzeStream';
import { captureStream } from '../capture/captureStream';
import { FrameBuffer } from '../capture/frameBuffer';
import type { CameraPipeline, DetectionEngine } from '../detection';
import { DeviceControls } from '../live/deviceControls';
import type { EventClock } from '../recording/eventClock';
import { EventRecorder } from '../recording/eventRecorder';
import type { Spool } from '../spool/spool';
import { StreamHealth } from './streamHealth';

export interface DeviceServices {
  detection: DetectionEngine;
  spool: Spool;
  eventClock: EventClock;
  logger: Logger;
}

/** Runs one camera: capture, detection, doorbell rings and recording. */
export class DeviceWorker {
  readonly deviceId: string;
  readonly frames = new FrameBuffer();
  readonly logger: Logger;
  readonly controls: DeviceControls;
  private readonly controller = new AbortController();
  /** Aborts when the worker closes. */
  readonly signal = this.controller.signal;
  private readonly health: StreamHealth;
  private readonly recorder: EventRecorder;
  private readonly pipeline: CameraPipeline;
  private readonly subscription: CameraSubscription;
  private readonly streams: Promise<void>[];
  private batteryPct: number | null = null;

  constructor(
    private config: DeviceConfig,
    readonly driver: CameraDriver,
    private readonly services: DeviceServices,
    onStatusChange: () => void,
  ) {
    this.deviceId = config.deviceId;
    this.logger = services.logger.child({ deviceId: this.deviceId });
    this.controls = new DeviceControls(driver, this.logger);
    this.health = new StreamHealth(() => {
      if (this.health.isOnline && driver.capabilities.siren) {
        void this.controls.resetSiren();
      }
      onStatusChange();
    });
    this.recorder = new EventRecorder(config, {
      frames: this.frames,
      spool: services.spool,
      eventClock: services.eventClock,
      encodeThumbnail: () => this.encodeThumbnail(),
      splitActivity: () => this.pipeline.splitActivity(),
    });
    this.pipeline = services.detection.createPipeline(config, this.recorder);
    this.subscription = driver.subscribeToEvents({
      onRing: () => this.recorder.addRing(),
      onBatteryLevel: batteryPct => {
        this.batteryPct = batteryPct;
        onStatusChange();
      },
    });
    this.streams = [this.runRecordingStream(), this.runAnalysisStream()];
  }

  setConfig(config: DeviceConfig): void {
    this.config = config;
    this.pipeline.setConfig(config);
    this.recorder.setConfig(config);
  }

  getStatus(): DeviceStatus {
    const { version, motion, record } = this.config;
    const { isOnline, failedStream } = this.health;
    const { spool, detection } = this.services;
    const isDetectionFailed = motion && failedStream === 'analysis';
    const isClipFailed =
      record && (failedStream === 'recording' || !spool.isWritable);
    return {
      deviceId: this.deviceId,
      configVersion: version,
      online: isOnline,
      batteryPct: this.batteryPct,
      motion: motion && !isDetectionFailed,
      record,
      // Without detection no event starts, so nothing is recorded either.
      recordingFailed: isClipFailed || isDetectionFailed,
      objectDetectionAvailable: detection.isObjectDetectionAvailable(),
    };
  }

  /** Null while no frames are decoded, so that an old picture is never sent as a new one. */
  async encodeSnapshot(): Promise<Buffer | null> {
    return this.health.streams.analysis
      ? this.pipeline.encodeLatestFrame()
      : null;
  }

  async close(): Promise<void> {
    this.controller.abort();
    this.health.close();
    await Promise.all([
      ...this.streams,
      this.subscription.close(),
      this.controls.close(),
    ]);
    this.recorder.endEvent();
  }

  private async encodeThumbnail(): Promise<Buffer | null> {
    // A doorbell can ring while its video is down, when the latest frame is an old one.
    if (!this.health.streams.analysis) {
      return null;
    }
    return this.pipeline.encodeBestFrame().catch((error: unknown) => {
      this.logger.error({ err: error }, 'Cannot encode a thumbnail');
      return null;
    });
  }

  private runRecordingStream(): Promise<void> {
    return captureStream({
      url: this.driver.mainStreamUrl,
      frames: this.frames,
      signal: this.signal,
      logger: this.logger.child({ stream: 'recording' }),
      onOnlineChange: isOnline =>
        this.health.setStreamOnline('recording', isOnline),
    });
  }

  private runAnalysisStream(): Promise<void> {
    return analyzeStream({
      mainUrl: this.driver.mainStreamUrl,
      subUrl: this.driver.subStreamUrl,
      pipeline: this.pipeline,
      isMainStreamOnline: () => this.health.streams.recording,
      signal: this.signal,
      logger: this.logger.child({ stream: 'analysis' }),
      onOnlineChange: isOnline =>
        this.health.setStreamOnline('analysis', isOnline),
    });
  }
}
