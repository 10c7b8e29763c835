import { createId } from '../fixtureBuilders';
import {
  appendItem,
  filterByLocation,
  getById,
  removeById,
  type RouteHandlers,
} from './routeHandler';

export const routineHandlers: RouteHandlers = {
  setLocationMode({ params: { locationId }, body: { modeId } }, state) {
    const location = getById(state.locations, locationId);
    const devices = filterByLocation(state.devices, locationId);
    location.currentModeId = getById(location.modes, modeId).id;
    return {
      locationId,
      modeId,
      confirmedDevices: devices.filter(
        device => device.online && device.confirmed,
      ),
      unconfirmedDevices: devices.filter(
        device => device.online && !device.confirmed,
      ),
      offlineDevices: devices.filter(device => !device.online),
      nextScheduledChange: location.nextScheduledChange,
    };
  },
  createMode: ({ params: { locationId }, body }, { locations }) =>
    appendItem(getById(locations, locationId).modes, {
      ...body,
      id: createId(),
      locationId,
      kind: 'custom',
    }),
  updateMode({ params, body }, { locations }) {
    const { modes } = getById(locations, params.locationId);
    return Object.assign(getById(modes, params.modeId), body);
  },
  deleteMode: ({ params }, { locations }) =>
    removeById(getById(locations, params.locationId).modes, params.modeId),

  setScheduleEnabled({ params, body: { enabled } }, { locations }) {
    const location = getById(locations, params.locationId);
    return Object.assign(location, {
      scheduleEnabled: enabled,
      nextScheduledChange: enabled ? location.nextScheduledChange : null,
    });
  },
  listScheduleRules: ({ params }, { scheduleRules }) => ({
    items: filterByLocation(scheduleRules, params.locationId),
  }),
  createScheduleRule: ({ params, body }, { scheduleRules }) =>
    appendItem(scheduleRules, { ...params, ...body, id: createId() }),
  updateScheduleRule: ({ params, body }, { scheduleRules }) =>
    Object.assign(getById(scheduleRules, params.ruleId), body),
  deleteScheduleRule: ({ params }, { scheduleRules }) =>
    removeById(scheduleRules, params.ruleId),
};
