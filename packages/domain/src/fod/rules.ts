import type { LayerKind } from '../assets/layers.ts';
import { FOD_RETENTION_MONTHS, getRetentionEndDate } from '../records/retention.ts';
import type { FodFields, FodSurface } from './schemas.ts';

export function isOnRunway({ surface, removed }: Pick<FodFields, 'surface' | 'removed'>): boolean {
  return surface === 'runway' && !removed;
}

export function toFodSurface(layerKind: LayerKind | undefined): FodSurface {
  return layerKind === 'runway' || layerKind === 'taxiway' || layerKind === 'apron' ? layerKind : 'other';
}

/** Removed debris has a removal time, by default `now`; other debris has none. */
export function getRemovedAt({ removed, removedAt }: Partial<FodFields>, now: string): string | null {
  return removed ? (removedAt ?? now) : null;
}

export function getFodRetentionEndDate({ foundAt }: Pick<FodFields, 'foundAt'>, timezone: string): string {
  return getRetentionEndDate(foundAt, FOD_RETENTION_MONTHS, timezone);
}
