import { baseApi, defineMutation, defineQuery } from '../baseApi';

export const deviceService = baseApi.injectEndpoints({
  endpoints: build => ({
    updateDevice: defineMutation(build, 'updateDevice', ['devices', 'events']),
    deleteDevice: defineMutation(build, 'deleteDevice', [
      'devices',
      'events',
      'hubs',
    ]),
    listZones: defineQuery(build, 'listZones', ['zones']),
    replaceZones: defineMutation(build, 'replaceZones', ['zones']),
  }),
});
