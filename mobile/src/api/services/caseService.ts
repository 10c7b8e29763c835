import {
  baseApi,
  defineMutation,
  definePagedQuery,
  defineQuery,
} from '../baseApi';

export const caseService = baseApi.injectEndpoints({
  endpoints: build => ({
    getResponderAvailability: defineQuery(
      build,
      'getResponderAvailability',
      [],
    ),
    createCase: defineMutation(build, 'createCase', ['cases']),
    getCase: defineQuery(build, 'getCase', ['cases']),
    cancelCase: defineMutation(build, 'cancelCase', ['cases']),
    listCases: definePagedQuery(build, 'listCases', ['cases']),
  }),
});
