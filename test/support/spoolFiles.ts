import { existsSync } from 'node:fs';
import { readdir, stat } from 'node:fs/promises';
import path from 'node:path';
import type { SimulatedCamera } from '../../dev/cameras/simulatedCamera';
import {
  EventDirectory,
  getChunkFileName,
} from '../../hub/src/spool/eventDirectory';
import { waitUntil } from './waitUntil';

const RECORDING_TIMEOUT_MS = 120_000;

/** Reads a hub's spool from outside, without changing it. */
export function inspectSpool(dataDirectory: string) {
  const directory = path.join(dataDirectory, 'spool');

  async function listReports() {
    const records = await Promise.all(
      (await readdir(directory)).map(name =>
        new EventDirectory(
          path.join(directory, name),
          () => {},
        ).recordFile.read(),
      ),
    );
    return records.flatMap(record => record?.report ?? []);
  }

  function listChunkPaths(eventId: string) {
    const getPath = (index: number) =>
      path.join(directory, eventId, getChunkFileName(index));
    const paths: string[] = [];
    while (existsSync(getPath(paths.length))) {
      paths.push(getPath(paths.length));
    }
    return paths;
  }

  async function countBytes() {
    const names = await readdir(directory, { recursive: true });
    const stats = await Promise.all(
      names.map(name => stat(path.join(directory, name))),
    );
    return stats.reduce((total, { size }) => total + size, 0);
  }

  /** Lets a person walk by until the hub, which may still be connecting to `camera`, has recorded one. */
  async function recordPerson(camera: SimulatedCamera) {
    const earlierIds = (await listReports()).map(({ id }) => id);
    const findReport = async () =>
      (await listReports()).find(
        ({ id, detections }) =>
          !earlierIds.includes(id) &&
          detections.some(({ label }) => label === 'person'),
      );
    const report = await waitUntil(
      'a person is recorded',
      () => camera.playAction('personLeft').then(findReport),
      RECORDING_TIMEOUT_MS,
    );
    await waitUntil(
      'the event has ended',
      async () => (await listReports()).every(({ ended }) => ended),
      RECORDING_TIMEOUT_MS,
    );
    return report!.id;
  }

  return { listReports, listChunkPaths, countBytes, recordPerson };
}
