import { type Route, type RouteName, routes } from '@lintel/domain';
import { expect, it } from 'vitest';
import { useTestServer } from '../support/useTestServer';
import { buildRouteRequest, ROUTE_TABLE } from './routeTable';
import { createScenario } from './scenario';

/** PostgreSQL rejects NUL in text, a lone surrogate in JSON, and a long value in an index. */
const UNSTORABLE_TEXTS = ['a\u0000b', 'a\ud83d', 'é'.repeat(10_000)];

const server = await useTestServer();
const scenario = await createScenario(server);

/** Returns one copy of `value` for each string in it, with that string replaced by `text`. */
function replaceEachString(value: unknown, text: string): unknown[] {
  if (typeof value === 'string') {
    return [text];
  }
  if (typeof value !== 'object' || value === null) {
    return [];
  }
  return Object.entries(value).flatMap(([key, child]) =>
    replaceEachString(child, text).map(replaced =>
      Object.assign(structuredClone(value), { [key]: replaced }),
    ),
  );
}

function buildRequests(routeName: RouteName) {
  const request = buildRouteRequest(routeName, scenario.ids, Buffer.alloc(0));
  const queryNames = Object.keys(
    (routes[routeName] as Route).query?.shape ?? {},
  );
  return UNSTORABLE_TEXTS.flatMap(text => [
    ...replaceEachString(request.body, text).map(body => ({
      ...request,
      body,
    })),
    // A URL cannot carry a lone surrogate.
    ...queryNames.map(name => ({
      ...request,
      query: { [name]: text.toWellFormed().slice(0, 1000) },
    })),
  ]);
}

const routeNames = (Object.keys(routes) as RouteName[]).filter(
  name => buildRequests(name).length > 0,
);

it.each(routeNames)(
  '%s cleans or refuses unstorable text in every field',
  async routeName => {
    const { actors, ids } = scenario;
    // An agent who stays silent for 30 s loses the case.
    await actors.caseAgent.send('claimCase', { params: ids });
    const client = actors[ROUTE_TABLE[routeName].allowed[0] ?? 'nobody'];
    const statuses = [];
    for (const request of buildRequests(routeName)) {
      statuses.push((await client.send(routeName, request)).status);
    }
    expect(statuses.filter(status => status >= 500)).toEqual([]);
  },
);
