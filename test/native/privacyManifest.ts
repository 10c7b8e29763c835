import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { readMobileFile } from './reactNativeCli';

const REQUIRED_REASON_API_PATTERNS = {
  ActiveKeyboards: /activeInputModes/,
  DiskSpace: /NSFileSystem(Free)?Size|[vV]olume(Available|Total)Capacity/,
  FileTimestamp: /NSFile(Creation|Modification)Date/,
  SystemBootTime: /systemUptime|mach_absolute_time/,
  UserDefaults: /UserDefaults/,
};

function readAppleSources(directory: string): string {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter(filePath => /\.(m|mm|swift)$/.test(filePath))
    .map(filePath => readFileSync(path.join(directory, filePath), 'utf8'))
    .join('\n');
}

/** App Store Connect rejects a binary that links one of these APIs without a declared reason. */
export function assertPrivacyReasonsAreDeclared(
  linkedPackages: string[],
): void {
  const manifest = readMobileFile('ios/Lintel/PrivacyInfo.xcprivacy');
  for (const directory of linkedPackages) {
    const sourceText = readAppleSources(directory);
    for (const [category, pattern] of Object.entries(
      REQUIRED_REASON_API_PATTERNS,
    )) {
      assert(
        !pattern.test(sourceText) ||
          manifest.includes(`NSPrivacyAccessedAPICategory${category}`),
        `PrivacyInfo.xcprivacy lacks the category ${category}, which ${directory} uses.`,
      );
    }
  }
}
