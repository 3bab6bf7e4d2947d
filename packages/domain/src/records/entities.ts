import { z } from 'zod';
import type { Permission } from '../members/permissions.ts';

interface EntityDefinition {
  /** The collection's path segment, in the API and in the app's routes. */
  path: string;
  label: string;
  /** Grants every record of the entity in the member's scopes. With null, only a record's owner reads it. */
  readPermission: Permission | null;
}

export const ENTITIES = {
  alert: { path: 'alerts', label: 'alert', readPermission: null },
  asset: { path: 'assets', label: 'asset', readPermission: 'airport:read' },
  category: { path: 'categories', label: 'category', readPermission: 'airport:read' },
  discrepancy: { path: 'discrepancies', label: 'discrepancy', readPermission: 'inspection:run' },
  inspection: { path: 'inspections', label: 'inspection', readPermission: 'inspection:run' },
  member: { path: 'members', label: 'member', readPermission: 'airport:read' },
  task: { path: 'tasks', label: 'task', readPermission: 'task:write' },
  template: { path: 'templates', label: 'template', readPermission: 'template:read' },
  work_order: { path: 'work-orders', label: 'work order', readPermission: 'work_order:write' },
} as const satisfies Record<string, EntityDefinition>;

export type Entity = keyof typeof ENTITIES;
export const entitySchema = z.enum(Object.keys(ENTITIES) as Entity[]);
