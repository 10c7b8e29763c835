import {
  encodeTalkAudio,
  parseSocketMessage,
  SECOND_MS,
  TALK_SOCKET_PATH,
  talkResponseSchema,
  type TalkRequest,
} from '@lintel/domain';
import type { StoredSession } from '../services';
import { UserFacingError } from '../utils/errors';
import { createWebSocket, discardWebSocket } from './webSocket';

const READY_TIMEOUT_MS = 10 * SECOND_MS;

interface TalkHandlers {
  /** The camera has opened its speaker. */
  onReady(): void;
  /** The socket is closed when this fires. */
  onError(error: UserFacingError): void;
}

interface TalkSocket {
  /** Drops samples until the camera is ready. */
  sendSamples(samples: Float32Array): void;
  close(): void;
}

export function openTalkSocket(
  { serverUrl, token }: StoredSession,
  deviceId: string,
  handlers: TalkHandlers,
): TalkSocket {
  const socket = createWebSocket(serverUrl, TALK_SOCKET_PATH);
  const readyTimer = setTimeout(
    () => reportFailure('The camera took too long to answer.'),
    READY_TIMEOUT_MS,
  );
  let isReady = false;

  function close(): void {
    isReady = false;
    clearTimeout(readyTimer);
    discardWebSocket(socket);
  }

  function reportFailure(message: string): void {
    close();
    handlers.onError(new UserFacingError(message));
  }

  socket.onopen = () =>
    socket.send(JSON.stringify({ token, deviceId } satisfies TalkRequest));
  socket.onclose = () => reportFailure('The connection dropped. Try again.');
  socket.onmessage = event => {
    const response = parseSocketMessage(talkResponseSchema, String(event.data));
    if (response?.type === 'ready') {
      isReady = true;
      clearTimeout(readyTimer);
      handlers.onReady();
    } else if (response?.type === 'error') {
      reportFailure(response.message);
    }
  };

  return {
    sendSamples(samples) {
      if (isReady) {
        socket.send(encodeTalkAudio(samples));
      }
    },
    close,
  };
}
