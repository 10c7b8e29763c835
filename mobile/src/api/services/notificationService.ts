import { baseApi, defineMutation, defineQuery } from '../baseApi';

export const notificationService = baseApi.injectEndpoints({
  endpoints: build => ({
    listNotificationPrefs: defineQuery(build, 'listNotificationPrefs', [
      'notificationPrefs',
    ]),
    setNotificationPref: defineMutation(build, 'setNotificationPref', [
      'notificationPrefs',
    ]),
    sendTestAlert: defineMutation(build, 'sendTestAlert', []),
  }),
});
