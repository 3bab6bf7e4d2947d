import { mkdir, mkdtemp, readdir, rename, rm, stat } from 'node:fs/promises';
import path from 'node:path';

/** The absolute paths of one file and its JPEG thumbnail. */
export interface MediaPaths {
  filePath: string;
  thumbnailPath: string;
}

export interface MediaStore {
  directory: string;
  getPaths: (key: string) => MediaPaths;
  /** Gives `work` paths on the store's volume, and deletes whatever remains at them afterwards. */
  withTemporaryPaths: <Result>(work: (paths: MediaPaths) => Promise<Result>) => Promise<Result>;
  /** Atomically moves a temporary file to one of the paths of `getPaths`. */
  moveFile: (temporaryPath: string, destinationPath: string) => Promise<void>;
  deleteFiles: (key: string) => Promise<void>;
  /** Deletes the temporary files that a killed process left. */
  deleteStaleTemporaryFiles: () => Promise<void>;
}

const MAX_TEMPORARY_FILE_AGE_MS = 24 * 60 * 60_000;

function getPathsAt(filePath: string): MediaPaths {
  return { filePath, thumbnailPath: `${filePath}.thumbnail.jpg` };
}

/** Creates `directory` if it is absent. */
export async function openMediaStore(directory: string): Promise<MediaStore> {
  const temporaryDirectory = path.resolve(directory, 'temporary');
  await mkdir(temporaryDirectory, { recursive: true });
  const getPaths = (key: string): MediaPaths => getPathsAt(path.resolve(directory, key));

  return {
    directory,
    getPaths,
    async withTemporaryPaths(work) {
      const uploadDirectory = await mkdtemp(path.join(temporaryDirectory, 'upload-'));
      try {
        return await work(getPathsAt(path.join(uploadDirectory, 'file')));
      } finally {
        await rm(uploadDirectory, { recursive: true, force: true });
      }
    },
    async moveFile(temporaryPath, destinationPath) {
      await mkdir(path.dirname(destinationPath), { recursive: true });
      await rename(temporaryPath, destinationPath);
    },
    async deleteFiles(key) {
      const { filePath, thumbnailPath } = getPaths(key);
      await rm(filePath, { force: true });
      await rm(thumbnailPath, { force: true });
    },
    async deleteStaleTemporaryFiles() {
      for (const name of await readdir(temporaryDirectory)) {
        const uploadDirectory = path.join(temporaryDirectory, name);
        // An upload that finishes meanwhile deletes its own directory.
        const stats = await stat(uploadDirectory).catch(() => null);
        if (stats && Date.now() - stats.mtimeMs > MAX_TEMPORARY_FILE_AGE_MS)
          await rm(uploadDirectory, { recursive: true, force: true });
      }
    },
  };
}
