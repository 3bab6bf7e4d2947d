import type { ServerRule } from '../../jobs/rule.ts';

export const RECORDS_EXPORT_RULES: ServerRule[] = [];
