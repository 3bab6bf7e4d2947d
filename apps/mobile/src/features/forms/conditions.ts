import type { Answer, Condition, FormField } from '@airfield/domain/forms/schemas';
import type { Tone } from '../../ui/theme.ts';

export const CONDITION_TONES: Record<Condition, Tone> = {
  satisfactory: 'success',
  unsatisfactory: 'danger',
  not_applicable: 'neutral',
};

export function isUnsatisfactory(field: FormField, answer: Answer | null | undefined): boolean {
  return field.type === 'condition' && answer === 'unsatisfactory';
}
