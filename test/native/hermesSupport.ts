import assert from 'node:assert/strict';
import type { ReleaseBundle } from './releaseBundle';

const MISSING_API_PATTERN =
  /\b(TextDecoder|structuredClone|AbortSignal\.(timeout|any)|(Object|Map)\.groupBy|toSorted|crypto\.(subtle\.\w+|randomUUID)|Intl\.(RelativeTimeFormat|PluralRules|ListFormat|DisplayNames|Segmenter|Locale|supportedValuesOf))\(/;

/** Library functions that need `TextDecoder`, or a `URL` constructor that validates. */
const UNSUPPORTED_LIBRARY_CALL_PATTERN =
  /\b(bytesToUtf8|z\.(url|httpUrl|ipv6))\(/;

/** These test for the API first, implement it, or call it only from functions that the app does not use. */
const REVIEWED_PACKAGES = [
  '@noble/ciphers',
  '@scure/base',
  '@sentry/core',
  '@vvo/tzdb',
  'react-hook-form',
  'react-native',
];

function findUnsupportedCall(
  sourcePath: string,
  text: string,
): string | undefined {
  if (
    REVIEWED_PACKAGES.some(name => sourcePath.includes(`node_modules/${name}/`))
  ) {
    return undefined;
  }
  const isLibrary = sourcePath.includes('node_modules/');
  const match =
    MISSING_API_PATTERN.exec(text) ??
    (isLibrary ? null : UNSUPPORTED_LIBRARY_CALL_PATTERN.exec(text));
  return match?.[1];
}

/** hermesc checks only syntax, and both Jest and Chromium provide APIs that Hermes lacks. */
export function assertHermesProvidesApis({ sources }: ReleaseBundle): void {
  const violations = [...sources].flatMap(([sourcePath, text]) => {
    const apiName = findUnsupportedCall(sourcePath, text);
    return apiName ? `${sourcePath} calls ${apiName}` : [];
  });
  assert(
    violations.length === 0,
    `These calls do not work on Hermes. If a library guards its call, add it to REVIEWED_PACKAGES.\n${violations.join('\n')}`,
  );
}
