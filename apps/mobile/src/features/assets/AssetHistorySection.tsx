import { MAX_HISTORY_RECORD_COUNT, type AssetHistory } from '@airfield/domain/assets/history';
import type { Discrepancy } from '@airfield/domain/discrepancies/schemas';
import type { Entity } from '@airfield/domain/records/entities';
import type { Page } from '@airfield/domain/records/pagination';
import { joinDetails } from '@airfield/domain/text/format';
import { formatDayAndTime } from '@airfield/domain/time/format';
import { formatWorkOrderNumber } from '@airfield/domain/workOrders/rules';
import { orderBy } from 'es-toolkit/array';
import { router } from 'expo-router';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';
import { useAirportClock, usePermission } from '../../sync/airportContext.ts';
import { getRecordPath } from '../../sync/collection.ts';
import { useAirportView } from '../../sync/useAirportView.ts';
import { useOptimisticChanges } from '../../sync/useOptimisticChanges.ts';
import { Card } from '../../ui/Card.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { Row } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { LoadFallback } from '../../ui/LoadFallback.tsx';
import { mapLoadState, type LoadState } from '../../ui/loadState.ts';
import { Section } from '../../ui/Section.tsx';
import { Text } from '../../ui/Text.tsx';
import { DiscrepancyStatusBadge } from '../discrepancies/DiscrepancyBadges.tsx';
import { InspectionStatusBadge } from '../inspections/InspectionStatusBadge.tsx';
import { WorkOrderStatusBadge } from '../workOrders/WorkOrderStatusBadge.tsx';

interface HistoryEntry {
  entity: Entity;
  id: string;
  title: string;
  reference: string;
  occurredAt: string;
  tile: ReactElement;
  badge: ReactElement;
}

function buildEntries(
  { inspections, workOrders }: AssetHistory,
  discrepancies: Discrepancy[],
): HistoryEntry[] {
  const entries = [
    ...inspections.map(({ id, name, dueAt, status }): HistoryEntry => ({
      entity: 'inspection',
      id,
      title: name,
      reference: 'Inspection',
      occurredAt: dueAt,
      tile: <IconTile icon={ClipboardCheck} tone="success" />,
      badge: <InspectionStatusBadge status={status} />,
    })),
    ...discrepancies.map(({ id, description, reportedAt, status }): HistoryEntry => ({
      entity: 'discrepancy',
      id,
      title: description,
      reference: 'Discrepancy',
      occurredAt: reportedAt,
      tile: <IconTile icon={TriangleAlert} tone="warning" />,
      badge: <DiscrepancyStatusBadge status={status} />,
    })),
    ...workOrders.map(({ id, title, number, createdAt, status }): HistoryEntry => ({
      entity: 'work_order',
      id,
      title,
      reference: formatWorkOrderNumber({ number }),
      occurredAt: createdAt,
      tile: <IconTile icon={Wrench} />,
      badge: <WorkOrderStatusBadge status={status} />,
    })),
  ];
  return orderBy(entries, ['occurredAt'], ['desc']).slice(0, MAX_HISTORY_RECORD_COUNT);
}

function useHistoryEntries(assetId: string): LoadState<HistoryEntry[]> {
  const canReadDiscrepancies = usePermission('inspection:run');
  const isUnsent = useOptimisticChanges('asset').some(
    (change) => change.recordId === assetId && change.type === 'create',
  );
  const history = useAirportView<AssetHistory>({
    path: `/assets/${assetId}/history`,
    entities: ['inspection', 'work_order'],
    isEnabled: !isUnsent,
  });
  const discrepancies = useAirportView<Page<Discrepancy>>({
    path: '/discrepancies',
    query: { assetId, limit: MAX_HISTORY_RECORD_COUNT },
    entities: ['discrepancy'],
    isEnabled: canReadDiscrepancies && !isUnsent,
  });

  if (isUnsent) return { status: 'ready', data: [], refetch: history.refetch };
  if (canReadDiscrepancies && discrepancies.status !== 'ready') return discrepancies;
  return mapLoadState(history, (data) => buildEntries(data, discrepancies.data?.items ?? []));
}

export function AssetHistorySection({ assetId }: { assetId: string }): ReactElement {
  const clock = useAirportClock();
  const entries = useHistoryEntries(assetId);
  return (
    <Section title="History">
      <Card>
        {entries.status !== 'ready' && <LoadFallback state={entries} />}
        {entries.data?.length === 0 && (
          <ListRow
            title="Nothing recorded yet"
            subtitle="Inspections, discrepancies and work orders for this asset appear here."
          />
        )}
        {entries.data?.map(({ entity, id, title, reference, occurredAt, tile, badge }) => (
          <ListRow
            key={id}
            title={title}
            subtitle={joinDetails(reference, formatDayAndTime(occurredAt, clock))}
            leading={tile}
            onPress={() => router.push(getRecordPath(entity, id))}
          >
            <Row>{badge}</Row>
          </ListRow>
        ))}
      </Card>
      {entries.data?.length === MAX_HISTORY_RECORD_COUNT && (
        <Text variant="caption">These are the latest {MAX_HISTORY_RECORD_COUNT} records.</Text>
      )}
    </Section>
  );
}
