import type { WildlifeEventFields, WildlifeEventType } from '@airfield/domain/wildlife/schemas';
import { router } from 'expo-router';

export function openNewEvent(
  type: WildlifeEventType,
  { species, geometry }: Partial<Pick<WildlifeEventFields, 'species' | 'geometry'>> = {},
): void {
  router.push({
    pathname: '/wildlife-events/new',
    params: {
      type,
      species: species ?? undefined,
      geometry: geometry ? JSON.stringify(geometry) : undefined,
    },
  });
}

export function openSpeciesHistory(name: string): void {
  router.push({ pathname: '/species/history', params: { name } });
}

export function openNewHandoverNote(): void {
  router.push('/handover-notes/new');
}
