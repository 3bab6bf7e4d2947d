import type { Entity } from '../records/entities.ts';

export interface ChangeEvent {
  type: 'change';
  entity: Entity;
  /** Null when a bulk write changed many records of the entity. */
  id: string | null;
}

export interface AlertEvent {
  type: 'alert';
  alertId: string;
  isUrgent: boolean;
  title: string;
  body: string;
  data: { entity: Entity; id: string };
}

export type ServerEvent = { type: 'ready' } | { type: 'heartbeat' } | ChangeEvent | AlertEvent;

export const HEARTBEAT_INTERVAL_MS = 20_000;

export const CLOSE_CODES = {
  unauthenticated: 4401,
  noAccess: 4403,
  membershipChanged: 4409,
  unavailable: 1013,
} as const;
