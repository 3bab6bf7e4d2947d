import type { Entity } from '@airfield/domain/records/entities';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useAccount } from './accountContext.ts';
import { useAirport } from './airportContext.ts';
import { getVisibleChanges } from './optimisticRecords.ts';
import type { OptimisticChange } from './queuedMutation.ts';

export function useOptimisticChanges(entity: Entity): OptimisticChange[] {
  const airport = useAirport();
  return useStore(
    useAccount().mutationQueue.store,
    useShallow(({ mutations }) => getVisibleChanges(mutations, airport.id, entity)),
  );
}
