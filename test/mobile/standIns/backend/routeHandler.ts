import type {
  ErrorReason,
  Page,
  PageQuery,
  ParsedRouteRequest,
  RouteName,
  RouteResponse,
  Routes,
} from '@lintel/domain';
import type { BackendState } from '../fixtures';

export type RequestOf<Name extends RouteName> = ParsedRouteRequest<
  Routes[Name]
>;

export type RouteHandler<Name extends RouteName> = (
  request: RequestOf<Name>,
  state: BackendState,
) => RouteResponse<Routes[Name]> | Promise<RouteResponse<Routes[Name]>>;

export type RouteHandlers = { [Name in RouteName]?: RouteHandler<Name> };

/** `timeout` and `unreachable` produce no HTTP response. */
export type FailureReason = ErrorReason | 'timeout' | 'unreachable';

export class BackendError extends Error {
  constructor(
    readonly reason: FailureReason,
    message = 'Something went wrong on the server.',
    readonly field?: string,
  ) {
    super(message);
  }
}

export function getById<Item extends { id: string }>(
  items: Item[],
  id: string,
): Item {
  const item = items.find(candidate => candidate.id === id);
  if (!item) {
    throw new BackendError('notFound', 'That no longer exists.');
  }
  return item;
}

export function removeById(items: { id: string }[], id: string): void {
  items.splice(items.indexOf(getById(items, id)), 1);
}

export function appendItem<Item>(items: Item[], item: NoInfer<Item>): Item {
  items.push(item);
  return item;
}

export function filterByLocation<Item extends { locationId: string }>(
  items: Item[],
  locationId: string,
): Item[] {
  return items.filter(item => item.locationId === locationId);
}

/** As on the server, a cursor identifies the last item, so a new item does not shift later pages. */
export function getPage<Item extends { id: string }>(
  items: Item[],
  { cursor, limit }: PageQuery,
): Page<Item> {
  const startIndex = items.findIndex(({ id }) => id === cursor) + 1;
  const pageItems = items.slice(startIndex, startIndex + limit);
  const hasMore = startIndex + limit < items.length;
  return {
    items: pageItems,
    nextCursor: hasMore ? pageItems.at(-1)!.id : undefined,
  };
}

/** The server handles the request at once, and its response arrives after `delayMs`. */
export function delayResponse(handler, delayMs: number) {
  return (request, state) => {
    const response = JSON.parse(JSON.stringify(handler(request, state)));
    return new Promise(resolve => setTimeout(resolve, delayMs, response));
  };
}
