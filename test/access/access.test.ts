import { buildRoutePath, type RouteName, routes } from '@lintel/domain';
import { beforeEach, describe, expect, it } from 'vitest';
import { encodeClipChunks, uploadChunks } from '../support/clips';
import { useTestServer } from '../support/useTestServer';
import {
  buildRouteRequest,
  EVERYONE,
  HOUSEHOLD,
  ROUTE_TABLE,
  STAFF,
} from './routeTable';
import {
  type ActorName,
  createScenario,
  type ResourceIds,
  type Scenario,
} from './scenario';

const REFUSED_STATUSES = [401, 403, 404];

const server = await useTestServer();
const [clipChunk] = await encodeClipChunks(1);
const [target, neighbor] = [
  await createScenario(server),
  await createScenario(server),
];
await uploadChunks(target.actors.hub, target.ids.eventId, [clipChunk!]);

const routeNames = Object.keys(routes) as RouteName[];

const buildRequest = (routeName: RouteName, ids: ResourceIds) =>
  buildRouteRequest(routeName, ids, clipChunk!);

async function sendAs(
  scenario: Scenario,
  actor: ActorName,
  routeName: RouteName,
  ids = scenario.ids,
) {
  const response = await scenario.actors[actor].send(
    routeName,
    buildRequest(routeName, ids),
  );
  return { actor, status: response.status, text: await response.text() };
}

function isRefusal(routeName: RouteName, status: number) {
  return [...REFUSED_STATUSES, ROUTE_TABLE[routeName].refusedStatus].includes(
    status,
  );
}

function listUsedIdNames(routeName: RouteName) {
  const request = buildRequest(routeName, target.ids);
  const text =
    buildRoutePath(routes[routeName], request) + JSON.stringify(request.body);
  const idNames = Object.keys(target.ids) as (keyof ResourceIds)[];
  // A media key contains its event's id, which is not a second id.
  return text.includes(target.ids.key)
    ? (['key'] as const)
    : idNames.filter(name => text.includes(target.ids[name]));
}

/** Staff see ids in the queue and the operator's lists, but not the address or the pictures. */
function listSecrets({ ids, dispatchAddress }: Scenario, actor: ActorName) {
  const { invitationId, ...privateIds } = ids;
  return [
    dispatchAddress,
    ...(STAFF.includes(actor) ? [ids.key] : Object.values(privateIds)),
  ];
}

// An agent who stays silent for 30 s loses the case.
beforeEach(() =>
  target.actors.caseAgent.call('claimCase', { params: target.ids }),
);

it('has an entry for every route', () => {
  expect(Object.keys(ROUTE_TABLE).sort()).toEqual(routeNames.toSorted());
});

describe.each(routeNames.filter(name => name in ROUTE_TABLE))(
  '%s',
  routeName => {
    const { allowed, allowedStatus, isDestructive, needsClosedCase } =
      ROUTE_TABLE[routeName];

    it('refuses every caller who is not allowed', async () => {
      const others = EVERYONE.filter(actor => !allowed.includes(actor));
      const results = await Promise.all(
        others.map(actor => sendAs(target, actor, routeName)),
      );
      expect(
        results.filter(({ status }) => !isRefusal(routeName, status)),
      ).toEqual([]);
    });

    it("serves the allowed callers, and shows outsiders none of the home's data", async () => {
      const results = allowed.map(async actor => {
        const scenario = isDestructive ? await createScenario(server) : target;
        if (needsClosedCase) {
          await scenario.actors.owner.call('cancelCase', {
            params: scenario.ids,
          });
        }
        const result = await sendAs(scenario, actor, routeName);
        const isInsider =
          [...HOUSEHOLD, 'caseAgent'].includes(actor) ||
          routeName === 'acceptInvitation';
        const leaks = isInsider
          ? []
          : listSecrets(scenario, actor).filter(secret =>
              result.text.includes(secret),
            );
        const isServed = result.status < 300 || result.status === allowedStatus;
        return isServed && leaks.length === 0 ? [] : [{ ...result, leaks }];
      });
      expect((await Promise.all(results)).flat()).toEqual([]);
    });
  },
);

describe("a request that mixes the caller's ids with one of another household", () => {
  const cases = routeNames
    .filter(
      routeName =>
        routeName in ROUTE_TABLE &&
        !ROUTE_TABLE[routeName].ignoresForeignIds &&
        listUsedIdNames(routeName).length > 1,
    )
    .flatMap(routeName =>
      listUsedIdNames(routeName).map(idName => ({ routeName, idName })),
    );

  it.each(cases)(
    '$routeName refuses a foreign $idName',
    async ({ routeName, idName }) => {
      await neighbor.actors.caseAgent.call('claimCase', {
        params: neighbor.ids,
      });
      const ids = { ...neighbor.ids, [idName]: target.ids[idName] };
      const { status } = await sendAs(
        neighbor,
        ROUTE_TABLE[routeName].allowed[0]!,
        routeName,
        ids,
      );
      expect(REFUSED_STATUSES).toContain(status);
    },
  );

  it.each([
    { location: target.ids.locationId },
    { device: target.ids.deviceId },
  ])('listEvents finds nothing for a foreign filter', async query => {
    expect(await neighbor.actors.owner.call('listEvents', { query })).toEqual({
      items: [],
    });
  });

  it("createDevice does not take over another household's device through probeId", async () => {
    const { params, body } = buildRequest('createDevice', neighbor.ids);
    const response = await neighbor.actors.owner.send('createDevice', {
      params,
      body: { ...body, probeId: target.ids.deviceId },
    });
    expect(response.status).toBe(409);
  });

  it('setMonitoring excludes no camera of another household', async () => {
    await sendAs(neighbor, 'owner', 'setMonitoring', {
      ...neighbor.ids,
      deviceId: target.ids.deviceId,
    });
    const settings = await Promise.all(
      [target, neighbor].map(({ actors, ids }) =>
        actors.owner.call('getMonitoring', { params: ids }),
      ),
    );
    expect(
      settings.flatMap(({ excludedDeviceIds }) => excludedDeviceIds),
    ).toEqual([]);
  });

  it("endSnooze leaves another household's snooze in place", async () => {
    const { deviceId } = target.ids;
    await target.actors.owner.call('startSnooze', {
      params: target.ids,
      body: { deviceId, durationMinutes: 5 },
    });
    await neighbor.actors.owner.send('endSnooze', {
      params: neighbor.ids,
      query: { deviceId },
    });
    expect(
      (await target.actors.owner.call('getDashboard')).snoozes,
    ).toMatchObject([{ deviceId }]);
  });
});
