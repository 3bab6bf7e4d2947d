import { compareByDueAt, PENDING_STATUSES } from '@airfield/domain/inspections/rules';
import type { Inspection, InspectionStatus } from '@airfield/domain/inspections/schemas';
import type { ReactElement } from 'react';
import { useActiveRecords } from '../../sync/useActiveRecords.ts';
import { useRecordHistory } from '../../sync/useRecordHistory.ts';
import { Card } from '../../ui/Card.tsx';
import { Section } from '../../ui/Section.tsx';
import { InspectionRow } from '../inspections/InspectionRow.tsx';
import { inspectionCollection } from '../inspections/queries.ts';

const UPCOMING_ROW_COUNT = 3;
const RECENT_ROW_COUNT = 7;
const PAST_STATUSES: InspectionStatus[] = ['submitted', 'reviewed', 'missed'];

function InspectionSection({
  title,
  inspections,
}: {
  title: string;
  inspections: Inspection[];
}): ReactElement | null {
  if (inspections.length === 0) return null;
  return (
    <Section title={title}>
      <Card>
        {inspections.map((inspection) => (
          <InspectionRow key={inspection.id} inspection={inspection} />
        ))}
      </Card>
    </Section>
  );
}

/** A schedule's next inspections, then its latest submitted and missed ones. */
export function ScheduleInspections({ scheduleId }: { scheduleId: string }): ReactElement {
  const { data: activeInspections = [] } = useActiveRecords(inspectionCollection);
  const { data: recentInspections = [] } = useRecordHistory(inspectionCollection, {
    query: { scheduleId, status: PAST_STATUSES, limit: RECENT_ROW_COUNT },
    matches: (inspection) =>
      inspection.scheduleId === scheduleId && PAST_STATUSES.includes(inspection.status),
  });
  const upcomingInspections = activeInspections
    .filter(
      (inspection) => inspection.scheduleId === scheduleId && PENDING_STATUSES.includes(inspection.status),
    )
    .sort(compareByDueAt)
    .slice(0, UPCOMING_ROW_COUNT);

  return (
    <>
      <InspectionSection title="Coming up" inspections={upcomingInspections} />
      <InspectionSection title="Recent" inspections={recentInspections} />
    </>
  );
}
