import { AxiosError } from 'axios';
import { convertToApiError } from './client';

test.each([
  ['timeout', 'timeout'],
  ['Failed to connect to localhost/127.0.0.1:443', 'unreachable'],
])("Android's network error %j has the reason %s", (responseText, expected) => {
  const error = new AxiosError(
    'Network Error',
    AxiosError.ERR_NETWORK,
    undefined,
    { responseText },
  );
  expect(convertToApiError(error).reason).toBe(expected);
});
