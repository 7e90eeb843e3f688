import { randomUUID } from 'node:crypto';
import { glob, link, mkdir, open, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

export interface MediaStorage {
  /** Stores the whole file durably or not at all. A file that is already stored under `key` is kept. */
  storeFile(key: string, content: Uint8Array): Promise<void>;
  readFile(key: string): Promise<Buffer | null>;
  deleteFile(key: string): Promise<void>;
}

/** A rejection handler that turns one expected file system error into null. */
function ignoreErrorCode(code: string) {
  return (error: NodeJS.ErrnoException): null => {
    if (error.code !== code) throw error;
    return null;
  };
}

export function createDiskMediaStorage(mediaDirectory: string): MediaStorage {
  const rootDirectory = path.resolve(mediaDirectory);

  function getFilePath(key: string): string {
    const filePath = path.join(rootDirectory, key);
    if (!filePath.startsWith(rootDirectory + path.sep)) throw new RangeError(`key ${key} leaves MEDIA_DIRECTORY`);
    return filePath;
  }

  /** A new directory survives a power failure only once its parent is synced too. */
  async function syncDirectories(directoryPath: string): Promise<void> {
    await using directory = await open(directoryPath);
    await directory.sync();
    if (directoryPath !== rootDirectory) await syncDirectories(path.dirname(directoryPath));
  }

  return {
    async storeFile(key, content) {
      const filePath = getFilePath(key);
      const temporaryPath = `${filePath}.${randomUUID()}.tmp`;
      await mkdir(path.dirname(filePath), { recursive: true });
      try {
        await writeFile(temporaryPath, content, { flush: true });
        // Unlike rename, link never replaces its target.
        await link(temporaryPath, filePath).catch(ignoreErrorCode('EEXIST'));
      } finally {
        await rm(temporaryPath, { force: true });
      }
      await syncDirectories(path.dirname(filePath));
    },
    readFile: (key) => readFile(getFilePath(key)).catch(ignoreErrorCode('ENOENT')),
    async deleteFile(key) {
      const { dir: cwd, base } = path.parse(getFilePath(key));
      // A crash during storeFile can leave a temporary copy.
      for await (const fileName of glob([base, `${base}.*.tmp`], { cwd })) {
        await rm(path.join(cwd, fileName), { force: true });
      }
    },
  };
}
