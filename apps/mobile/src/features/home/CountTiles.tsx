import { ACTIVE_TASK_STATUSES } from '@airfield/domain/tasks/schemas';
import { router } from 'expo-router';
import HardHat from 'lucide-react-native/icons/hard-hat';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';
import { usePermission } from '../../sync/airportContext.ts';
import { useActiveRecords } from '../../sync/useActiveRecords.ts';
import { Column, Row } from '../../ui/layout.tsx';
import { StatTile } from '../../ui/StatTile.tsx';
import { discrepancyCollection } from '../discrepancies/queries.ts';
import { taskCollection } from '../tasks/queries.ts';
import { workOrderCollection } from '../workOrders/queries.ts';
import { useSummary } from './queries.ts';

function countByStatus<Status>(
  records: { status: Status }[] | undefined,
  statuses: NoInfer<Status>[],
): number | undefined {
  return records?.filter((record) => statuses.includes(record.status)).length;
}

export function CountTiles(): ReactElement {
  const canTriage = usePermission('inspection:manage');
  const { data: discrepancies } = useActiveRecords(discrepancyCollection);
  const { data: workOrders } = useActiveRecords(workOrderCollection);
  const { data: tasks } = useActiveRecords(taskCollection);
  const { data: summary } = useSummary();

  return (
    <Column gap="sm">
      <Row align="stretch">
        {canTriage ? (
          <StatTile
            label="New discrepancies"
            value={countByStatus(discrepancies, ['new'])}
            icon={TriangleAlert}
            accent="danger"
            onPress={() => router.push('/discrepancies')}
          />
        ) : (
          <StatTile
            label="Work in progress"
            value={countByStatus(workOrders, ['in_progress'])}
            icon={HardHat}
            accent="primary"
            onPress={() => router.navigate('/work-orders?status=in_progress')}
          />
        )}
        <StatTile
          label="Awaiting approval"
          value={countByStatus(workOrders, ['pending_approval'])}
          icon={Wrench}
          accent="warning"
          onPress={() => router.navigate('/work-orders?status=pending_approval')}
        />
      </Row>
      <Row align="stretch">
        <StatTile
          label="Open tasks"
          value={countByStatus(tasks, ACTIVE_TASK_STATUSES)}
          onPress={() => router.push('/tasks')}
        />
        <StatTile
          label="Overdue PM"
          value={summary?.overduePmCount}
          accent="danger"
          onPress={() => router.push('/pm-schedules?status=overdue')}
        />
        <StatTile
          label="Unread alerts"
          value={summary?.unreadAlertCount}
          onPress={() => router.push('/alerts')}
        />
      </Row>
    </Column>
  );
}
