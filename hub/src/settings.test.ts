import { expect, test } from 'vitest';
import { parseSettings } from './settings';

const ENVIRONMENT = {
  SERVER_URL: 'https://lintel.example.com',
  DATA_DIR: '/var/lib/lintel-hub',
};

test('normalizes settings as people type them', () => {
  const settings = parseSettings({
    ...ENVIRONMENT,
    SERVER_URL: ' Lintel.Example.com/\r',
    LOG_LEVEL: 'DEBUG',
    MODEL_DIR: '',
  });

  expect(settings).toMatchObject({
    serverUrl: 'https://lintel.example.com',
    logLevel: 'debug',
    modelDirectory: '/var/lib/lintel-hub/models',
  });
});

test.each([
  ['SERVER_URL', undefined],
  ['SERVER_URL', 'http://lintel.example.com'],
  ['DATA_DIR', ''],
  ['SPOOL_MAX_MB', '4 GB'],
  ['MODEL_BASE_URL', 'models'],
  ['LOG_LEVEL', 'verbose'],
])('names %s when it is %j', (name, value) => {
  expect(() => parseSettings({ ...ENVIRONMENT, [name]: value })).toThrow(
    `Invalid setting ${name}:`,
  );
});
