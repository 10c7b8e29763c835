import { join } from 'node:path';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { createJsonFile } from './jsonFile';

function readJsonFile(path: string) {
  return createJsonFile({ path, version: 1, schema: z.string() }).read();
}

test('names the cause when the file system refuses the read', async () => {
  await expect(
    readJsonFile(join(import.meta.filename, 'data.json')),
  ).rejects.toThrow('not a directory');
});

test('names the expected version when the content is invalid', async () => {
  await expect(readJsonFile(import.meta.filename)).rejects.toThrow(
    'as format version 1',
  );
});
