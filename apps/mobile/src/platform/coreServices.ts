import type { ComponentType } from 'react';
import type { KeyValueStorage } from './storage.ts';

export interface DateTimePickerProps {
  title: string;
  mode: 'date' | 'time';
  /** A wall-clock value without a time zone: `YYYY-MM-DD` or `HH:mm`. */
  value: string;
  onConfirm: (value: string) => void;
  onCancel: () => void;
}

export interface CoreServices {
  defaultServerUrl: string;
  fetch: (url: string, init?: RequestInit) => Promise<Response>;
  createWebSocket: (url: string) => WebSocket;
  createId: () => string;
  /** For copies of server data, which may be lost. */
  cacheStorage: KeyValueStorage;
  /** For what exists only on this phone: queues, drafts and preferences. */
  durableStorage: KeyValueStorage;
  secureStorage: Pick<KeyValueStorage, 'getItem' | 'setItem'>;
  /** Calls `listener` when the network connects or disconnects. Returns the unsubscribe function. */
  subscribeToNetwork: (listener: (isConnected: boolean) => void) => () => void;
  playSuccessHaptic: () => void;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
