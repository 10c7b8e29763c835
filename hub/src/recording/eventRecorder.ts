import { randomUUID } from 'node:crypto';
import {
  MAX_EVENT_DURATION_SEC,
  MAX_ZONES_PER_DEVICE,
  SECOND_MS,
  type DeviceConfig,
  type EventDetection,
} from '@lintel/domain';
import type { FrameBuffer } from '../capture/frameBuffer';
import type { Activity, ActivityListener } from '../detection';
import type { Spool } from '../spool/spool';
import type { SpooledEvent } from '../spool/spooledEvent';
import { recordClip } from './clipRecorder';
import type { EventClock } from './eventClock';

const RING_RECORDING_MS = 15_000;
/** Presses closer together than this are one ring. */
const RING_DEBOUNCE_MS = 3_000;
const DURATION_REPORT_INTERVAL_MS = 5_000;

const RING: Activity = {
  detections: [{ label: 'ring', zoneIds: [] }],
  packageRemoved: false,
};

type RecordingConfig = Pick<DeviceConfig, 'deviceId' | 'version' | 'record'>;

interface EventRecorderOptions {
  frames: FrameBuffer;
  spool: Spool;
  eventClock: EventClock;
  encodeThumbnail(): Promise<Buffer | null>;
  splitActivity(): void;
}

interface RunningEvent {
  spooled: SpooledEvent;
  configVersion: number;
  activity: Activity;
  durationTimer: NodeJS.Timeout;
  stopClip: (() => void) | null;
}

function mergeActivities(first: Activity, second: Activity): Activity {
  const detections = new Map<string, EventDetection>();
  for (const { label, zoneIds } of [
    ...first.detections,
    ...second.detections,
  ]) {
    const knownZoneIds = detections.get(label)?.zoneIds ?? [];
    const allZoneIds = [...new Set([...zoneIds, ...knownZoneIds])];
    // Zones can be replaced during an event; the current ones are listed first.
    detections.set(label, {
      label,
      zoneIds: allZoneIds.slice(0, MAX_ZONES_PER_DEVICE),
    });
  }
  return {
    detections: [...detections.values()],
    packageRemoved: first.packageRemoved || second.packageRemoved,
  };
}

/** Turns one camera's activity and doorbell rings into spooled events, one at a time. */
export class EventRecorder implements ActivityListener {
  private event: RunningEvent | null = null;
  private hasActivity = false;
  private ringTimer: NodeJS.Timeout | undefined;
  private lastRingMs = -Infinity;

  constructor(
    private config: RecordingConfig,
    private readonly options: EventRecorderOptions,
  ) {}

  onActivityStart(activity: Activity): void {
    this.hasActivity = true;
    this.addActivity(activity);
  }

  onActivityChange(activity: Activity): void {
    this.addActivity(activity);
  }

  onActivityEnd(): void {
    this.hasActivity = false;
    if (!this.ringTimer) {
      this.endEvent();
    }
  }

  /** A ring is reported in every mode. */
  addRing(): void {
    const { monotonicMs } = this.options.eventClock.readTime();
    if (monotonicMs - this.lastRingMs < RING_DEBOUNCE_MS) {
      return;
    }
    this.lastRingMs = monotonicMs;

    // A label notifies once per event, so a second ring needs an event of its own.
    if (this.event?.activity.detections.some(({ label }) => label === 'ring')) {
      this.splitEvent();
    }
    this.addActivity(RING);
    this.ringTimer = setTimeout(() => {
      this.ringTimer = undefined;
      if (!this.hasActivity) {
        this.endEvent();
      }
    }, RING_RECORDING_MS);
  }

  /** The server judges an event by the mode at its start, so activity under a new mode needs a new event. */
  setConfig(config: RecordingConfig): void {
    const { version, record } = this.config;
    this.config = config;
    if (
      config.version !== version &&
      (this.hasActivity || config.record !== record)
    ) {
      this.splitEvent();
    }
  }

  endEvent(): void {
    clearTimeout(this.ringTimer);
    this.ringTimer = undefined;
    if (this.event) {
      const { spooled, durationTimer, stopClip } = this.event;
      this.event = null;
      clearInterval(durationTimer);
      stopClip?.();
      spooled.end(this.getDurationSec(spooled));
    }
  }

  private splitEvent(): void {
    this.endEvent();
    if (this.hasActivity) {
      this.options.splitActivity();
    }
  }

  private addActivity(activity: Activity): void {
    // A ring's recording outlasts a change of mode, but takes no new activity after it.
    if (this.event?.configVersion !== this.config.version) {
      this.endEvent();
    }
    if (this.event) {
      this.event.activity = mergeActivities(this.event.activity, activity);
      this.event.spooled.updateReport(this.event.activity);
    } else {
      this.event = this.startEvent(activity);
    }
    this.event.spooled.saveThumbnail(this.options.encodeThumbnail());
  }

  private startEvent(activity: Activity): RunningEvent {
    const { deviceId, version, record } = this.config;
    const { frames, spool, eventClock } = this.options;
    const spooled = spool.addEvent(
      { id: randomUUID(), deviceId, hasClip: record, ...activity },
      eventClock.readTime(),
    );
    const durationTimer = setInterval(() => {
      const durationSec = this.getDurationSec(spooled);
      if (durationSec >= MAX_EVENT_DURATION_SEC) {
        this.splitEvent();
      } else {
        spooled.updateReport({ durationSec });
      }
    }, DURATION_REPORT_INTERVAL_MS);
    const stopClip = record
      ? recordClip(frames, chunk => spooled.appendChunk(chunk))
      : null;
    return {
      spooled,
      configVersion: version,
      activity,
      durationTimer,
      stopClip,
    };
  }

  private getDurationSec({ startTime }: SpooledEvent): number {
    return Math.round(this.options.eventClock.getAgeMs(startTime) / SECOND_MS);
  }
}
