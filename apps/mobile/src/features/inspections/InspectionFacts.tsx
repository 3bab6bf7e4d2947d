import type { Inspection } from '@airfield/domain/inspections/schemas';
import { INSPECTION_TYPE_LABELS } from '@airfield/domain/templates/schemas';
import { formatDateTime } from '@airfield/domain/time/format';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useAirport } from '../../sync/airportContext.ts';
import { Card } from '../../ui/Card.tsx';
import { DetailRow } from '../../ui/DetailRow.tsx';
import { AssetRow } from '../assets/AssetRow.tsx';
import { useAssetLookup } from '../assets/catalog.ts';
import { useAssigneeNames } from '../schedules/queries.ts';

export function InspectionFacts({ inspection }: { inspection: Inspection }): ReactElement {
  const { timezone } = useAirport();
  const asset = useAssetLookup()(inspection.assetId);
  const assigneeNames = useAssigneeNames(inspection.assigneeIds);
  const submittedText = inspection.submittedAt && formatDateTime(inspection.submittedAt, timezone);
  const receivedText = inspection.receivedAt && formatDateTime(inspection.receivedAt, timezone);
  return (
    <Card>
      {asset && <AssetRow asset={asset} onPress={() => router.push(`/assets/${asset.id}`)} />}
      <DetailRow label="Type" value={INSPECTION_TYPE_LABELS[inspection.inspectionType]} />
      <DetailRow
        label="Due"
        value={inspection.occurrenceDate ? formatDateTime(inspection.dueAt, timezone) : 'Unscheduled'}
      />
      {inspection.inspectorId === null && <DetailRow label="Assignees" value={assigneeNames} />}
      {submittedText ? <DetailRow label="Performed" value={submittedText} /> : null}
      {receivedText && receivedText !== submittedText ? (
        <DetailRow label="Received" value={receivedText} />
      ) : null}
    </Card>
  );
}
