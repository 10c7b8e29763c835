import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import {
  ROOT_DIRECTORY,
  runReactNative,
  type Platform,
} from './reactNativeCli';

const TOOLING_SOURCE_PATTERN = /^(dev|test|bench)\/|\.test\.tsx?$/;
const HERMESC_PATH = path.join(
  ROOT_DIRECTORY,
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

export interface ReleaseBundle {
  path: string;
  /** Source text by path relative to the repository root. */
  sources: Map<string, string>;
}

export function buildReleaseBundle(
  platform: Platform,
  outputDirectory: string,
): ReleaseBundle {
  const bundlePath = path.join(outputDirectory, `${platform}.js`);
  runReactNative(
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  );
  const sourceMap = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  return {
    path: bundlePath,
    sources: new Map(
      sourceMap.sources.map((sourcePath: string, index: number) => [
        path.relative(ROOT_DIRECTORY, sourcePath),
        sourceMap.sourcesContent[index],
      ]),
    ),
  };
}

export function assertNoToolingSources({ sources }: ReleaseBundle): void {
  assert(
    sources.has('mobile/src/App.tsx'),
    'The source map does not list mobile/src/App.tsx.',
  );
  const toolingPaths = [...sources.keys()].filter(sourcePath =>
    TOOLING_SOURCE_PATTERN.test(sourcePath),
  );
  assert(
    toolingPaths.length === 0,
    `The release bundle contains development code: ${toolingPaths.join(', ')}`,
  );
}

export function compileBytecode(bundle: ReleaseBundle): void {
  execFileSync(HERMESC_PATH, [
    '-emit-binary',
    '-O0',
    '-w',
    `-out=${bundle.path}.hbc`,
    bundle.path,
  ]);
}
