import type { FileCache, FileStore } from '@airfield/mobile/src/platform/mediaServices.ts';

const STORE_NAME = 'uploads';
const CACHE_NAME = 'downloads';

async function saveEntry(cacheName: string, name: string, blob: Blob): Promise<void> {
  const cache = await caches.open(cacheName);
  await cache.put(`/${name}`, new Response(blob));
}

async function findObjectUrl(cacheName: string, name: string): Promise<string | null> {
  const response = await caches.match(`/${name}`, { cacheName });
  return response ? URL.createObjectURL(await response.blob()) : null;
}

export const browserFileStore: FileStore = {
  saveFile: async (name, sourceUri) => saveEntry(STORE_NAME, name, await (await fetch(sourceUri)).blob()),
  findUri: (name) => findObjectUrl(STORE_NAME, name),
  async listNames() {
    const cache = await caches.open(STORE_NAME);
    return (await cache.keys()).map((request) => new URL(request.url).pathname.slice(1));
  },
  async deleteFile(name) {
    const cache = await caches.open(STORE_NAME);
    await cache.delete(`/${name}`);
  },
};

export const browserFileCache: FileCache = {
  async saveResponse(key, response) {
    const blob = await response.blob();
    await saveEntry(CACHE_NAME, key, blob);
    return URL.createObjectURL(blob);
  },
  findUri: (key) => findObjectUrl(CACHE_NAME, key),
  async clearFiles() {
    await caches.delete(CACHE_NAME);
  },
};
