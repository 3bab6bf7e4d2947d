export interface KeyValueStorage {
  getItem: (key: string) => string | null;
  setItem: (key: string, value: string) => void;
  removeItem: (key: string) => void;
  getAllKeys: () => string[];
}

export function createPrefixedStorage(storage: KeyValueStorage, prefix: string): KeyValueStorage {
  return {
    getItem: (key) => storage.getItem(prefix + key),
    setItem: (key, value) => storage.setItem(prefix + key, value),
    removeItem: (key) => storage.removeItem(prefix + key),
    getAllKeys: () =>
      storage
        .getAllKeys()
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
  };
}

export function clearStorage(storage: KeyValueStorage): void {
  for (const key of storage.getAllKeys()) storage.removeItem(key);
}

/** Raise this when a stored value changes shape, and convert older values in `readStoredValue`. */
const FORMAT_VERSION = 1;

export function readStoredValue<Value>(storage: Pick<KeyValueStorage, 'getItem'>, key: string): Value | null {
  const text = storage.getItem(key);
  if (text === null) return null;

  const { formatVersion, value } = JSON.parse(text) as { formatVersion: number; value: Value };
  if (formatVersion !== FORMAT_VERSION) {
    // Treating the value as absent would let the next write destroy it.
    throw new Error(`stored value ${key} has formatVersion ${formatVersion}; expected ${FORMAT_VERSION}`);
  }
  return value;
}

export function writeStoredValue(
  storage: Pick<KeyValueStorage, 'setItem'>,
  key: string,
  value: unknown,
): void {
  storage.setItem(key, JSON.stringify({ formatVersion: FORMAT_VERSION, value }));
}
