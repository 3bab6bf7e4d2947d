import { getOutcome } from '@airfield/domain/maintenance/rules';
import type { PmOccurrence, PmOccurrenceQuery } from '@airfield/domain/maintenance/schemas';
import { formatMoney, joinDetails } from '@airfield/domain/text/format';
import { formatDate } from '@airfield/domain/time/format';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { formatQueryString } from '../../api/sendRequest.ts';
import { useAirport } from '../../sync/airportContext.ts';
import { useAirportDate } from '../../sync/useAirportDate.ts';
import { IconTile } from '../../ui/IconTile.tsx';
import { Row } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Text } from '../../ui/Text.tsx';
import { OUTCOME_APPEARANCES, OutcomeBadge } from './OutcomeBadge.tsx';

export function openOccurrences(title: string, query: Partial<PmOccurrenceQuery>): void {
  router.push(`/pm-occurrences${formatQueryString({ ...query, title })}`);
}

function getOccurrencePath({ workOrderId, scheduleId }: PmOccurrence, isInSchedule: boolean): string | null {
  if (workOrderId) return `/work-orders/${workOrderId}`;
  return scheduleId && !isInSchedule ? `/pm-schedules/${scheduleId}` : null;
}

export const OccurrenceRow = memo(function OccurrenceRow({
  occurrence,
  isInSchedule = false,
}: {
  occurrence: PmOccurrence;
  isInSchedule?: boolean;
}): ReactElement {
  const { currency, timezone } = useAirport();
  const today = useAirportDate();
  const { estimatedCostCents } = occurrence;
  const dueText = `Due ${formatDate(occurrence.dueDate, timezone)}`;
  const path = getOccurrencePath(occurrence, isInSchedule);
  return (
    <ListRow
      title={isInSchedule ? dueText : occurrence.title}
      subtitle={joinDetails(!isInSchedule && dueText, occurrence.skipReason)}
      leading={<IconTile {...OUTCOME_APPEARANCES[getOutcome(occurrence, today)]} />}
      onPress={path ? () => router.push(path) : undefined}
    >
      <Row wrap>
        <OutcomeBadge occurrence={occurrence} />
        {estimatedCostCents ? (
          <Text variant="caption">{formatMoney(estimatedCostCents, currency)}</Text>
        ) : null}
      </Row>
    </ListRow>
  );
});
