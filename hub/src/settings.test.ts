import { expect, test } from 'vitest';
import { parseDataDirectory, parseSettings } from './settings';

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
  ['DATA_DIR', ''],
])('reports %s as missing when it is %j', (name, value) => {
  expect(() => parseSettings({ ...ENVIRONMENT, [name]: value })).toThrow(
    `${name} is not set.`,
  );
});

test.each([
  ['SERVER_URL', 'http://lintel.example.com'],
  ['SPOOL_MAX_MB', '4 GB'],
  ['MODEL_BASE_URL', 'models'],
  ['LOG_LEVEL', 'verbose'],
])('reports %s as invalid when it is %j', (name, value) => {
  expect(() => parseSettings({ ...ENVIRONMENT, [name]: value })).toThrow(
    `${name} is invalid.`,
  );
});

test('reads the data directory without the other settings', () => {
  expect(parseDataDirectory({ DATA_DIR: '/srv/hub' })).toBe('/srv/hub');
});
