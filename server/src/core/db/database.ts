import type pg from 'pg';
import type { Sql } from 'sql-template-tag';
import { createQueryBatcher, type QueryBatched } from './batchedQueries';
import type { Bus, BusMessage, Publisher } from './bus';

export interface Queryable {
  query<Row = never>(statement: Sql): Promise<Row[]>;
  queryOptional<Row>(statement: Sql): Promise<Row | null>;
  /** Throws when the statement returns no row. */
  queryOne<Row>(statement: Sql): Promise<Row>;
}

/** Its messages are published if and when it commits. */
export interface Transaction extends Queryable, Publisher {}

export interface Database extends Queryable {
  queryBatched: QueryBatched;
  /**
   * `work` must use `tx` only: waiting for a second connection can exhaust the pool.
   * It runs again if PostgreSQL aborts it to end a deadlock.
   */
  runTransaction<Result>(
    work: (tx: Transaction) => Promise<Result>,
  ): Promise<Result>;
}

const DEADLOCK_CODE = '40P01';
const MAX_TRANSACTION_ATTEMPTS = 3;

const statementNames = new Map<string, string>();

/** Each distinct text is prepared once per connection, so pass lists as array parameters. */
function getStatementName(text: string): string {
  const name = statementNames.get(text) ?? `statement${statementNames.size}`;
  statementNames.set(text, name);
  return name;
}

function createQueryable(client: pg.Pool | pg.PoolClient): Queryable {
  async function query<Row>({ text, values }: Sql): Promise<Row[]> {
    const result = await client.query({
      name: getStatementName(text),
      text,
      values,
    });
    return result.rows as Row[];
  }

  async function queryOptional<Row>(statement: Sql): Promise<Row | null> {
    const [row] = await query<Row>(statement);
    return row ?? null;
  }

  async function queryOne<Row>(statement: Sql): Promise<Row> {
    const [row] = await query<Row>(statement);
    if (!row) {
      throw new Error(`Expected one row from: ${statement.text}`);
    }
    return row;
  }

  return { query, queryOptional, queryOne };
}

async function attemptTransaction<Result>(
  pool: pg.Pool,
  bus: Bus,
  work: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  const messages: BusMessage[] = [];
  let isConnectionBroken = false;
  try {
    const tx: Transaction = {
      ...createQueryable(client),
      publish: (channel, payload) =>
        messages.push({ channelName: channel.name, payload }),
    };
    // Not pipelined: if BEGIN failed, `work` would run outside a transaction.
    await client.query('BEGIN');
    const result = await work(tx);
    // One round trip for the notifications and the commit.
    const notifyStatements = messages.map(message =>
      bus.buildNotifyStatement(message),
    );
    await client.query(`${notifyStatements.join('')}COMMIT`);
    messages.forEach(message => bus.dispatchLocally(message));
    return result;
  } catch (error) {
    await client.query('ROLLBACK').catch(() => {
      isConnectionBroken = true;
    });
    throw error;
  } finally {
    client.release(isConnectionBroken);
  }
}

export function createDatabase(pool: pg.Pool, bus: Bus): Database {
  const queryable = createQueryable(pool);
  return {
    ...queryable,
    queryBatched: createQueryBatcher(queryable.query),
    async runTransaction(work) {
      for (let attempt = 1; ; attempt++) {
        try {
          return await attemptTransaction(pool, bus, work);
        } catch (error) {
          // A cascading delete takes its row locks in an order that we cannot choose.
          const isDeadlock = (error as pg.DatabaseError).code === DEADLOCK_CODE;
          if (!isDeadlock || attempt === MAX_TRANSACTION_ATTEMPTS) {
            throw error;
          }
        }
      }
    },
  };
}
