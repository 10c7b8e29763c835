import { baseApi, defineMutation, defineQuery } from '../baseApi';

export const liveService = baseApi.injectEndpoints({
  endpoints: build => ({
    startLiveSession: defineMutation(build, 'startLiveSession', []),
    getControls: {
      ...defineQuery(build, 'getControls', []),
      // A later visit must not start with the siren's state from this one.
      keepUnusedDataFor: 0,
    },
    setSiren: defineMutation(build, 'setSiren', []),
    setLight: defineMutation(build, 'setLight', []),
  }),
});
