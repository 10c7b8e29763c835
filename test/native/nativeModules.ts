import assert from 'node:assert/strict';
import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import {
  readMobileFile,
  ROOT_DIRECTORY,
  runReactNative,
  type Platform,
} from './reactNativeCli';
import type { ReleaseBundle } from './releaseBundle';

interface Dependency {
  root: string;
  platforms: Record<Platform, object | null>;
}

/** Returns the directories of the packages that autolinking adds to the native project. */
export function listLinkedPackages(platform: Platform): string[] {
  const { dependencies, project } = JSON.parse(runReactNative('config'));
  assert(project[platform], `The CLI finds no ${platform} project.`);
  return Object.values<Dependency>(dependencies)
    .filter(dependency => dependency.platforms[platform])
    .map(dependency => dependency.root);
}

function listBundledPackages({ sources }: ReleaseBundle): string[] {
  const directories = [...sources.keys()].flatMap(
    sourcePath => sourcePath.match(/^.*node_modules\/(?:@[^/]+\/)?[^/]+/) ?? [],
  );
  return [...new Set(directories)]
    .filter(directory => directory !== 'node_modules/react-native')
    .map(directory => path.join(ROOT_DIRECTORY, directory));
}

function hasNativeCode(directory: string, platform: Platform): boolean {
  return platform === 'android'
    ? existsSync(path.join(directory, 'android/src'))
    : readdirSync(directory).some(name => name.endsWith('.podspec'));
}

export function assertBundledModulesAreLinked(
  platform: Platform,
  bundle: ReleaseBundle,
  linkedPackages: string[],
): void {
  const unlinkedPackages = listBundledPackages(bundle).filter(
    directory =>
      hasNativeCode(directory, platform) && !linkedPackages.includes(directory),
  );
  assert(
    unlinkedPackages.length === 0,
    `Imported on ${platform} but not autolinked: ${unlinkedPackages.join(', ')}`,
  );
}

/** Returns the number of libraries for which codegen produced a header. */
export function runCodegen(
  platform: Platform,
  linkedPackages: string[],
  outputDirectory: string,
): number {
  const codegenDirectory = path.join(outputDirectory, `codegen-${platform}`);
  runReactNative(
    'codegen',
    `--platform=${platform}`,
    `--outputPath=${codegenDirectory}`,
  );
  const generatedNames = readdirSync(codegenDirectory, {
    recursive: true,
    withFileTypes: true,
  }).map(entry => entry.name);
  const specNames = linkedPackages.flatMap(
    directory =>
      JSON.parse(readMobileFile(`${directory}/package.json`)).codegenConfig
        ?.name ?? [],
  );
  for (const specName of specNames) {
    assert(
      generatedNames.includes(`${specName}.h`),
      `Codegen produced no ${specName}.h for ${platform}.`,
    );
  }
  return specNames.length;
}
