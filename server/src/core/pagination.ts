import type { Page, PageQuery } from '@lintel/domain';
import { ApiError } from './errors';

export function createCursorError(): ApiError {
  return new ApiError(
    'validation',
    'The cursor is not a nextCursor of this list.',
    { field: 'cursor' },
  );
}

export function parseIntegerCursor(cursor: string): number {
  if (!/^\d{1,15}$/.test(cursor)) {
    throw createCursorError();
  }
  return Number(cursor);
}

/** `selectRows` returns the rows below `beforeOrder`, by descending `creationOrder`. */
export async function readNewestFirstPage<
  Row extends { creationOrder: number },
>(
  { cursor, limit }: PageQuery,
  selectRows: (beforeOrder: number, limit: number) => Promise<Row[]>,
): Promise<Page<Omit<Row, 'creationOrder'>>> {
  const rows = await selectRows(
    cursor ? parseIntegerCursor(cursor) : Number.MAX_SAFE_INTEGER,
    limit + 1,
  );
  return {
    items: rows.slice(0, limit).map(({ creationOrder, ...item }) => item),
    nextCursor:
      rows.length > limit ? String(rows[limit - 1]?.creationOrder) : undefined,
  };
}
