import { useState } from 'react';
import { readStoredValue, writeStoredValue } from '../platform/storage.ts';
import { useAccount } from './accountContext.ts';
import { tryToStore } from './tryToStore.ts';

/** State that this phone remembers for the user. */
export function usePreference<Value>(name: string, defaultValue: Value): [Value, (value: Value) => void] {
  const { durableStorage } = useAccount();
  const storageKey = `preference|${name}`;
  const [value, setValue] = useState(
    () => readStoredValue<Value>(durableStorage, storageKey) ?? defaultValue,
  );

  function saveValue(newValue: Value): void {
    tryToStore(() => writeStoredValue(durableStorage, storageKey, newValue));
    setValue(newValue);
  }

  return [value, saveValue];
}
