import type { Part } from '@airfield/domain/warehouse/schemas';
import type { ReactElement } from 'react';

export const COUNTER_MODE_LABELS = { issue: 'Issue', receive: 'Receive', return: 'Return', count: 'Count' };
export type CounterMode = keyof typeof COUNTER_MODE_LABELS;

export type AdjustmentKind = 'count' | 'writeOff';

/** The route parameters, which preset the counter. */
export type CounterParameters = {
  mode?: CounterMode;
  adjustment?: AdjustmentKind;
  workOrderId?: string;
  partId?: string;
};

export interface CounterFormProps {
  part: Part;
  /** The rows that choose the work order and the part. */
  selectionRows: ReactElement[];
  /** The serials that the user has checked or scanned. */
  serials: string[];
  onSerialsChange: (serials: string[]) => void;
  onDone: () => void;
}
