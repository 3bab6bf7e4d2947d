import { randomUUID } from 'expo-crypto';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { addNetworkStateListener } from 'expo-network';
import * as SecureStore from 'expo-secure-store';
import SqliteStorage from 'expo-sqlite/kv-store';
import { createMMKV } from 'react-native-mmkv';
import { createServerSpeciesIdentifier } from '../../api/serverSpeciesIdentifier.ts';
import type { Services } from '../services.ts';
import { createMapServices } from './createMapServices.ts';
import { createMediaServices } from './createMediaServices.ts';
import { DeviceDateTimePicker } from './DeviceDateTimePicker.tsx';

// A token refresh can finish after the phone locks, when the default accessibility refuses writes.
const SECURE_STORE_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function createDeviceServices(): Services {
  const mmkv = createMMKV({ id: 'cache' });
  return {
    defaultServerUrl: (process.env.EXPO_PUBLIC_SERVER_URL as string | undefined) ?? '',
    fetch: (url, init) => fetch(url, init),
    createWebSocket: (url) => new WebSocket(url),
    createId: randomUUID,
    cacheStorage: {
      getItem: (key) => mmkv.getString(key) ?? null,
      setItem: (key, value) => mmkv.set(key, value),
      removeItem: (key) => mmkv.remove(key),
      getAllKeys: () => mmkv.getAllKeys(),
    },
    durableStorage: {
      getItem: (key) => SqliteStorage.getItemSync(key),
      setItem: (key, value) => SqliteStorage.setItemSync(key, value),
      removeItem: (key) => SqliteStorage.removeItemSync(key),
      getAllKeys: () => SqliteStorage.getAllKeysSync(),
    },
    secureStorage: {
      getItem: (key) => SecureStore.getItem(key, SECURE_STORE_OPTIONS),
      setItem: (key, value) => SecureStore.setItem(key, value, SECURE_STORE_OPTIONS),
    },
    subscribeToNetwork(listener) {
      const subscription = addNetworkStateListener(({ isConnected }) => listener(isConnected !== false));
      return () => subscription.remove();
    },
    playSuccessHaptic: () => void notificationAsync(NotificationFeedbackType.Success),
    DateTimePicker: DeviceDateTimePicker,
    createSpeciesIdentifier: createServerSpeciesIdentifier,
    ...createMapServices(),
    ...createMediaServices(),
  };
}
