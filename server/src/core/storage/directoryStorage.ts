import { createReadStream } from 'node:fs';
import { access, mkdir, open, unlink, writeFile } from 'node:fs/promises';
import { constants } from 'node:os';
import path from 'node:path';
import {
  FileMissingError,
  type MediaStorage,
  StorageFullError,
} from './storage';

const READ_BUFFER_BYTES = 256 * 1024;

function hasErrorCode(error: unknown, code: string): boolean {
  return (error as NodeJS.ErrnoException).code === code;
}

function isOutOfSpace(error: unknown): boolean {
  // libuv has no name for EDQUOT, so only its number identifies it.
  const { errno } = error as NodeJS.ErrnoException;
  return hasErrorCode(error, 'ENOSPC') || errno === -constants.errno.EDQUOT;
}

/** A new entry survives a power failure only after its directory is synced. */
async function syncDirectory(directory: string): Promise<void> {
  const handle = await open(directory);
  await handle.sync().finally(() => handle.close());
}

/** Names start with random hex digits, which spreads the files over 256 directories. */
export function getFilePath(rootDirectory: string, name: string): string {
  return path.join(rootDirectory, name.slice(0, 2), name);
}

export function createDirectoryStorage(rootDirectory: string): MediaStorage {
  const getPath = (name: string): string => getFilePath(rootDirectory, name);

  return {
    async writeFile(name, content) {
      const directory = path.dirname(getPath(name));
      try {
        if (await mkdir(directory, { recursive: true, mode: 0o700 })) {
          await syncDirectory(rootDirectory);
        }
        await writeFile(getPath(name), content, { mode: 0o600, flush: true });
        await syncDirectory(directory);
      } catch (cause) {
        throw isOutOfSpace(cause)
          ? new StorageFullError('MEDIA_DIR has no space left', { cause })
          : cause;
      }
    },
    async *readFile(name, range) {
      try {
        yield* createReadStream(getPath(name), {
          ...range,
          highWaterMark: READ_BUFFER_BYTES,
        });
      } catch (error) {
        throw hasErrorCode(error, 'ENOENT')
          ? new FileMissingError(`MEDIA_DIR has no file ${name}`)
          : error;
      }
    },
    async hasFile(name) {
      try {
        await access(getPath(name));
        return true;
      } catch (error) {
        if (hasErrorCode(error, 'ENOENT')) {
          return false;
        }
        throw error;
      }
    },
    async deleteFile(name) {
      try {
        // One system call, where `rm` makes three.
        await unlink(getPath(name));
      } catch (error) {
        if (!hasErrorCode(error, 'ENOENT')) {
          throw error;
        }
      }
    },
  };
}
