import * as Sentry from '@sentry/react-native';
import { AxiosError } from 'axios';
import { createCrashReporter } from './crashReporter';

const DSN = 'https://key@localhost/1';
const ADDRESS = '12 Maple Street, Springfield';
const VIDEO_URL = 'https://localhost/files/c2lnbmF0dXJl/clip.mp4';
const TOKEN = 'c2Vzc2lvbi10b2tlbg';
const PRIVATE_TEXT = `${ADDRESS} ${VIDEO_URL} Bearer ${TOKEN}`;
const PRIVATE_PATTERN =
  /Maple|Springfield|c2lnbmF0dXJl|clip\.mp4|c2Vzc2lvbi10b2tlbg/;

const sendRequest = jest.spyOn(globalThis, 'fetch');
jest.spyOn(console, 'info').mockImplementation();

/** Returns the request bodies that the SDK's own transport sent. */
async function readSentEnvelopes() {
  await Sentry.flush();
  return sendRequest.mock.calls.map(([, request]) => request?.body).join('\n');
}

beforeEach(() => {
  // Development builds send stacks to Metro for symbolication.
  Object.assign(globalThis, { __DEV__: false });
  sendRequest.mockImplementation(async () => new Response());
});
afterEach(() => Sentry.close());

test('sends nothing without a DSN', async () => {
  createCrashReporter(null).reportError(new Error('failure'));
  expect(await readSentEnvelopes()).toBe('');
});

test("sends the error's type and stack, and the failed calls before it", async () => {
  const reporter = createCrashReporter(DSN);
  const failedCall = {
    routeName: 'getDashboard',
    status: 503,
    reason: 'unavailable',
  } as const;
  reporter.recordFailedCall(failedCall);
  reporter.reportError(new RangeError('failure'));

  const event = JSON.parse((await readSentEnvelopes()).split('\n')[2]!);
  expect(event.breadcrumbs).toMatchObject([{ data: failedCall }]);
  expect(event.exception.values[0].type).toBe('RangeError');
  expect(event.exception.values[0].stacktrace.frames).not.toHaveLength(0);
});

test.each([
  ['its message', new Error(PRIVATE_TEXT)],
  [
    'a multi-line message',
    new Error(`Failure\n at ${ADDRESS}\n${VIDEO_URL}\n${TOKEN}`),
  ],
  ['its cause', new Error('failure', { cause: new Error(PRIVATE_TEXT) })],
  ['a thrown string', PRIVATE_TEXT],
  ['a thrown object', { name: ADDRESS, url: VIDEO_URL, token: TOKEN }],
  [
    'a request configuration',
    new AxiosError('failure', 'ERR', {
      url: VIDEO_URL,
      data: PRIVATE_TEXT,
    } as never),
  ],
])('no address, video URL or token leaks through %s', async (_name, error) => {
  createCrashReporter(DSN).reportError(error);
  const envelopes = await readSentEnvelopes();
  expect(envelopes).toContain('"exception"');
  expect(envelopes).not.toMatch(PRIVATE_PATTERN);
});

test("nothing private leaks through the SDK's own breadcrumbs and context", async () => {
  const reporter = createCrashReporter(DSN);
  console.info(PRIVATE_TEXT);
  Sentry.addBreadcrumb({
    category: 'xhr',
    type: 'http',
    data: { url: VIDEO_URL },
  });
  Sentry.setContext('state', { dispatchAddress: ADDRESS, token: TOKEN });
  reporter.reportError(new Error('failure'));
  const envelopes = await readSentEnvelopes();
  expect(envelopes).toContain('"exception"');
  expect(envelopes).not.toMatch(PRIVATE_PATTERN);
});

test('drops a report while Sentry is unreachable', async () => {
  const reporter = createCrashReporter(DSN);
  sendRequest.mockRejectedValueOnce(new TypeError('Network request failed'));
  reporter.reportError(new RangeError('first'));
  await Sentry.flush();
  sendRequest.mockClear();
  reporter.reportError(new SyntaxError('second'));
  expect((await readSentEnvelopes()).match(/(Range|Syntax)Error/g)).toEqual([
    'SyntaxError',
  ]);
});
