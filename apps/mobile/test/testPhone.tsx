import { randomUUID } from 'node:crypto';
import type { ApiClient } from '@airfield/testing/apiClient';
import type { ReactElement } from 'react';
import { TextInput } from 'react-native';
import { createFakeSpeciesIdentifier } from '../../../dev/fakeSpeciesIdentifier.ts';
import { getAccountKey, type Session } from '../src/api/sessionManager.ts';
import type { DateTimePickerProps } from '../src/platform/coreServices.ts';
import type { Services } from '../src/platform/services.ts';
import { writeStoredValue, type KeyValueStorage } from '../src/platform/storage.ts';
import { createTestMap, type TestMap } from './testMap.tsx';
import { createTestMedia, type TestMedia } from './testMedia.tsx';
import { createTestNetwork, type TestNetwork } from './testNetwork.ts';

/** One phone's services. Its storage outlives the app, as on a device. */
export interface TestPhone {
  services: Services;
  network: TestNetwork;
  map: TestMap;
  media: TestMedia;
}

function createMemoryStorage(): KeyValueStorage {
  const values = new Map<string, string>();
  return {
    getItem: (key) => values.get(key) ?? null,
    setItem: (key, value) => values.set(key, value),
    removeItem: (key) => values.delete(key),
    getAllKeys: () => [...values.keys()],
  };
}

/** A test picks a value with `fillField('Picker', value)`. */
function TestDateTimePicker({ onConfirm }: DateTimePickerProps): ReactElement {
  return <TextInput aria-label="Picker" onChangeText={onConfirm} />;
}

export function createTestPhone(): TestPhone {
  const network = createTestNetwork();
  const map = createTestMap(network);
  const media = createTestMedia(network);
  const services: Services = {
    ...network.services,
    ...map.services,
    ...media.services,
    defaultServerUrl: String(process.env.SERVER_URL),
    createId: randomUUID,
    cacheStorage: createMemoryStorage(),
    durableStorage: createMemoryStorage(),
    secureStorage: createMemoryStorage(),
    playSuccessHaptic: () => undefined,
    createSpeciesIdentifier: createFakeSpeciesIdentifier,
    DateTimePicker: TestDateTimePicker,
  };
  return { services, network, map, media };
}

/** Leaves the phone as a sign-in and a choice of airport would. */
export function storeSession(
  { services }: TestPhone,
  { serverUrl, airportId, tokens }: ApiClient,
  overrides: Partial<Session> = {},
): Session {
  const session = { ...tokens, serverUrl, receivedAtMs: Date.now(), ...overrides };
  writeStoredValue(services.durableStorage, 'serverUrl', serverUrl);
  writeStoredValue(services.secureStorage, 'session', session);
  services.cacheStorage.setItem(`${getAccountKey(session)}|activeAirportId`, airportId);
  return session;
}
