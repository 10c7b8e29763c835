import { readFile, rm } from 'node:fs/promises';
import PQueue from 'p-queue';
import { z } from 'zod';
import { writePrivateFile } from './privateFile';

export interface JsonFile<Data> {
  /** Returns null when the file does not exist. Throws when its version or content is invalid. */
  read(): Promise<Data | null>;
  /** Atomic and synced. Concurrent writes are applied in call order. */
  write(data: Data): Promise<void>;
  remove(): Promise<void>;
}

interface JsonFileOptions<Data> {
  path: string;
  version: number;
  schema: z.ZodType<Data>;
}

async function readOptionalFile(path: string): Promise<string | null> {
  try {
    return await readFile(path, 'utf8');
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'ENOENT') {
      return null;
    }
    throw error;
  }
}

/** A file of the form `{version, data}` that only the hub's user can read. */
export function createJsonFile<Data>({
  path,
  version,
  schema,
}: JsonFileOptions<Data>): JsonFile<Data> {
  const operations = new PQueue({ concurrency: 1 });

  async function read(): Promise<Data | null> {
    const text = await readOptionalFile(path);
    if (text === null) {
      return null;
    }
    try {
      return z
        .object({ version: z.literal(version), data: schema })
        .parse(JSON.parse(text)).data;
    } catch (error) {
      // A SyntaxError quotes the file's text, which can hold credentials.
      const cause = error instanceof SyntaxError ? undefined : error;
      throw new Error(`Cannot read ${path} as format version ${version}.`, {
        cause,
      });
    }
  }

  return {
    read,
    write(data) {
      const content = JSON.stringify({ version, data });
      return operations.add(() => writePrivateFile(path, content));
    },
    remove: () => operations.add(() => rm(path, { force: true })),
  };
}
