import { createServerSpeciesIdentifier } from '@airfield/mobile/src/api/serverSpeciesIdentifier.ts';
import type { Services } from '@airfield/mobile/src/platform/services.ts';
import { createPrefixedStorage, type KeyValueStorage } from '@airfield/mobile/src/platform/storage.ts';
import { createFakeSpeciesIdentifier } from '../../fakeSpeciesIdentifier.ts';
import { BrowserDateTimePicker } from './BrowserDateTimePicker.tsx';
import { createMapServices } from './createMapServices.ts';
import { createMediaServices } from './createMediaServices.ts';

const browserStorage: KeyValueStorage = {
  getItem: (key) => localStorage.getItem(key),
  setItem: (key, value) => localStorage.setItem(key, value),
  removeItem: (key) => localStorage.removeItem(key),
  getAllKeys: () => Object.keys(localStorage),
};

export function createBrowserServices(): Services {
  return {
    defaultServerUrl: (process.env.EXPO_PUBLIC_SERVER_URL as string | undefined) ?? '',
    fetch: (url, init) => fetch(url, init),
    createWebSocket: (url) => new WebSocket(url),
    createId: () => crypto.randomUUID(),
    cacheStorage: createPrefixedStorage(browserStorage, 'cache:'),
    durableStorage: createPrefixedStorage(browserStorage, 'durable:'),
    secureStorage: createPrefixedStorage(browserStorage, 'secure:'),
    subscribeToNetwork(listener) {
      const abortController = new AbortController();
      window.addEventListener('online', () => listener(true), { signal: abortController.signal });
      window.addEventListener('offline', () => listener(false), { signal: abortController.signal });
      return () => abortController.abort();
    },
    playSuccessHaptic: () => undefined,
    DateTimePicker: BrowserDateTimePicker,
    createSpeciesIdentifier:
      process.env.EXPO_PUBLIC_HAS_SPECIES_MODELS === 'true'
        ? createServerSpeciesIdentifier
        : createFakeSpeciesIdentifier,
    ...createMapServices(),
    ...createMediaServices(),
  };
}
