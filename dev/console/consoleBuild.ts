import { execFile } from 'node:child_process';
import { createHash } from 'node:crypto';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { CONSOLE_OUTPUT_DIRECTORY } from '../../server/src/staff/consoleRoutes';
import { PROJECT_DIRECTORY } from '../paths';

const SOURCE_DIRECTORIES = ['console/src', 'domain/src'];
const CONFIG_FILES = [
  'console/next.config.js',
  'console/postcss.config.js',
  'console/package.json',
];
const SOURCE_HASH_PATH = path.join(CONSOLE_OUTPUT_DIRECTORY, '.source-hash');

async function hashSources(): Promise<string> {
  const filePaths = CONFIG_FILES.map(file =>
    path.join(PROJECT_DIRECTORY, file),
  );
  for (const directory of SOURCE_DIRECTORIES) {
    const entries = await readdir(path.join(PROJECT_DIRECTORY, directory), {
      recursive: true,
      withFileTypes: true,
    });
    filePaths.push(
      ...entries
        .filter(entry => entry.isFile())
        .map(entry => path.join(entry.parentPath, entry.name)),
    );
  }
  const hash = createHash('sha256');
  for (const filePath of filePaths.sort()) {
    hash.update(filePath).update(await readFile(filePath));
  }
  return hash.digest('hex');
}

/** Builds the files that the server serves at /console/, unless they are up to date. */
export async function buildConsoleIfChanged(): Promise<void> {
  const sourceHash = await hashSources();
  const builtHash = await readFile(SOURCE_HASH_PATH, 'utf8').catch(() => null);
  if (sourceHash !== builtHash) {
    await promisify(execFile)(
      'npm',
      ['run', 'build', '--workspace', 'console'],
      { cwd: PROJECT_DIRECTORY },
    );
    await writeFile(SOURCE_HASH_PATH, sourceHash);
  }
}
