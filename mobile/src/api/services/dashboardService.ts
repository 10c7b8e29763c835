import { baseApi, defineQuery } from '../baseApi';

export const dashboardService = baseApi.injectEndpoints({
  endpoints: build => ({
    getDashboard: {
      ...defineQuery(build, 'getDashboard', [
        'cases',
        'devices',
        'events',
        'invitations',
        'locations',
        'monitoring',
        'schedule',
        'snoozes',
        'subscription',
      ]),
      // Screens read `dashboardSlice`, which shares structure itself.
      structuralSharing: false,
    },
  }),
});
