import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');
export const MOBILE_DIRECTORY = path.join(ROOT_DIRECTORY, 'mobile');
export const PLATFORMS = ['android', 'ios'] as const;
export type Platform = (typeof PLATFORMS)[number];

export function readMobileFile(relativePath: string): string {
  return readFileSync(path.resolve(MOBILE_DIRECTORY, relativePath), 'utf8');
}

/** Returns the command's stdout. Throws with its stderr when it fails. */
export function runReactNative(...args: string[]): string {
  const cliPath = path.join(ROOT_DIRECTORY, 'node_modules/react-native/cli.js');
  return execFileSync(process.execPath, [cliPath, ...args], {
    cwd: MOBILE_DIRECTORY,
    encoding: 'utf8',
    stdio: 'pipe',
  });
}
