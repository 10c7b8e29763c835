import type { Page } from '@lintel/domain';
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { Search, SearchX } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { useDebounce } from 'use-debounce';
import { mergeClasses } from '../../lib/classNames';
import { Button } from './Button';
import { Card } from './Card';
import { DataTable, type DataTableProps } from './DataTable';
import { EmptyState } from './EmptyState';
import { INPUT_CLASSES } from './Fields';
import { QueryContent } from './QueryContent';

/** A search scans every row on the server, so it waits for a pause in typing. */
const SEARCH_DEBOUNCE_MS = 250;

interface SearchTableCardProps<Row> extends Omit<DataTableProps<Row>, 'rows'> {
  title: string;
  description: string;
  searchLabel: string;
  queryKey: string;
  loadPage(query: { search: string; cursor?: string }): Promise<Page<Row>>;
}

export function SearchTableCard<Row>({
  title,
  description,
  searchLabel,
  queryKey,
  loadPage,
  emptyState,
  ...tableProps
}: SearchTableCardProps<Row>): ReactNode {
  const [inputText, setInputText] = useState('');
  const [search] = useDebounce(inputText, SEARCH_DEBOUNCE_MS);
  const query = useInfiniteQuery({
    queryKey: [queryKey, search],
    queryFn: ({ pageParam }) => loadPage({ search, cursor: pageParam }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
    placeholderData: keepPreviousData,
  });

  const searchField = (
    <div className="relative w-full sm:w-72">
      <Search className="absolute top-3.5 left-3 size-4 text-muted" />
      <input
        type="search"
        aria-label={searchLabel}
        placeholder={searchLabel}
        value={inputText}
        onChange={event => setInputText(event.target.value)}
        className={mergeClasses(INPUT_CLASSES, 'pl-9')}
      />
    </div>
  );
  const noMatches = (
    <EmptyState
      icon={SearchX}
      title="No matches"
      message="Check the spelling, or search for less."
    />
  );

  return (
    <Card title={title} description={description} action={searchField}>
      <QueryContent query={query}>
        {({ pages }) => (
          <DataTable
            {...tableProps}
            rows={pages.flatMap(page => page.items)}
            emptyState={search ? noMatches : emptyState}
          />
        )}
      </QueryContent>
      {query.hasNextPage && (
        <Button
          className="w-full"
          loading={query.isFetchingNextPage}
          onClick={() => query.fetchNextPage()}
        >
          Show more
        </Button>
      )}
    </Card>
  );
}
