import { describeTriggers, isScheduleOverdue } from '@airfield/domain/maintenance/rules';
import { INTERVAL_BASIS_LABELS, type PmSchedule } from '@airfield/domain/maintenance/schemas';
import { formatNumber } from '@airfield/domain/text/format';
import { formatDate } from '@airfield/domain/time/format';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useAirportDate } from '../../sync/useAirportDate.ts';
import { useRecord } from '../../sync/useRecord.ts';
import { Card } from '../../ui/Card.tsx';
import { Column } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { ProgressBar } from '../../ui/ProgressBar.tsx';
import { Text } from '../../ui/Text.tsx';
import { WorkOrderLinkRow } from '../workOrders/WorkOrderLinkRow.tsx';
import { meterCollection } from './queries.ts';

export function NextServiceCard({ schedule }: { schedule: PmSchedule }): ReactElement {
  const { nextDue, intervalDays, intervalBasis, meterThreshold, meterBaseline, dueOccurrence } = schedule;
  const { data: meter } = useRecord(meterCollection, schedule.meterId);
  const usage = meter && meterBaseline !== null ? meter.totalUsage - meterBaseline : 0;
  const isOverdue = isScheduleOverdue(schedule, useAirportDate());
  const dueDate = dueOccurrence?.dueDate ?? nextDue;
  const undatedText = schedule.meterId ? 'By usage' : 'No date set';
  const basisText = intervalDays
    ? `, counted from ${INTERVAL_BASIS_LABELS[intervalBasis].toLowerCase()}`
    : '';

  return (
    <Card>
      <Column gap="xxs" padding="lg">
        <Text variant="caption">{isOverdue ? 'Was due' : 'Next due'}</Text>
        <Text variant="title" color={isOverdue ? 'danger' : 'text'}>
          {dueDate ? formatDate(dueDate, 'utc') : undatedText}
        </Text>
        <Text color="textSecondary">{describeTriggers(schedule, meter?.unit) + basisText}</Text>
      </Column>
      {meter && meterThreshold !== null && (
        <ListRow
          title={`${formatNumber(usage)} of ${formatNumber(meterThreshold)} ${meter.unit}`}
          subtitle="Used since the last service"
          onPress={() => router.push(`/meters/${meter.id}`)}
        >
          <ProgressBar
            label="Usage"
            ratio={Math.min(1, usage / meterThreshold)}
            tone={usage >= meterThreshold ? 'danger' : 'primary'}
          />
        </ListRow>
      )}
      {dueOccurrence?.workOrderId ? <WorkOrderLinkRow workOrderId={dueOccurrence.workOrderId} /> : null}
    </Card>
  );
}
