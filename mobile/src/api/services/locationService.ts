import { baseApi, defineMutation } from '../baseApi';

export const locationService = baseApi.injectEndpoints({
  endpoints: build => ({
    createLocation: defineMutation(build, 'createLocation', ['locations']),
    updateLocation: defineMutation(build, 'updateLocation', [
      'locations',
      'events',
    ]),
    deleteLocation: defineMutation(build, 'deleteLocation', [
      'locations',
      'events',
    ]),
    // `armingSettled` invalidates once for the requests of all locations.
    setLocationMode: defineMutation(build, 'setLocationMode', []),
    setScheduleEnabled: defineMutation(build, 'setScheduleEnabled', [
      'schedule',
      'history',
    ]),
    acceptInvitation: defineMutation(build, 'acceptInvitation', [
      'invitations',
      'locations',
      'events',
    ]),
    declineInvitation: defineMutation(build, 'declineInvitation', [
      'invitations',
    ]),
    startSnooze: defineMutation(build, 'startSnooze', ['snoozes']),
    endSnooze: defineMutation(build, 'endSnooze', ['snoozes']),
  }),
});
