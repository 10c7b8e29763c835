import { randomUUID } from 'node:crypto';
import { cp, mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Page } from '@playwright/test';
import { startShapedLink } from '../../../dev/network/shapedLink';
import { createSystemClock } from '../../../hub/src/clock';
import { MAX_URL_LIFETIME_MS } from '../../../server/src/media/mediaUrls';
import { decodeFinishedClip, setConfirmedMode } from '../../support/armedHome';
import { expect, test } from '../../support/browser/fixtures';
import { addVirtualAuthenticator } from '../../support/browser/passkeys';
import { openSettings } from '../../support/browser/settings';
import { runCommand } from '../../support/childProcess';
import { inspectSpool } from '../../support/spoolFiles';
import {
  listCameraPorts,
  listSamples,
  readAnswers,
  type SampleManifest,
  SAMPLES_DIRECTORY,
} from '../sample';
import { populateHousehold } from './household';

/** Plain SQL for `pg`, so without psql's commands and the settings that PostgreSQL 15 lacks. */
async function dumpDatabase(databaseUrl: string) {
  const { stdout } = await runCommand('pg_dump', [
    '--inserts',
    '--no-owner',
    '--no-privileges',
    databaseUrl,
  ]);
  return stdout
    .replace(/^(\\|--|SET transaction_timeout).*\n/gm, '')
    .replace(/\n{3,}/g, '\n\n');
}

async function changeAppSettings(page: Page) {
  await openSettings(page, 'Passkeys', 'Add a passkey');
  await expect(
    page.getByRole('button', { name: 'Delete the passkey' }),
  ).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await openSettings(page, 'Theme');
  await page.getByRole('radio', { name: 'Dark' }).click();
}

/** A phone keeps the session in its keychain instead. */
async function readAppStorage(page: Page) {
  const { session, ...items } = await page.evaluate(() => ({
    ...localStorage,
  }));
  return items;
}

test('create the next sample of stored data', async ({
  page,
  server,
  owner,
  homes,
  openApp,
}) => {
  const link = await startShapedLink(Number(new URL(server.url).port));
  // With the system's boot id, the spooled event would age until the next reboot.
  const clock = { ...(await createSystemClock()), bootId: randomUUID() };
  const home = await homes.startHome(owner, { serverUrl: link.url, clock });
  const { locationId, deviceId, camera, hub } = home;
  const spool = inspectSpool(home.dataDirectory);
  const { caseId, ...credentials } = await populateHousehold(
    server,
    owner,
    home,
  );
  await setConfirmedMode(owner, home.location, 'away');
  const eventId = await spool.recordPerson(camera);
  await decodeFinishedClip(owner, eventId);
  await expect.poll(spool.listReports).toEqual([]);
  // The chunks that the finished clip supersedes would double the sample's size.
  await server.advanceTime(MAX_URL_LIFETIME_MS);

  await addVirtualAuthenticator(page);
  await openApp({ user: owner });
  await changeAppSettings(page);
  link.setConnected(false);
  const spooledEventId = await spool.recordPerson(camera);

  const ids = { locationId, deviceId, eventId, caseId };
  const manifest: SampleManifest = {
    ...credentials,
    createdAt: server.clock.now().toISOString(),
    ownerToken: owner.token,
    pairingCode: hub.pairingCode,
    cameraPorts: listCameraPorts(camera),
    ids,
    spooledEventId,
    answers: await readAnswers(owner, ids),
  };
  const directory = path.join(
    SAMPLES_DIRECTORY,
    `v${listSamples().length + 1}`,
  );
  const writeJson = (name: string, value: unknown) =>
    writeFile(path.join(directory, name), JSON.stringify(value, null, 2));
  await mkdir(directory);
  await writeJson('manifest.json', manifest);
  await writeJson('appStorage.json', await readAppStorage(page));
  await cp(home.dataDirectory, path.join(directory, 'hub'), {
    recursive: true,
  });
  await server.restart(async () => {
    await writeFile(
      path.join(directory, 'database.sql'),
      await dumpDatabase(server.environment.DATABASE_URL),
    );
    await cp(server.mediaDirectory, path.join(directory, 'media'), {
      recursive: true,
    });
  });
  await link.close();
});
