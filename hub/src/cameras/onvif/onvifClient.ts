import { urlToHttpOptions } from 'node:url';
import onvif, { type Cam } from 'onvif/promises/index.js';
import pTimeout from 'p-timeout';
import type { z } from 'zod';
import {
  CAMERA_TIMEOUT_MS,
  CameraError,
  createUnreachableError,
} from '../cameraError';
import { CAMERA_TLS_OPTIONS } from '../cameraTls';
import type { Credentials } from '../credentials';

/** The library never settles a call whose connection drops in mid-response. */
const CALL_TIMEOUT_MS = 3 * CAMERA_TIMEOUT_MS;
const AUTHENTICATION_FAULT_PATTERN = /NotAuthorized|FailedAuthentication/;

export interface OnvifClient {
  /** Runs one library call and validates its result. Rejects with a CameraError. */
  callOperation<Result>(
    operation: (camera: Cam) => Promise<unknown>,
    schema: z.ZodType<Result>,
    options?: { timeoutMs?: number; signal?: AbortSignal },
  ): Promise<Result>;
}

export function createOnvifClient(
  deviceUrl: string,
  { username, password }: Credentials,
): OnvifClient {
  const url = new URL(deviceUrl);
  const camera = new onvif.Cam({
    hostname: urlToHttpOptions(url).hostname ?? '',
    port: Number(url.port),
    path: url.pathname,
    useSecure: url.protocol === 'https:',
    secureOpts: CAMERA_TLS_OPTIONS,
    username,
    // The library hashes a string as Latin-1 for WS-Security, where cameras expect UTF-8.
    // It hashes a Buffer correctly for both WS-Security and HTTP Digest.
    password: Buffer.from(password) as unknown as string,
    // An empty Buffer would count as a password.
    useWSSecurity: password !== '',
    timeout: CAMERA_TIMEOUT_MS,
    // Ignores the hosts that the camera reports, so that credentials go to this host only.
    preserveAddress: true,
  });
  let lastResponse: { body: string; status: number } | null = null;
  camera.on('rawResponse', (body: string, status: number) => {
    lastResponse = { body, status };
  });

  function translateError(error: Error): CameraError {
    if (
      error.message.startsWith('Digest authentication') ||
      lastResponse?.status === 401 ||
      AUTHENTICATION_FAULT_PATTERN.test(lastResponse?.body ?? '')
    ) {
      return new CameraError('wrongPassword');
    }
    return lastResponse
      ? new CameraError(
          'onvifUnavailable',
          `HTTP status ${lastResponse.status}`,
        )
      : createUnreachableError(error);
  }

  return {
    async callOperation(operation, schema, options = {}) {
      lastResponse = null;
      try {
        const result = await pTimeout(operation(camera), {
          milliseconds: options.timeoutMs ?? CALL_TIMEOUT_MS,
          signal: options.signal,
        });
        return schema.parse(result);
      } catch (error) {
        throw translateError(error as Error);
      }
    },
  };
}
