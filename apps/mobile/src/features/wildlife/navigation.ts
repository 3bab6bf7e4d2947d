import type { Shape } from '@airfield/domain/geometry/sketch';
import type { WildlifeEventType } from '@airfield/domain/wildlife/schemas';
import { router } from 'expo-router';

export function openNewEvent(
  type: WildlifeEventType,
  { species, shape }: { species?: string; shape?: Shape } = {},
): void {
  router.push({
    pathname: '/wildlife-events/new',
    params: { type, species, geometry: shape && JSON.stringify(shape) },
  });
}

export function openSpeciesHistory(name: string): void {
  router.push({ pathname: '/species/history', params: { name } });
}

export function openNewHandoverNote(): void {
  router.push('/handover-notes/new');
}
