import { expect, it } from 'vitest';
import { z } from 'zod';
import { parseEnvironment } from './environment';

const schema = z.object({
  HOST: z.string(),
  SECRET_KEY: z.string().min(8, 'Expected 8 characters.').optional(),
});

it('trims a value', () => {
  expect(parseEnvironment(schema, { HOST: ' ::1\r' }).HOST).toBe('::1');
});

it('treats a blank value as unset', () => {
  expect(parseEnvironment(schema, { HOST: '::1', SECRET_KEY: ' ' })).toEqual({
    HOST: '::1',
  });
});

it('reports each problem on its own line, without the value', () => {
  expect(() => parseEnvironment(schema, { SECRET_KEY: 'hunter2' })).toThrow(
    new Error(
      'HOST is not set.\nSECRET_KEY is invalid. Expected 8 characters.',
    ),
  );
});
