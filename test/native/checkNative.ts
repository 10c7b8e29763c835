import { mkdtempSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buildSettingsSchema } from '../../mobile/native/buildSettings';
import { assertHermesProvidesApis } from './hermesSupport';
import {
  assertBundledModulesAreLinked,
  listLinkedPackages,
  runCodegen,
} from './nativeModules';
import { checkNativeProjects } from './nativeProjects';
import { assertPrivacyReasonsAreDeclared } from './privacyManifest';
import { PLATFORMS, readMobileFile, type Platform } from './reactNativeCli';
import {
  assertNoToolingSources,
  buildReleaseBundle,
  compileBytecode,
} from './releaseBundle';

function checkPlatform(platform: Platform, outputDirectory: string): void {
  console.log(`${platform}: bundling`);
  const bundle = buildReleaseBundle(platform, outputDirectory);
  assertNoToolingSources(bundle);
  assertHermesProvidesApis(bundle);
  compileBytecode(bundle);
  const sizeMb = (statSync(bundle.path).size / 1e6).toFixed(1);
  console.log(
    `${platform}: hermesc compiled ${bundle.sources.size} modules (${sizeMb} MB)`,
  );

  const linkedPackages = listLinkedPackages(platform);
  assertBundledModulesAreLinked(platform, bundle, linkedPackages);
  if (platform === 'ios') {
    assertPrivacyReasonsAreDeclared(linkedPackages);
  }
  const specCount = runCodegen(platform, linkedPackages, outputDirectory);
  console.log(
    `${platform}: ${linkedPackages.length} packages autolinked, ${specCount} with codegen`,
  );
}

buildSettingsSchema.parse(JSON.parse(readMobileFile('app.json')));
checkNativeProjects();
const outputDirectory = mkdtempSync(path.join(tmpdir(), 'lintel-native-'));
try {
  PLATFORMS.forEach(platform => checkPlatform(platform, outputDirectory));
} finally {
  rmSync(outputDirectory, { recursive: true });
}
