import { baseApi, defineMutation, defineQuery } from '../baseApi';

export const accountService = baseApi.injectEndpoints({
  endpoints: build => ({
    updateProfile: defineMutation(build, 'updateProfile', [
      'account',
      'members',
    ]),
    deleteAccount: defineMutation(build, 'deleteAccount', []),
    listSessions: defineQuery(build, 'listSessions', ['account']),
    revokeSession: defineMutation(build, 'revokeSession', ['account']),
    listPasskeys: defineQuery(build, 'listPasskeys', ['account']),
    deletePasskey: defineMutation(build, 'deletePasskey', ['account']),
  }),
});
