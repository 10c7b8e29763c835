import type { StoredSession } from '../../services';
import { baseApi, defineMutation, defineQuery } from '../baseApi';

export const authService = baseApi.injectEndpoints({
  endpoints: build => ({
    requestSignInCode: defineMutation(build, 'requestSignInCode', []),
    verifySignInCode: defineMutation(build, 'verifySignInCode', []),
    startPasskeySignIn: defineMutation(build, 'startPasskeySignIn', []),
    verifyPasskeySignIn: defineMutation(build, 'verifyPasskeySignIn', []),
    startPasskeyRegistration: defineMutation(
      build,
      'startPasskeyRegistration',
      [],
    ),
    createPasskey: defineMutation(build, 'createPasskey', ['account']),
    registerPushToken: defineMutation(build, 'registerPushToken', []),
    signOut: build.mutation<null, StoredSession>({
      query: session => ({ routeName: 'signOut', session }),
    }),
    getProfile: defineQuery(build, 'getProfile', ['account']),
  }),
});
