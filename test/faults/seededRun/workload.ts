import { randomUUID } from 'node:crypto';
import {
  type CaseStatus,
  EMERGENCY_TYPES,
  MINUTE_MS,
  type ModeKind,
} from '@lintel/domain';
import { pickItem, type Random } from '../../../hub/scripts/training/random';
import { getModeId, setMode } from '../../support/household';
import { createRuleAt } from '../support/scheduleTime';
import { retryUntilSuccess } from './retry';
import type { Home } from './system';

const SCHEDULED_MINUTE_COUNT = 20;

/** What was asked of one home, which the end conditions compare with the server's state. */
export class HomeWorkload {
  readonly requestedEventIds = new Set<string>();
  readonly caseStatuses = new Map<string, CaseStatus>();
  scheduleRules: { id: string; dueAtMs: number; kind: ModeKind }[] = [];
  private manualModeKind: ModeKind = 'away';

  constructor(
    readonly home: Home,
    private readonly clipChunks: Buffer[],
  ) {}

  get isScheduled() {
    return this.scheduleRules.length > 0;
  }

  get finalModeKind() {
    return this.scheduleRules.at(-1)?.kind ?? this.manualModeKind;
  }

  /** Alternates between Armed Home and Armed Away every minute, from `startMs` on. */
  async createSchedule(startMs: number) {
    const { owner, location, locationId } = this.home;
    for (let index = 0; index < SCHEDULED_MINUTE_COUNT; index++) {
      const dueAtMs = startMs + index * MINUTE_MS;
      const kind = index % 2 === 0 ? 'home' : 'away';
      const { id } = await createRuleAt(
        owner,
        locationId,
        getModeId(location, kind),
        dueAtMs,
      );
      this.scheduleRules.push({ id, dueAtMs, kind });
    }
  }

  /** Deletes the rules that are due at `endMs` or later. */
  async truncateSchedule(endMs: number) {
    const { owner, locationId } = this.home;
    for (const { id } of this.scheduleRules.filter(
      ({ dueAtMs }) => dueAtMs >= endMs,
    )) {
      await owner.call('deleteScheduleRule', {
        params: { locationId, ruleId: id },
      });
    }
    this.scheduleRules = this.scheduleRules.filter(
      ({ dueAtMs }) => dueAtMs < endMs,
    );
  }

  /** A hub that is not running records nothing. */
  recordEvent(random: Random) {
    const { hub, doorbellId, indoorCameraId } = this.home;
    const source = pickItem(random, [
      { deviceId: doorbellId, label: 'ring' },
      { deviceId: doorbellId, label: 'person' },
      { deviceId: doorbellId, label: 'vehicle' },
      { deviceId: doorbellId, label: 'motion' },
      { deviceId: indoorCameraId, label: 'person' },
      { deviceId: indoorCameraId, label: 'animal' },
    ] as const);
    if (hub.isStarted) {
      const id = randomUUID();
      this.requestedEventIds.add(id);
      hub.recordEvent({ ...source, id, chunks: this.buildChunks(id) });
    }
  }

  async changeMode(random: Random) {
    const kind = pickItem(random, ['away', 'home', 'disarmed'] as const);
    await retryUntilSuccess(() =>
      setMode(this.home.owner, this.home.location, kind),
    );
    this.manualModeKind = kind;
  }

  /** Opens a case, or joins the open one of that type. Most are then cancelled. */
  async requestHelp(random: Random) {
    const { owner, locationId } = this.home;
    const body = { locationId, type: pickItem(random, EMERGENCY_TYPES) };
    const isCancelled = random(0, 1) < 0.7;
    const { id } = await retryUntilSuccess(() =>
      owner.call('createCase', { body }),
    );
    if (isCancelled) {
      await retryUntilSuccess(() =>
        owner.call('cancelCase', { params: { caseId: id } }),
      );
    }
    this.caseStatuses.set(id, isCancelled ? 'cancelled' : 'requested');
  }

  /** Writes `eventId` over the encoder's version text, which decoders ignore and a remux keeps. */
  private buildChunks(eventId: string) {
    const firstChunk = Buffer.from(this.clipChunks[0]!);
    firstChunk.write(eventId, firstChunk.indexOf('H.264/MPEG-4 AVC codec'));
    return [firstChunk, ...this.clipChunks.slice(1)];
  }
}
