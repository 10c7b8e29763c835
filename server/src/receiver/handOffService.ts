import type { CaseType } from '@lintel/domain';
import type { CaseRow } from '../cases/caseQueries';
import type { Context } from '../core/context';
import type { Transaction } from '../core/db/database';
import {
  insertAlarmSignal,
  insertCancelSignal,
  withdrawSignals,
} from './signalQueries';

/** Each type has its own zone, which is what tells a police cancellation from a medical one. */
const EVENT_CODES: Record<CaseType, { alarm: string; cancel: string }> = {
  police: { alarm: 'PA001', cancel: 'OC001' },
  fire: { alarm: 'FA002', cancel: 'FC002' },
  medical: { alarm: 'MA003', cancel: 'OC003' },
  alarm: { alarm: 'BA004', cancel: 'BC004' },
};
const VERIFIED_ALARM_CODE = 'BV004';

/**
 * Queues the case for the alarm centre, if there is one and responders can be sent to the
 * location. Returns the row that the caller has to store.
 */
export async function handOffCase(
  { config }: Context,
  tx: Transaction,
  row: CaseRow,
  now: Date,
): Promise<CaseRow> {
  if (!config.RECEIVER_URL || !row.dispatchable) {
    return row;
  }
  await insertAlarmSignal(
    tx,
    row.id,
    row.confirmed ? VERIFIED_ALARM_CODE : EVENT_CODES[row.type].alarm,
    now,
  );
  return { ...row, handedOff: true };
}

/** An attempt without an ACK may still have arrived, so a cancellation follows any attempt. */
export async function cancelHandOff(
  tx: Transaction,
  row: CaseRow,
  now: Date,
): Promise<void> {
  await withdrawSignals(tx, row.id);
  await insertCancelSignal(tx, row.id, EVENT_CODES[row.type].cancel, now);
}
