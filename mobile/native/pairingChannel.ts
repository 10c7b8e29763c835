import axios from 'axios';
import type { PairingChannel } from '../src/services';

export function createPairingChannel(hubUrl: string): PairingChannel {
  return {
    async sendRequest({ method, path, body, timeoutMs }) {
      const response = await axios.request<unknown>({
        baseURL: hubUrl,
        url: path,
        method,
        data: body,
        timeout: timeoutMs,
        validateStatus: null,
      });
      return { status: response.status, body: response.data };
    },
  };
}
