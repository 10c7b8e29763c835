import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buildApp, serveBuiltApp } from '../../../dev/browser/appServer';

/** Builds the app once. Workers find it through APP_ORIGIN. */
export default async function setUpBrowserTests() {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'lintel-app-'));
  await buildApp(outputDirectory);
  const appServer = await serveBuiltApp(outputDirectory);
  process.env.APP_ORIGIN = appServer.origin;
  return async () => {
    await appServer.close();
    await rm(outputDirectory, { recursive: true });
  };
}
