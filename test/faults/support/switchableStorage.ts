import { mkdir, mkdtemp, rename, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** `linkPath` is a symbolic link for MEDIA_DIR. While it points at /dev/null, every read, write and delete fails. */
export async function createSwitchableStorage() {
  const rootDirectory = await mkdtemp(path.join(tmpdir(), 'lintel-storage-'));
  const mediaDirectory = path.join(rootDirectory, 'files');
  const linkPath = path.join(rootDirectory, 'media');
  async function setFailing(isFailing: boolean) {
    await symlink(isFailing ? '/dev/null' : mediaDirectory, `${linkPath}.next`);
    await rename(`${linkPath}.next`, linkPath);
  }
  await mkdir(mediaDirectory);
  await setFailing(false);
  return {
    mediaDirectory,
    linkPath,
    setFailing,
    close: () => rm(rootDirectory, { recursive: true }),
  };
}
