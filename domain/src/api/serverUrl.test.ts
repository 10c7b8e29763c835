import fc from 'fast-check';
import { expect, it } from 'vitest';
import { serverUrlSchema } from './serverUrl';

it.each([
  [' Lintel.Example.com/ ', 'https://lintel.example.com'],
  ['HTTPS://lintel.example.com:8443', 'https://lintel.example.com:8443'],
  ['http://localhost:8080/', 'http://localhost:8080'],
  ['http://[::1]:8080', 'http://[::1]:8080'],
])('normalizes %j', (input, expected) => {
  expect(serverUrlSchema.parse(input)).toBe(expected);
});

it.each([
  '',
  'ftp://example.com',
  'https://example.com/path',
  'http://example.com',
  'http://localhost.example.com',
  'http://localhost@example.com',
  'http://127.0.0.1.example.com',
])('refuses %j', input => {
  expect(serverUrlSchema.safeParse(input).success).toBe(false);
});

it('refuses plain HTTP for every domain name', () => {
  fc.assert(
    fc.property(
      fc.domain(),
      domain => !serverUrlSchema.safeParse(`http://${domain}`).success,
    ),
  );
});
