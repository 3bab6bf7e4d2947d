import { formatCount, formatYesNo } from '../text/format.ts';
import { formatDate } from '../time/format.ts';
import { isAnswered, listAnswerMediaIds } from './answers.ts';
import { CONDITION_LABELS, type Answer, type Condition, type FormField } from './schemas.ts';

export function formatAnswer(field: FormField, answer: Answer | undefined): string {
  if (!isAnswered(answer)) return 'Not answered';

  switch (field.type) {
    case 'condition':
      return CONDITION_LABELS[answer as Condition];
    case 'yes_no':
      return formatYesNo(answer as boolean);
    case 'date':
      return formatDate(answer as string, 'utc');
    case 'photo':
    case 'annotation':
      return formatCount(listAnswerMediaIds(field, answer).length, 'photo');
    case 'location':
    case 'line_drawing':
      return 'Marked on the map';
    default:
      return String(answer);
  }
}
