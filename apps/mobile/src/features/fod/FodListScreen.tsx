import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { IconButton } from '../../ui/IconButton.tsx';
import { toOptions } from '../../ui/OptionSheet.tsx';
import { Screen, Toolbar } from '../../ui/Screen.tsx';
import { SegmentedControl } from '../../ui/SegmentedControl.tsx';
import { PermissionGuard } from '../records/PermissionGuard.tsx';
import { FodReportList } from './FodReportList.tsx';
import { FodSummaryView } from './FodSummaryView.tsx';

const TAB_LABELS = { reports: 'Reports', hotSpots: 'Hot spots', counts: 'Counts' };

export function FodListScreen(): ReactElement {
  const [tab, setTab] = useState<keyof typeof TAB_LABELS>('reports');
  return (
    <PermissionGuard title="FOD" permission="safety:write">
      <Screen
        title="FOD"
        actions={
          <IconButton icon={Plus} label="New FOD report" onPress={() => router.push('/fod-reports/new')} />
        }
      >
        <Toolbar>
          <SegmentedControl label="Show" options={toOptions(TAB_LABELS)} value={tab} onChange={setTab} />
        </Toolbar>
        {tab === 'reports' ? <FodReportList /> : <FodSummaryView tab={tab} />}
      </Screen>
    </PermissionGuard>
  );
}
