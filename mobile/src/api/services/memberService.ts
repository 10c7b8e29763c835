import { baseApi, defineMutation, defineQuery } from '../baseApi';

export const memberService = baseApi.injectEndpoints({
  endpoints: build => ({
    listMembers: defineQuery(build, 'listMembers', ['members']),
    inviteMember: defineMutation(build, 'inviteMember', ['members']),
    setMemberRole: defineMutation(build, 'setMemberRole', ['members']),
    removeMember: defineMutation(build, 'removeMember', ['members']),
    leaveLocation: defineMutation(build, 'leaveLocation', [
      'locations',
      'events',
    ]),
  }),
});
