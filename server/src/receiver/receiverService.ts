import type {
  Page,
  ReceiverAccount,
  ReceiverHealth,
  SearchQuery,
} from '@lintel/domain';
import pg from 'pg';
import type { Context } from '../core/context';
import { ApiError, requireFound } from '../core/errors';
import { readNewestFirstPage } from '../core/pagination';
import { selectLinks } from './linkQueries';
import {
  selectReceiverAccounts,
  updateReceiverAccount,
} from './receiverAccountQueries';
import { selectLatestSignals } from './signalQueries';

const LISTED_SIGNAL_COUNT = 20;
const UNIQUE_VIOLATION_CODE = '23505';

export async function getReceiverHealth({
  db,
  config,
}: Context): Promise<ReceiverHealth> {
  const links = await selectLinks(db, config);
  return {
    encrypted: config.RECEIVER_KEY !== undefined,
    heartbeatIntervalSec: config.RECEIVER_HEARTBEAT_SEC,
    links: links.map(({ clockOffsetMs, ...link }) => link),
    signals: await selectLatestSignals(db, LISTED_SIGNAL_COUNT),
  };
}

export function listReceiverAccounts(
  { db }: Context,
  query: SearchQuery,
): Promise<Page<ReceiverAccount>> {
  return readNewestFirstPage(query, (beforeOrder, limit) =>
    selectReceiverAccounts(db, query.search, beforeOrder, limit),
  );
}

export async function setReceiverAccount(
  { db }: Context,
  locationId: string,
  accountNumber: string,
): Promise<void> {
  try {
    requireFound(
      await updateReceiverAccount(db, locationId, accountNumber),
      'location',
    );
  } catch (error) {
    if (
      error instanceof pg.DatabaseError &&
      error.code === UNIQUE_VIOLATION_CODE
    ) {
      throw new ApiError(
        'conflict',
        'Another location has that account number.',
        { field: 'accountNumber' },
      );
    }
    throw error;
  }
}
