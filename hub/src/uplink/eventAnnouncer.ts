import { EventEmitter } from 'node:events';
import type { EventClock } from '../recording/eventClock';
import type { SpooledEvent } from '../spool/spooledEvent';
import type { ServerMessage, Uplink } from './uplink';

const ACK_TIMEOUT_MS = 5_000;
/** Paces the backlog after an outage. Running events are exempt. */
const MAX_REPORTS_IN_FLIGHT = 4;

interface ReportInFlight {
  event: SpooledEvent;
  timeout: NodeJS.Timeout;
}

/** Sends each event's latest report until the server acknowledges that revision. */
export class EventAnnouncer extends EventEmitter<{
  acknowledge: [SpooledEvent];
  discard: [SpooledEvent];
}> {
  private readonly acknowledgedRevisions = new WeakMap<SpooledEvent, number>();
  private readonly reportsInFlight = new Map<string, ReportInFlight>();
  private readonly pendingEvents = new Set<SpooledEvent>();

  constructor(
    private readonly uplink: Uplink,
    private readonly eventClock: EventClock,
  ) {
    super();
    uplink.on('eventAck', ack => this.handleAck(ack));
    uplink.on('connect', () => this.sendPendingReports());
    uplink.on('disconnect', () => {
      this.reportsInFlight.forEach(report => this.settleReport(report));
    });
  }

  /** Zero until the server knows the event. */
  getAcknowledgedRevision(event: SpooledEvent): number {
    return this.acknowledgedRevisions.get(event) ?? 0;
  }

  announce(event: SpooledEvent): void {
    if (event.isRemoved) {
      this.pendingEvents.delete(event);
    } else if (
      event.report.revision > this.getAcknowledgedRevision(event) &&
      !this.reportsInFlight.has(event.report.id)
    ) {
      this.pendingEvents.add(event);
    }
    this.sendPendingReports();
  }

  /** For an event that the server no longer knows. It then stores or discards the event. */
  announceAgain(event: SpooledEvent): void {
    this.acknowledgedRevisions.delete(event);
    this.announce(event);
  }

  private sendPendingReports(): void {
    if (!this.uplink.isConnected) {
      return;
    }
    for (const event of this.pendingEvents) {
      if (
        !event.report.ended ||
        this.reportsInFlight.size < MAX_REPORTS_IN_FLIGHT
      ) {
        this.pendingEvents.delete(event);
        this.sendReport(event);
      }
    }
  }

  private sendReport(event: SpooledEvent): void {
    const report: ReportInFlight = {
      event,
      timeout: setTimeout(() => this.settleReport(report), ACK_TIMEOUT_MS),
    };
    this.reportsInFlight.set(event.report.id, report);
    const ageMs = this.eventClock.getAgeMs(event.startTime);
    this.uplink.send({ type: 'event', event: { ...event.report, ageMs } });
  }

  private handleAck({
    eventId,
    revision,
    discard,
  }: ServerMessage<'eventAck'>): void {
    const report = this.reportsInFlight.get(eventId);
    if (report) {
      this.acknowledgedRevisions.set(report.event, revision);
      this.emit(discard ? 'discard' : 'acknowledge', report.event);
      this.settleReport(report);
    }
  }

  private settleReport({ event, timeout }: ReportInFlight): void {
    clearTimeout(timeout);
    this.reportsInFlight.delete(event.report.id);
    this.announce(event);
  }
}
