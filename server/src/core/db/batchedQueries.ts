import DataLoader from 'dataloader';
import sql, { type Sql } from 'sql-template-tag';

/** Larger batches would leave the pool's other connections idle. */
const MAX_BATCH_SIZE = 8;

/** A read of at most one row. Declare it once, at module level. */
export interface BatchedQuery<Input, Row> {
  /** The name and SQL type of each property of `Input`. An invalid value fails its whole batch. */
  inputColumns: Sql;
  /** Refers to those properties as columns of `input`. */
  select: Sql;
  /** Never set; it only carries the types. */
  signature?: (input: Input) => Row;
}

export type QueryBatched = <Input extends object, Row>(
  query: BatchedQuery<Input, Row>,
  input: Input,
) => Promise<Row | null>;

type RunStatement = (statement: Sql) => Promise<{ inputIndex: number }[]>;

async function runBatch(
  runStatement: RunStatement,
  { inputColumns, select }: BatchedQuery<never, unknown>,
  inputs: readonly object[],
): Promise<(object | null)[]> {
  const indexedInputs = inputs.map((input, inputIndex) => ({
    inputIndex,
    ...input,
  }));
  // The LIMIT makes PostgreSQL plan `select` as it would for one input.
  const indexedRows = await runStatement(sql`
    SELECT input."inputIndex", output.*
    FROM json_to_recordset(${JSON.stringify(indexedInputs)}) AS input("inputIndex" integer, ${inputColumns})
    CROSS JOIN LATERAL (${select} LIMIT 1) output`);

  const rows = inputs.map((): object | null => null);
  for (const { inputIndex, ...row } of indexedRows) {
    rows[inputIndex] = row;
  }
  return rows;
}

/**
 * Calls of one query in one turn of the event loop share a statement, so a busy server
 * pays for the round trip and the plan's start-up once a batch. No row is cached.
 */
export function createQueryBatcher(runStatement: RunStatement): QueryBatched {
  const loaders = new Map<object, DataLoader<object, object | null>>();
  return <Input extends object, Row>(
    query: BatchedQuery<Input, Row>,
    input: Input,
  ) => {
    const loader =
      loaders.get(query) ??
      new DataLoader<object, object | null>(
        inputs => runBatch(runStatement, query, inputs),
        {
          cache: false,
          maxBatchSize: MAX_BATCH_SIZE,
          batchScheduleFn: dispatch => setImmediate(dispatch),
        },
      );
    loaders.set(query, loader);
    return loader.load(input) as Promise<Row | null>;
  };
}
