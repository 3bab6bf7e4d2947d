import type { ReactElement } from 'react';

/** From most to least pressing. */
export const ATTENTION_LEVELS = ['runway_hazard', 'critical', 'action', 'routine'] as const;

export const ATTENTION_SECTION_TITLES: Record<AttentionItem['level'], string> = {
  runway_hazard: 'Runway safety',
  critical: 'Urgent',
  action: 'To act on',
  routine: 'To follow up',
};

export interface AttentionItem {
  id: string;
  level: (typeof ATTENTION_LEVELS)[number];
  row: ReactElement;
}
