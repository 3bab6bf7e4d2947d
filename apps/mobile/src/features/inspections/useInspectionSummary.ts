import { getCompletionRatio } from '@airfield/domain/forms/answers';
import { isOverdue, isRunning } from '@airfield/domain/inspections/rules';
import { INSPECTION_STATUS_LABELS, type Inspection } from '@airfield/domain/inspections/schemas';
import { capitalizeText, joinDetails } from '@airfield/domain/text/format';
import { formatDayAndTime } from '@airfield/domain/time/format';
import { useAirportClock, useMembership } from '../../sync/airportContext.ts';
import { preventWrapping } from '../../ui/preventWrapping.ts';
import type { Tone } from '../../ui/theme.ts';
import { useAssigneeNames } from '../schedules/queries.ts';
import { INSPECTION_STATUS_TONES } from './InspectionStatusBadge.tsx';

interface InspectionSummary {
  /** "In progress · Dana Ortiz · due 07:00" */
  caption: string;
  tone: Tone;
  /** The share of answered questions, or null unless it is being answered. */
  completionRatio: number | null;
  /** The form for the member's own running inspection, or else the detail screen. */
  route: string;
}

export function useInspectionSummary(inspection: Inspection): InspectionSummary {
  const { id, status, inspectorId, occurrenceDate, dueAt, submittedAt } = inspection;
  const clock = useAirportClock();
  const { userId } = useMembership();
  const names = useAssigneeNames(inspectorId ? [inspectorId] : inspection.assigneeIds);
  const dueText = preventWrapping(`${occurrenceDate ? 'due' : 'started'} ${formatDayAndTime(dueAt, clock)}`);

  function formatCaption(): string {
    if (submittedAt) return joinDetails(names, formatDayAndTime(submittedAt, clock));
    return inspectorId
      ? joinDetails(INSPECTION_STATUS_LABELS[status], names, dueText)
      : joinDetails(capitalizeText(dueText), names);
  }

  return {
    caption: formatCaption(),
    tone: isOverdue(inspection, clock.now) ? 'danger' : INSPECTION_STATUS_TONES[status],
    completionRatio: isRunning(inspection) ? getCompletionRatio(inspection.fields, inspection.answers) : null,
    route: isRunning(inspection) && inspectorId === userId ? `/inspections/${id}/edit` : `/inspections/${id}`,
  };
}
