import { Agent, type Dispatcher, request } from 'undici';
import { buildAuthorization } from '../authorization';
import {
  CAMERA_TIMEOUT_MS,
  CameraError,
  createUnreachableError,
} from '../cameraError';
import { CAMERA_TLS_OPTIONS } from '../cameraTls';
import type { Credentials } from '../credentials';

// An event stream that reaches maxResponseSize, after days of heartbeats, reconnects.
const dispatcher = new Agent({
  connect: { ...CAMERA_TLS_OPTIONS, timeout: CAMERA_TIMEOUT_MS },
  headersTimeout: CAMERA_TIMEOUT_MS,
  bodyTimeout: CAMERA_TIMEOUT_MS,
  maxResponseSize: 8 * 1024 * 1024,
  pipelining: 0,
});

interface CameraRequest {
  /** Makes the request a POST. */
  json?: unknown;
  /** Answers an authentication challenge. */
  credentials?: Credentials;
  idleTimeoutMs?: number;
  signal?: AbortSignal;
}

/** Resolves with the body of a 200 response, and otherwise rejects with a CameraError. */
export async function sendCameraRequest(
  url: URL,
  { json, credentials, idleTimeoutMs, signal }: CameraRequest,
): Promise<Dispatcher.ResponseData['body']> {
  const method = json ? 'POST' : 'GET';
  const sendRequest = (
    authorization?: string,
  ): Promise<Dispatcher.ResponseData> =>
    request(url, {
      dispatcher,
      method,
      signal,
      // An event stream's headers can be withheld until its first event or heartbeat.
      headersTimeout: idleTimeoutMs,
      bodyTimeout: idleTimeoutMs,
      body: JSON.stringify(json),
      headers: {
        authorization,
        'content-type': json ? 'application/json' : undefined,
      },
    }).catch((error: unknown) => Promise.reject(createUnreachableError(error)));

  let response = await sendRequest();
  if (response.statusCode === 401 && credentials) {
    await response.body.dump();
    const challenges = [response.headers['www-authenticate'] ?? []].flat();
    const uri = url.pathname + url.search;
    response = await sendRequest(
      buildAuthorization(challenges, credentials, { method, uri }),
    );
  }
  const { statusCode, body } = response;
  if (statusCode !== 200) {
    await body.dump();
    const failure = statusCode === 401 ? 'wrongPassword' : 'rejected';
    throw new CameraError(failure, `HTTP status ${statusCode}`);
  }
  return body;
}
