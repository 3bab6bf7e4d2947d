import type { AlertEvent } from '@airfield/domain/realtime/events';
import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../platform/services.ts';
import { useAccount } from './accountContext.ts';
import { useAirport } from './airportContext.ts';
import { startLiveUpdates } from './liveUpdates.ts';

/** Keeps the active airport live while the app is in the foreground. */
export function useLiveUpdates(onAlert: (alert: AlertEvent) => void): void {
  const services = useServices();
  const account = useAccount();
  const airport = useAirport();
  const handleAlert = useEffectEvent(onAlert);

  useEffect(() => {
    let stopUpdates: (() => void) | null = null;

    function disconnect(): void {
      stopUpdates?.();
      stopUpdates = null;
    }

    function reconnect(): void {
      disconnect();
      stopUpdates = startLiveUpdates(services, account, airport.id, (alert) => handleAlert(alert));
      account.sendQueues();
    }

    reconnect();
    const unsubscribeFromNetwork = services.subscribeToNetwork((isConnected) => {
      const isOffline = account.api.connectionStore.getState().offlineSince !== null;
      if (isConnected && isOffline && stopUpdates) reconnect();
    });
    const appStateSubscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') disconnect();
      if (state === 'active' && !stopUpdates) reconnect();
    });
    return () => {
      unsubscribeFromNetwork();
      appStateSubscription.remove();
      disconnect();
    };
  }, [services, account, airport.id]);
}
