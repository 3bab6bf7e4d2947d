import type { PmSchedule } from '@airfield/domain/maintenance/schemas';
import { SCOPE_LABELS } from '@airfield/domain/members/schemas';
import { formatCount, formatMoney, joinDetails } from '@airfield/domain/text/format';
import type { ReactElement } from 'react';
import { useAirport } from '../../sync/airportContext.ts';
import { Card } from '../../ui/Card.tsx';
import { DetailRow } from '../../ui/DetailRow.tsx';
import { Column } from '../../ui/layout.tsx';
import { Section } from '../../ui/Section.tsx';
import { Text } from '../../ui/Text.tsx';
import { useMemberNames } from '../members/queries.ts';
import { useParts } from '../warehouse/queries.ts';

export function PmScheduleFacts({ schedule }: { schedule: PmSchedule }): ReactElement {
  const { currency } = useAirport();
  const getMemberName = useMemberNames();
  const { data: catalog = [] } = useParts();
  const partLines = schedule.neededParts.map(
    ({ partId, quantityNeeded }) =>
      `${quantityNeeded} × ${catalog.find(({ id }) => id === partId)?.name ?? 'part'}`,
  );
  return (
    <Section title="Each work order">
      <Card>
        {schedule.instructions ? (
          <Column padding="lg">
            <Text selectable>{schedule.instructions}</Text>
          </Column>
        ) : null}
        <DetailRow label="Category" value={joinDetails(schedule.category, schedule.subCategory)} />
        <DetailRow label="Scope" value={SCOPE_LABELS[schedule.scope]} />
        <DetailRow label="Assignee" value={getMemberName(schedule.assigneeId) ?? 'Unassigned'} />
        <DetailRow
          label="Raised"
          value={schedule.leadDays === 0 ? 'When due' : `${formatCount(schedule.leadDays, 'day')} ahead`}
        />
        {partLines.length > 0 && <DetailRow label="Parts" value={partLines.join('\n')} />}
        {schedule.estimatedCostCents ? (
          <DetailRow label="Estimated cost" value={formatMoney(schedule.estimatedCostCents, currency)} />
        ) : null}
      </Card>
    </Section>
  );
}
