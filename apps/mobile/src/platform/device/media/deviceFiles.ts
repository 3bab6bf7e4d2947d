import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import type { FileCache, FileStore } from '../../mediaServices.ts';

const CREATE_OPTIONS = { idempotent: true, intermediates: true };

function findFileUri(directory: Directory, relativePath: string): Promise<string | null> {
  const file = new File(directory, relativePath);
  return Promise.resolve(file.exists ? file.uri : null);
}

export function createFileStore(): FileStore {
  const directory = new Directory(Paths.document, 'uploads');
  directory.create(CREATE_OPTIONS);
  return {
    // The source is the picker's own copy in the cache directory.
    saveFile: (name, sourceUri) => new File(sourceUri).move(new File(directory, name)),
    findUri: (name) => findFileUri(directory, name),
    listNames: async () => directory.list().map((file) => file.name),
    async deleteFile(name) {
      const file = new File(directory, name);
      if (file.exists) file.delete();
    },
  };
}

export function createFileCache(): FileCache {
  const directory = new Directory(Paths.cache, 'downloads');
  return {
    async saveResponse(key, response) {
      const file = new File(directory, key);
      file.parentDirectory.create(CREATE_OPTIONS);
      // An interrupted download must not be found under `key`.
      const partialFile = new File(directory, randomUUID());
      partialFile.create();
      try {
        await response.body?.pipeTo(partialFile.writableStream());
      } catch (error) {
        if (partialFile.exists) partialFile.delete();
        throw error;
      }
      await partialFile.move(file, { overwrite: true });
      return file.uri;
    },
    findUri: (key) => findFileUri(directory, key),
    async clearFiles() {
      if (directory.exists) directory.delete();
      await Image.clearMemoryCache();
    },
  };
}
