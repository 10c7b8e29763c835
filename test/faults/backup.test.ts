import { mkdir, mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { MINUTE_MS } from '@lintel/domain';
import { beforeAll, describe, expect, test } from 'vitest';
import { signInByMail } from '../../dev/api/apiClient';
import { addCamera, claimHub } from '../../dev/cameras/pairingClient';
import { createTemporaryDatabase } from '../../dev/database/postgres';
import { PROJECT_DIRECTORY } from '../../dev/paths';
import { runCommand } from '../support/childProcess';
import {
  downloadBytes,
  encodeClipChunks,
  getClipUrl,
  uploadClip,
} from '../support/clips';
import { startDeployment } from '../support/deployment';
import { createHouseholdWithEvent, listEventIds } from '../support/events';
import { useHomes } from '../support/useHomes';
import { decodeFinishedClip, setConfirmedMode } from '../support/armedHome';
import { inspectSpool } from '../support/spoolFiles';
import { createSwitchableStorage } from './support/switchableStorage';
import { useTeardown } from '../support/useTeardown';

const teardown = useTeardown();
const newDatabase = await createTemporaryDatabase();
const backupDirectory = await mkdtemp(path.join(tmpdir(), 'lintel-backup-'));
teardown.add({
  close: () =>
    Promise.all([newDatabase.drop(), rm(backupDirectory, { recursive: true })]),
});
const newSettings = {
  DATABASE_URL: newDatabase.url,
  MEDIA_DIR: path.join(backupDirectory, 'restored-media'),
};

const storage = teardown.add(await createSwitchableStorage());
const deployment = teardown.add(
  await startDeployment({ settings: { MEDIA_DIR: storage.linkPath } }),
);
const [server] = deployment.servers;
const homes = useHomes(deployment.url);

async function runDocumentedCommands(heading, settings) {
  const page = await readFile(
    path.join(PROJECT_DIRECTORY, 'docs/backup.md'),
    'utf8',
  );
  const [, script] = /```sh\n(.+?)```/s.exec(
    page.split(`\n## ${heading}\n`)[1],
  );
  await runCommand('sh', ['-c', script], {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, BACKUP_DIR: backupDirectory, ...settings },
  });
}

async function readHubFile({ dataDirectory }, name) {
  return JSON.parse(await readFile(path.join(dataDirectory, name), 'utf8'))
    .data;
}

describe('the backup script without MEDIA_DIR', () => {
  const settings = { ...deployment.environment, MEDIA_DIR: '' };

  test('fails, and names the setting', async () => {
    await expect(runDocumentedCommands('Back up', settings)).rejects.toThrow(
      'MEDIA_DIR: not set',
    );
  });

  test('dumps the database of a server that uses S3', async () => {
    await runDocumentedCommands('Back up', {
      ...settings,
      S3_BUCKET_URL: 'http://127.0.0.1/lintel',
    });
    expect(await readdir(backupDirectory)).toContain('database.dump');
  });
});

test('the backup script refuses to replace media with an empty MEDIA_DIR', async () => {
  const settings = {
    ...deployment.environment,
    MEDIA_DIR: path.join(backupDirectory, 'mount-point'),
    BACKUP_DIR: path.join(backupDirectory, 'earlier-backup'),
  };
  await mkdir(settings.MEDIA_DIR);
  await mkdir(path.join(settings.BACKUP_DIR, 'media', '0a'), {
    recursive: true,
  });

  await expect(runDocumentedCommands('Back up', settings)).rejects.toThrow(
    'is empty',
  );
  expect(await readdir(path.join(settings.BACKUP_DIR, 'media'))).toEqual([
    '0a',
  ]);
});

describe('a server that is restored from an older backup', () => {
  let archive, archivedClip, owner, home, laterHome, laterDevice, heldEventId;

  beforeAll(async () => {
    archive = await createHouseholdWithEvent(deployment);
    await uploadClip(archive.api, archive.eventId, await encodeClipChunks(2));
    archivedClip = await downloadBytes(
      await getClipUrl(archive.owner, archive.eventId),
    );
    home = await homes.startHome(archive.owner);
    await runDocumentedCommands('Back up', deployment.environment);
  });

  beforeAll(async () => {
    laterHome = await homes.startHome(archive.owner);
    await setConfirmedMode(archive.owner, home.location, 'away');
    await storage.setFailing(true);
    heldEventId = await inspectSpool(home.dataDirectory).recordPerson(
      home.camera,
    );
    laterDevice = await addCamera(
      archive.owner,
      await claimHub(archive.owner, home.hub.pairingCode),
      laterHome.camera.login,
      {
        locationId: home.locationId,
        name: 'Garden',
        type: 'camera',
        placement: 'outdoor',
      },
    );
  });

  beforeAll(async () => {
    await server.kill('SIGKILL');
    await runDocumentedCommands('Restore', newSettings);
    await server.start(newSettings);
    owner = await signInByMail(
      deployment.url,
      deployment.mail,
      archive.owner.user.email,
    );
  });

  test('serves the clips of the backup', async () => {
    expect(
      await downloadBytes(await getClipUrl(owner, archive.eventId)),
    ).toEqual(archivedClip);
  });

  test('refuses the sessions of the backup', async () => {
    expect((await archive.owner.send('getDashboard')).status).toBe(401);
  });

  test('receives an event that a hub still held, with its clip', async () => {
    await expect
      .poll(() => listEventIds(owner), { timeout: MINUTE_MS })
      .toContain(heldEventId);
    expect(await decodeFinishedClip(owner, heldEventId)).toMatchObject({
      errors: '',
      videoTag: 'avc1',
    });
  });

  test('returns a hub to the mode of the backup', async () => {
    await expect
      .poll(() => readHubFile(home, 'config.json'), { timeout: MINUTE_MS })
      .toMatchObject([{ motion: false }]);
  });

  test('makes a hub forget a camera that was added later', async () => {
    await expect
      .poll(() => readHubFile(home, 'cameras.json'))
      .not.toHaveProperty(laterDevice.id);
  });

  test('stops a hub that was paired later, which can then be paired again', async () => {
    await expect
      .poll(() => readHubFile(laterHome, 'config.json'), { timeout: MINUTE_MS })
      .toEqual([]);
    expect(await claimHub(owner, laterHome.hub.pairingCode)).toMatchObject({
      online: true,
      devices: [],
    });
  });
});
