import type { ChangeTopic } from '@lintel/domain';
import { baseApi, defineMutation, defineQuery } from '../baseApi';

/** The status depends on the cameras, the Armed Away rules and the plan. */
const STATUS_TOPICS: ChangeTopic[] = [
  'monitoring',
  'devices',
  'locations',
  'subscription',
];

export const monitoringService = baseApi.injectEndpoints({
  endpoints: build => ({
    getMonitoringStatus: defineQuery(
      build,
      'getMonitoringStatus',
      STATUS_TOPICS,
    ),
    getMonitoring: defineQuery(build, 'getMonitoring', STATUS_TOPICS),
    setMonitoring: defineMutation(build, 'setMonitoring', [
      'monitoring',
      'history',
    ]),
    setSafeWord: defineMutation(build, 'setSafeWord', ['monitoring']),
    deleteSafeWord: defineMutation(build, 'deleteSafeWord', ['monitoring']),
  }),
});
