import { baseApi, definePagedQuery } from '../baseApi';

export const historyService = baseApi.injectEndpoints({
  endpoints: build => ({
    listHistory: definePagedQuery(build, 'listHistory', ['history']),
  }),
});
