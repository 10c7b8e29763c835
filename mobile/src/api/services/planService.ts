import { baseApi, defineMutation, defineQuery } from '../baseApi';

export const planService = baseApi.injectEndpoints({
  endpoints: build => ({
    getSubscription: defineQuery(build, 'getSubscription', ['subscription']),
    requestUpgrade: defineMutation(build, 'requestUpgrade', ['subscription']),
    cancelSubscription: defineMutation(build, 'cancelSubscription', [
      'subscription',
    ]),
  }),
});
