import { baseApi, defineMutation } from '../baseApi';

export const mediaService = baseApi.injectEndpoints({
  endpoints: build => ({
    // A mutation, because a short-lived URL must never be served from the cache.
    getMediaUrl: defineMutation(build, 'getMediaUrl', []),
  }),
});
