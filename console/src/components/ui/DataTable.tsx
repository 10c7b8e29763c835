import type { Key, ReactNode } from 'react';

export interface DataTableProps<Row> {
  rows: Row[];
  getKey(row: Row): Key;
  /** Cell renderers by column heading. */
  columns: Record<string, (row: Row) => ReactNode>;
  renderActions?(row: Row): ReactNode;
  emptyState?: ReactNode;
}

/** In a narrow container each row becomes a stack of labelled cells. */
export function DataTable<Row>({
  rows,
  getKey,
  columns,
  renderActions,
  emptyState,
}: DataTableProps<Row>): ReactNode {
  if (rows.length === 0) {
    return emptyState;
  }
  return (
    <div className="@container">
      <table className="w-full text-left text-sm @max-3xl:block">
        <thead className="text-xs tracking-wide whitespace-nowrap text-muted uppercase @max-3xl:hidden">
          <tr>
            {Object.keys(columns).map(heading => (
              <th key={heading} scope="col" className="pr-4 pb-3 font-semibold">
                {heading}
              </th>
            ))}
            {renderActions && (
              <th scope="col">
                <span className="sr-only">Actions</span>
              </th>
            )}
          </tr>
        </thead>
        <tbody className="@max-3xl:block">
          {rows.map(row => (
            <tr
              key={getKey(row)}
              className="border-t @max-3xl:flex @max-3xl:flex-col @max-3xl:gap-2 @max-3xl:py-4"
            >
              {Object.entries(columns).map(([heading, renderCell], index) => (
                <td
                  key={heading}
                  className="items-center justify-between gap-4 @max-3xl:flex @max-3xl:text-right @3xl:py-3 @3xl:pr-4"
                >
                  {index > 0 && (
                    <span className="shrink-0 text-muted @3xl:hidden">
                      {heading}
                    </span>
                  )}
                  {renderCell(row)}
                </td>
              ))}
              {renderActions && (
                <td className="@3xl:py-3">
                  <div className="flex justify-end gap-2 whitespace-nowrap @max-3xl:flex-wrap @max-3xl:*:flex-1">
                    {renderActions(row)}
                  </div>
                </td>
              )}
            </tr>
          ))}
        </tbody>
      </table>
    </div>
  );
}

export function TitleCell({
  title,
  subtitle,
}: {
  title: string;
  subtitle: string;
}): ReactNode {
  return (
    <span className="block min-w-0 text-left wrap-anywhere">
      <span className="block font-semibold">{title}</span>{' '}
      <span className="block text-sm font-normal text-muted">{subtitle}</span>
    </span>
  );
}
