import type { ServerRule } from '../../jobs/rule.ts';

export const MEDIA_RULES: ServerRule[] = [];
