import type { ReactElement } from 'react';

/** From most to least pressing. */
export const ATTENTION_LEVELS = ['runway_hazard', 'critical', 'action', 'routine'] as const;

export interface AttentionItem {
  id: string;
  level: (typeof ATTENTION_LEVELS)[number];
  row: ReactElement;
}
