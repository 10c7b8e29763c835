import type { AccountPlan, Page, SearchQuery } from '@lintel/domain';
import type { Context } from '../core/context';
import { parseIntegerCursor } from '../core/pagination';
import { selectAccountPlans } from './planQueries';
import { describeSubscription } from './planService';

export async function listAccountPlans(
  { db, clock }: Context,
  { search, cursor = '0', limit }: SearchQuery,
): Promise<Page<AccountPlan>> {
  const offset = parseIntegerCursor(cursor);
  const rows = await selectAccountPlans(db, search, offset, limit + 1);
  return {
    items: rows
      .slice(0, limit)
      .map(row => ({ ...row, ...describeSubscription(row, clock.now()) })),
    nextCursor: rows.length > limit ? String(offset + limit) : undefined,
  };
}
