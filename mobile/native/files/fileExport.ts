import { Platform } from 'react-native';
import RNFS from 'react-native-fs';
import { PERMISSIONS, request } from 'react-native-permissions';
import Share from 'react-native-share';
import type { FileActionResult, RemoteFile } from '../../src/services';
import { UserFacingError } from '../../src/utils/errors';
import {
  downloadTemporaryFile,
  moveTemporaryFile,
  sanitizeFileName,
  toFileUri,
} from './localFiles';

/** From this API level, an app creates files in Downloads without a permission. */
const SCOPED_STORAGE_API_LEVEL = 30;

async function openSystemSheet(
  file: RemoteFile,
  options: { saveToFiles: boolean },
): Promise<FileActionResult> {
  const path = await downloadTemporaryFile(file.url, file.fileName);
  try {
    const { success } = await Share.open({
      url: toFileUri(path),
      type: file.mimeType,
      failOnCancel: false,
      ...options,
    });
    return success ? 'completed' : 'cancelled';
  } catch (error) {
    // The iOS document picker rejects on cancel despite `failOnCancel`.
    if ((error as { code?: string }).code === 'CANCELLED') {
      return 'cancelled';
    }
    throw error;
  }
}

async function findUnusedDownloadPath(fileName: string): Promise<string> {
  const preferredPath = `${RNFS.DownloadDirectoryPath}/${sanitizeFileName(fileName)}`;
  let path = preferredPath;
  for (let copyNumber = 2; await RNFS.exists(path); copyNumber++) {
    path = preferredPath.replace(/(\.\w+)?$/, ` (${copyNumber})$1`);
  }
  return path;
}

async function saveToDownloads(file: RemoteFile): Promise<FileActionResult> {
  if (Number(Platform.Version) < SCOPED_STORAGE_API_LEVEL) {
    const status = await request(PERMISSIONS.ANDROID.WRITE_EXTERNAL_STORAGE);
    if (status !== 'granted') {
      throw new UserFacingError(
        'Allow storage access for Lintel in your phone’s settings.',
      );
    }
  }
  const sourcePath = await downloadTemporaryFile(file.url, file.fileName);
  const path = await findUnusedDownloadPath(file.fileName);
  await moveTemporaryFile(sourcePath, path);
  await RNFS.scanFile(path);
  return 'completed';
}

export function shareFile(file: RemoteFile): Promise<FileActionResult> {
  return openSystemSheet(file, { saveToFiles: false });
}

export function saveFile(file: RemoteFile): Promise<FileActionResult> {
  return Platform.OS === 'ios'
    ? openSystemSheet(file, { saveToFiles: true })
    : saveToDownloads(file);
}
