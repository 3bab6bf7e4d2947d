import type { AirportRule, ServerRule } from '../jobs/rule.ts';
import { deleteExpiredAccountRows } from './accounts/deleteExpiredAccountRows.ts';
import { DIRECTORY_RULES } from './directory/timeBasedRules.ts';
import { HAZARD_RULES } from './hazards/timeBasedRules.ts';
import { LIGHTING_RULES } from './lighting/timeBasedRules.ts';
import { MAINTENANCE_RULES } from './maintenance/timeBasedRules.ts';
import { MEDIA_RULES } from './media/timeBasedRules.ts';
import { READINESS_RULES } from './readiness/timeBasedRules.ts';
import { RECORDS_EXPORT_RULES } from './recordsExport/timeBasedRules.ts';
import { SCHEDULE_RULES } from './schedules/timeBasedRules.ts';
import { WAREHOUSE_RULES } from './warehouse/timeBasedRules.ts';

export const AIRPORT_RULES: AirportRule[] = [
  ...READINESS_RULES,
  ...LIGHTING_RULES,
  ...DIRECTORY_RULES,
  ...HAZARD_RULES,
  ...SCHEDULE_RULES,
  ...MAINTENANCE_RULES,
  ...WAREHOUSE_RULES,
];

export const SERVER_RULES: ServerRule[] = [...RECORDS_EXPORT_RULES, ...MEDIA_RULES, deleteExpiredAccountRows];
