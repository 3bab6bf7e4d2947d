import type { AirportRule, ServerRule } from '../jobs/rule.ts';
import { deleteExpiredAccountRows } from './accounts/deleteExpiredAccountRows.ts';

export const AIRPORT_RULES: AirportRule[] = [];

export const SERVER_RULES: ServerRule[] = [deleteExpiredAccountRows];
