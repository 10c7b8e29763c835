import { probeCameraCommand, SECOND_MS } from '@lintel/domain';
import { baseApi, defineMutation, defineQuery } from '../baseApi';

export const pairingService = baseApi.injectEndpoints({
  endpoints: build => ({
    listHubs: defineQuery(build, 'listHubs', ['hubs']),
    // Wi-Fi setup polls this route, so it relies on the server's `changed` message.
    claimHub: defineMutation(build, 'claimHub', []),
    deleteHub: defineMutation(build, 'deleteHub', [
      'hubs',
      'devices',
      'locations',
      'events',
    ]),
    discoverCameras: defineQuery(build, 'discoverCameras', []),
    probeCamera: defineMutation(build, 'probeCamera', [], {
      timeoutMs: probeCameraCommand.timeoutMs + 5 * SECOND_MS,
    }),
    createDevice: defineMutation(build, 'createDevice', [
      'hubs',
      'devices',
      'locations',
    ]),
    reconnectDevice: defineMutation(build, 'reconnectDevice', ['devices']),
  }),
});
