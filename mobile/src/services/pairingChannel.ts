export interface PairingRequest {
  method: 'GET' | 'POST';
  path: string;
  body?: unknown;
  timeoutMs: number;
}

/** JSON over HTTP to a hub on its set-up hotspot. */
export interface PairingChannel {
  /** Rejects when the hub does not answer; resolves for every HTTP status. */
  sendRequest(
    request: PairingRequest,
  ): Promise<{ status: number; body: unknown }>;
}
