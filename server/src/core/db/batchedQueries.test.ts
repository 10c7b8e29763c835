import fc from 'fast-check';
import sql from 'sql-template-tag';
import { describe, expect, it } from 'vitest';
import { createLocation } from '../../../../test/support/household';
import { useTestServer } from '../../../../test/support/useTestServer';

const server = await useTestServer();

const EVEN_SQUARE_QUERY = {
  inputColumns: sql`value integer`,
  select: sql`SELECT input.value * input.value AS square WHERE input.value % 2 = 0`,
};

const TRANSACTION_ID_QUERY = {
  inputColumns: sql`value integer`,
  select: sql`SELECT pg_current_xact_id()::text AS "transactionId"`,
};

function readTransactionId() {
  return server.context.db.queryBatched(TRANSACTION_ID_QUERY, { value: 1 });
}

describe('queryBatched', () => {
  it('resolves each concurrent call to its own row, or to null', async () => {
    await fc.assert(
      fc.asyncProperty(
        fc.array(fc.nat(50), { maxLength: 30, size: 'max' }),
        async values => {
          const rows = await Promise.all(
            values.map(value =>
              server.context.db.queryBatched(EVEN_SQUARE_QUERY, { value }),
            ),
          );
          expect(rows).toEqual(
            values.map(value =>
              value % 2 === 0 ? { square: value * value } : null,
            ),
          );
        },
      ),
      { numRuns: 20 },
    );
  });

  it('runs concurrent calls in one statement', async () => {
    const [first, second] = await Promise.all([
      readTransactionId(),
      readTransactionId(),
    ]);
    expect(first).toEqual(second);
  });

  it('reads again for a repeated input', async () => {
    expect(await readTransactionId()).not.toEqual(await readTransactionId());
  });

  it('keeps the Dashboards of concurrent users apart', async () => {
    const owners = await Promise.all([1, 2, 3].map(() => server.signIn()));
    const locations = await Promise.all(
      owners.map(owner => createLocation(owner)),
    );
    const dashboards = await Promise.all(
      owners.map(owner => owner.call('getDashboard')),
    );
    expect(dashboards.map(dashboard => dashboard.locations)).toEqual(
      locations.map(location => [location]),
    );
  });
});
