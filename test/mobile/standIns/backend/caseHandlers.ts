import { createId } from '../fixtureBuilders';
import {
  appendItem,
  filterByLocation,
  getById,
  getPage,
  type RouteHandlers,
} from './routeHandler';

export const caseHandlers: RouteHandlers = {
  getResponderAvailability: () => ({
    agentOnDuty: true,
    receiverAvailable: false,
  }),
  createCase({ body }, { cases, locations, user }) {
    const location = getById(locations, body.locationId);
    const createdAt = new Date().toISOString();
    return appendItem(cases, {
      ...body,
      id: createId(),
      status: 'requested',
      createdBy: user.id,
      createdAt,
      locationName: location.name,
      dispatchAddress: location.dispatchAddress,
      dispatchable: !body.practice,
      unanswered: false,
      handOff: null,
      notes: [],
      timeline: [
        {
          at: createdAt,
          kind: 'requested',
          actorName: user.displayName,
          text: '',
        },
      ],
      events: [],
    });
  },
  getCase: ({ params }, { cases }) => getById(cases, params.caseId),
  cancelCase: ({ params }, { cases }) =>
    Object.assign(getById(cases, params.caseId), { status: 'cancelled' }),
  listCases: ({ params, query }, { cases }) =>
    getPage(filterByLocation(cases, params.locationId), query),

  getMonitoringStatus: (_request, { monitoring }) => monitoring,
  getMonitoring: (_request, { monitoring }) => monitoring,
  setMonitoring: ({ body }, { monitoring }) =>
    Object.assign(monitoring, body, { state: body.enabled ? 'active' : 'off' }),
  setSafeWord(_request, { monitoring }) {
    monitoring.hasSafeWord = true;
  },
};
