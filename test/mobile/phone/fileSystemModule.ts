import path from 'node:path';

/** Content by path. A downloaded file contains its URL, and a directory contains null. */
export const fileEntries = new Map<string, string | null>();

export const fileSystemModule = {
  RNFSCachesDirectoryPath: '/cache',
  RNFSDownloadDirectoryPath: '/Download',
  downloadFile: jest.fn(async ({ fromUrl, toFile }) => {
    fileEntries.set(toFile, fromUrl);
    return { statusCode: 200 };
  }),
  scanFile: jest.fn(async () => {}),
  exists: async (entryPath: string) => fileEntries.has(entryPath),
  readDir: async (directory: string) =>
    [...fileEntries.keys()]
      .filter(entryPath => path.dirname(entryPath) === directory)
      .map(entryPath => ({ path: entryPath, name: path.basename(entryPath) })),
  async mkdir(directory: string) {
    for (
      let parent = directory;
      parent !== '/';
      parent = path.dirname(parent)
    ) {
      fileEntries.set(parent, null);
    }
  },
  async moveFile(sourcePath: string, targetPath: string) {
    if (!fileEntries.has(sourcePath)) {
      throw new Error(`ENOENT: ${sourcePath}`);
    }
    fileEntries.set(targetPath, fileEntries.get(sourcePath)!);
    fileEntries.delete(sourcePath);
  },
  async unlink(targetPath: string) {
    for (const entryPath of fileEntries.keys()) {
      if (`${entryPath}/`.startsWith(`${targetPath}/`)) {
        fileEntries.delete(entryPath);
      }
    }
  },
};
