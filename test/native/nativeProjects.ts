import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { HOTSPOT_ADDRESS } from '@lintel/domain';
import {
  MOBILE_DIRECTORY,
  readMobileFile,
  ROOT_DIRECTORY,
} from './reactNativeCli';

const ANDROID_SOURCES = 'android/app/src/main';

/** The native projects cannot import these values, so each repeats them. */
function assertSharedValuesMatch(): void {
  const { name } = JSON.parse(readMobileFile('app.json'));
  const { version } = JSON.parse(readMobileFile('package.json'));
  const { host } = HOTSPOT_ADDRESS;
  const expectedTexts = {
    [`${ANDROID_SOURCES}/java/app/lintel/MainActivity.kt`]: `"${name}"`,
    [`${ANDROID_SOURCES}/java/app/lintel/HotspotInterceptor.kt`]: `"${host}"`,
    [`${ANDROID_SOURCES}/res/xml/network_security_config.xml`]: `>${host}<`,
    'ios/Lintel/AppDelegate.swift': `"${name}"`,
    'ios/Lintel/Info.plist': `>${host}<`,
    'ios/Lintel.xcodeproj/project.pbxproj': `MARKETING_VERSION = ${version};`,
  };
  for (const [filePath, expectedText] of Object.entries(expectedTexts)) {
    assert(
      readMobileFile(filePath).includes(expectedText),
      `mobile/${filePath} does not contain ${expectedText}`,
    );
  }
}

/** Gradle's scripts name hoisted packages by path, and a new lock file can move them. */
function assertGradlePathsExist(): void {
  const settingsPaths = readMobileFile('android/settings.gradle')
    .match(/\.\.\/[^"']+/g)!
    .map(relativePath => path.join(MOBILE_DIRECTORY, 'android', relativePath));
  const buildPaths = readMobileFile('android/app/build.gradle')
    .match(/(?<=\$nodeModules)[^"%]+/g)!
    .map(packagePath => path.join(ROOT_DIRECTORY, 'node_modules', packagePath));
  for (const gradlePath of [...settingsPaths, ...buildPaths]) {
    assert(
      existsSync(gradlePath),
      `Gradle refers to the missing path ${gradlePath}`,
    );
  }
}

export function checkNativeProjects(): void {
  assertSharedValuesMatch();
  assertGradlePathsExist();
}
