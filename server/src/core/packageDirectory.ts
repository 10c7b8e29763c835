import { createRequire } from 'node:module';
import path from 'node:path';

/** Resolved through the package, because this module's own path differs in the production bundle. */
export const PACKAGE_DIRECTORY = path.dirname(
  createRequire(import.meta.url).resolve('@lintel/server/package.json'),
);
