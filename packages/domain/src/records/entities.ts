import type { Permission } from '../members/permissions.ts';
import { createEnumSchema } from './schemas.ts';

interface EntityDefinition {
  /** The collection's path segment, in the API and in the app's routes. */
  path: string;
  label: string;
  /** Grants every record of the entity in the member's scopes. With null, only a record's owner reads it. */
  readPermission: Permission | null;
}

export const ENTITIES = {
  airport: { path: 'settings', label: 'airport', readPermission: 'airport:read' },
  alert: { path: 'alerts', label: 'alert', readPermission: null },
  asset: { path: 'assets', label: 'asset', readPermission: 'airport:read' },
  bin: { path: 'bins', label: 'bin', readPermission: 'warehouse:write' },
  category: { path: 'categories', label: 'category', readPermission: 'airport:read' },
  contact: { path: 'contacts', label: 'contact', readPermission: 'directory:write' },
  custom_field_set: {
    path: 'custom-field-sets',
    label: 'set of custom fields',
    readPermission: 'airport:read',
  },
  discrepancy: { path: 'discrepancies', label: 'discrepancy', readPermission: 'inspection:run' },
  fod_report: { path: 'fod-reports', label: 'FOD report', readPermission: 'safety:write' },
  handover_note: { path: 'handover-notes', label: 'handover note', readPermission: 'safety:report' },
  hazard: { path: 'hazards', label: 'hazard', readPermission: 'safety:write' },
  inspection: { path: 'inspections', label: 'inspection', readPermission: 'inspection:run' },
  lease: { path: 'leases', label: 'lease', readPermission: 'directory:write' },
  lighting_system: { path: 'lighting-systems', label: 'lighting system', readPermission: 'airport:read' },
  member: { path: 'members', label: 'member', readPermission: 'airport:read' },
  meter: { path: 'meters', label: 'meter', readPermission: 'meter:record' },
  notam: { path: 'notams', label: 'NOTAM', readPermission: 'airport:read' },
  part: { path: 'parts', label: 'part', readPermission: 'warehouse:write' },
  pm_occurrence: { path: 'pm-occurrences', label: 'maintenance item', readPermission: 'pm:read' },
  pm_schedule: { path: 'pm-schedules', label: 'maintenance schedule', readPermission: 'pm:read' },
  property: { path: 'properties', label: 'property', readPermission: 'directory:write' },
  readiness_item: { path: 'readiness-items', label: 'readiness item', readPermission: 'records:manage' },
  records_export: { path: 'records-exports', label: 'records export', readPermission: null },
  review_policy: { path: 'review-policies', label: 'set of review steps', readPermission: 'airport:read' },
  runway_debris: { path: 'runway-debris', label: 'runway debris', readPermission: 'airport:read' },
  schedule: { path: 'schedules', label: 'schedule', readPermission: 'inspection:run' },
  species: { path: 'species', label: 'species', readPermission: 'safety:report' },
  task: { path: 'tasks', label: 'task', readPermission: 'task:write' },
  template: { path: 'templates', label: 'template', readPermission: 'template:read' },
  terminal_map: { path: 'terminal-maps', label: 'terminal map', readPermission: 'airport:read' },
  wildlife_event: { path: 'wildlife-events', label: 'wildlife report', readPermission: 'safety:write' },
  work_order: { path: 'work-orders', label: 'work order', readPermission: 'work_order:write' },
} as const satisfies Record<string, EntityDefinition>;

export type Entity = keyof typeof ENTITIES;
export const entitySchema = createEnumSchema(ENTITIES);
