import { router } from 'expo-router';
import HardHat from 'lucide-react-native/icons/hard-hat';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';
import { usePermission } from '../../sync/airportContext.ts';
import { Column, Row } from '../../ui/layout.tsx';
import { StatTile } from '../../ui/StatTile.tsx';
import { useHomeCounts } from './useHomeCounts.ts';

export function CountTiles(): ReactElement {
  const canTriage = usePermission('inspection:manage');
  const counts = useHomeCounts();

  return (
    <Column gap="sm">
      <Row align="stretch">
        {canTriage ? (
          <StatTile
            label="New discrepancies"
            value={counts.newDiscrepancyCount}
            icon={TriangleAlert}
            accent="danger"
            onPress={() => router.push('/discrepancies')}
          />
        ) : (
          <StatTile
            label="Work in progress"
            value={counts.workInProgressCount}
            icon={HardHat}
            accent="primary"
            onPress={() => router.navigate('/work-orders?status=in_progress')}
          />
        )}
        <StatTile
          label="Awaiting approval"
          value={counts.pendingApprovalCount}
          icon={Wrench}
          accent="warning"
          onPress={() => router.navigate('/work-orders?status=pending_approval')}
        />
      </Row>
      <Row align="stretch">
        <StatTile label="Open tasks" value={counts.openTaskCount} onPress={() => router.push('/tasks')} />
        <StatTile
          label="Overdue PM"
          value={counts.overduePmCount}
          accent="danger"
          onPress={() => router.push('/pm-schedules?status=overdue')}
        />
        <StatTile
          label="Unread alerts"
          value={counts.unreadAlertCount}
          onPress={() => router.push('/alerts')}
        />
      </Row>
    </Column>
  );
}
