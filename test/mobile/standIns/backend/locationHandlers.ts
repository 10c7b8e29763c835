import { DASHBOARD_EVENT_COUNT, isCaseOpen } from '@lintel/domain';
import { buildLocation, createId } from '../fixtureBuilders';
import { type BackendState, OTHER_USER } from '../fixtures';
import {
  appendItem,
  filterByLocation,
  getById,
  getPage,
  removeById,
  type RouteHandlers,
} from './routeHandler';

function removeLocation(state: BackendState, id: string): void {
  removeById(state.locations, id);
  state.devices = state.devices.filter(device => device.locationId !== id);
  state.events = state.events.filter(event => event.locationId !== id);
}

export const locationHandlers: RouteHandlers = {
  getDashboard: (_request, state) => ({
    serverTime: new Date().toISOString(),
    locations: state.locations,
    devices: state.devices,
    latestEvents: state.events.filter(
      event =>
        filterByLocation(state.events, event.locationId).indexOf(event) <
        DASHBOARD_EVENT_COUNT,
    ),
    missedCount: state.events.filter(event => event.missed).length,
    openCases: state.cases.filter(isCaseOpen),
    snoozes: state.snoozes,
    invitations: state.invitations,
  }),

  listLocations: (_request, { locations }) => ({ items: locations }),
  createLocation: ({ body }, { locations, user }) =>
    appendItem(
      locations,
      buildLocation({ ...body, id: createId(), ownerId: user.id }),
    ),
  updateLocation: ({ params, body }, { locations }) =>
    Object.assign(getById(locations, params.locationId), body),
  deleteLocation: ({ params }, state) =>
    removeLocation(state, params.locationId),
  listHistory: ({ params, query }, { history }) =>
    getPage(filterByLocation(history, params.locationId), query),

  listDevices: ({ params }, { devices }) => ({
    items: filterByLocation(devices, params.locationId),
  }),
  updateDevice: ({ params, body }, { devices }) =>
    Object.assign(getById(devices, params.deviceId), body),
  deleteDevice: ({ params }, { devices }) =>
    removeById(devices, params.deviceId),

  listZones: ({ params }, { zones }) => ({
    items: zones.filter(zone => zone.deviceId === params.deviceId),
  }),
  replaceZones({ params: { deviceId }, body }, state) {
    const items = body.zones.map(zone => ({
      id: createId(),
      deviceId,
      ...zone,
    }));
    const otherZones = state.zones.filter(zone => zone.deviceId !== deviceId);
    state.zones = [...otherZones, ...items];
    return { items };
  },

  listMembers: ({ params }, { memberships }) => ({
    items: filterByLocation(memberships, params.locationId),
  }),
  inviteMember: ({ params, body }, { memberships }) =>
    appendItem(memberships, {
      id: createId(),
      userId: null,
      displayName: null,
      locationId: params.locationId,
      role: body.role,
      invitedEmail: body.email,
      status: 'pending',
    }),
  setMemberRole: ({ params, body }, { memberships }) =>
    Object.assign(getById(memberships, params.membershipId), body),
  removeMember: ({ params }, { memberships }) =>
    removeById(memberships, params.membershipId),
  leaveLocation: ({ params }, state) =>
    removeLocation(state, params.locationId),

  listInvitations: (_request, { invitations }) => ({ items: invitations }),
  acceptInvitation({ params }, { invitations, locations }) {
    const { locationName, role } = getById(invitations, params.invitationId);
    removeById(invitations, params.invitationId);
    return appendItem(
      locations,
      buildLocation({
        id: createId(),
        ownerId: OTHER_USER.id,
        name: locationName,
        role,
      }),
    );
  },
  declineInvitation: ({ params }, { invitations }) =>
    removeById(invitations, params.invitationId),
};
