import { baseApi, defineMutation, defineQuery } from '../baseApi';

export const routineService = baseApi.injectEndpoints({
  endpoints: build => ({
    listScheduleRules: defineQuery(build, 'listScheduleRules', ['schedule']),
    createScheduleRule: defineMutation(build, 'createScheduleRule', [
      'schedule',
    ]),
    updateScheduleRule: defineMutation(build, 'updateScheduleRule', [
      'schedule',
    ]),
    deleteScheduleRule: defineMutation(build, 'deleteScheduleRule', [
      'schedule',
    ]),
    createMode: defineMutation(build, 'createMode', ['locations']),
    updateMode: defineMutation(build, 'updateMode', ['locations']),
    deleteMode: defineMutation(build, 'deleteMode', ['locations']),
  }),
});
