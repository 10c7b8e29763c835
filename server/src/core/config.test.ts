import { expect, it } from 'vitest';
import { parseConfig } from './config';

const SETTINGS = {
  DATABASE_URL: 'postgres://lintel@localhost/lintel',
  SMTP_URL: 'smtp://localhost:25',
  MAIL_FROM: 'Lintel <lintel@example.com>',
  PUBLIC_URL: 'https://lintel.example.com/',
  SECRET_KEY: 'k'.repeat(32),
};

it('listens on loopback by default', () => {
  expect(parseConfig(SETTINGS).HOST).toBe('127.0.0.1');
});

it('ignores the line end that a Windows editor leaves', () => {
  expect(
    parseConfig({ ...SETTINGS, MEDIA_DIR: '/srv/media\r' }).MEDIA_DIR,
  ).toBe('/srv/media');
});

it.each(Object.keys(SETTINGS))('names a missing %s', name => {
  expect(() => parseConfig({ ...SETTINGS, [name]: '' })).toThrow(
    `${name} is not set.`,
  );
});

it.each([
  ['DATABASE_URL', 'mysql://localhost'],
  ['SMTP_URL', 'mail.example.com'],
  ['PUBLIC_URL', 'http://lintel.example.com'],
  ['PORT', 'eighty'],
  ['SECRET_KEY', 'secret'],
  ['TRUSTED_PROXIES', 'nginx'],
])('names an invalid %s', (name, value) => {
  expect(() => parseConfig({ ...SETTINGS, [name]: value })).toThrow(
    `${name} is invalid.`,
  );
});

it.each(['-1', '1.5', 'thirty'])(
  'states the range when TRIAL_DAYS is %s',
  value => {
    expect(() => parseConfig({ ...SETTINGS, TRIAL_DAYS: value })).toThrow(
      new Error(
        'TRIAL_DAYS is invalid. Expected a whole number from 0 to 3650.',
      ),
    );
  },
);
