import { CLOSE_CODE, type DeviceStatus } from '@lintel/domain';
import { hubConfigChanged, locationChanged } from '../core/changes';
import type { Context } from '../core/context';
import type { Transaction } from '../core/db/database';
import type { HubConnection } from '../hubs/hubConnection';
import {
  updateDesiredConfigs,
  updateReportedStates,
} from './deviceStateQueries';

/**
 * Recomputes desired state after a change of mode, rules, zones or plan.
 * The caller holds the locations' locks, so concurrent changes cannot be missed.
 */
export async function refreshDeviceConfigs(
  tx: Transaction,
  locationIds: string[],
  now: Date,
): Promise<void> {
  for (const hub of await updateDesiredConfigs(tx, locationIds, now)) {
    tx.publish(hubConfigChanged, hub);
  }
}

export async function storeDeviceStatuses(
  { db, bus, clock }: Context,
  connection: HubConnection,
  statuses: DeviceStatus[],
): Promise<void> {
  const result = await updateReportedStates(
    db,
    connection,
    statuses,
    clock.now(),
  );
  if (!result) {
    connection.socket.close(CLOSE_CODE.replaced);
    return;
  }
  for (const locationId of result.locationIds) {
    bus.publish(locationChanged, { locationId, topics: ['devices'] });
  }
}
