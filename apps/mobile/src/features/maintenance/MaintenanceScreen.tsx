import type { CategoryQuery } from '@airfield/domain/maintenance/classification';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { usePermission } from '../../sync/airportContext.ts';
import { IconButton } from '../../ui/IconButton.tsx';
import { toOptions } from '../../ui/OptionSheet.tsx';
import { Screen, Toolbar } from '../../ui/Screen.tsx';
import { SegmentedControl } from '../../ui/SegmentedControl.tsx';
import { useFlags } from '../system/queries.ts';
import { ComplianceView } from './ComplianceView.tsx';
import { MeterList, PmScheduleList } from './MaintenanceLists.tsx';

const TAB_LABELS = { schedules: 'Schedules', meters: 'Meters', compliance: 'Compliance' };
const TAB_CONTENTS = { schedules: PmScheduleList, meters: MeterList, compliance: ComplianceView };

export function MaintenanceScreen(): ReactElement {
  const flags = useFlags();
  const canReadCompliance = usePermission('pm_compliance:read') && flags.pm_compliance;
  const canWriteSchedules = usePermission('pm:write');
  const canWriteMeters = usePermission('meter:write');
  const [tab, setTab] = useState<keyof typeof TAB_LABELS>('schedules');
  const [filter, setFilter] = useState<CategoryQuery>({});
  const TabContent = TAB_CONTENTS[tab];

  const addButton = (
    <>
      {tab === 'schedules' && canWriteSchedules && (
        <IconButton icon={Plus} label="New schedule" onPress={() => router.push('/pm-schedules/new')} />
      )}
      {tab === 'meters' && canWriteMeters && (
        <IconButton icon={Plus} label="New meter" onPress={() => router.push('/meters/new')} />
      )}
    </>
  );
  return (
    <Screen title="Preventive maintenance" actions={addButton}>
      <Toolbar>
        <SegmentedControl
          label="Show"
          options={toOptions(TAB_LABELS).filter(({ value }) => value !== 'compliance' || canReadCompliance)}
          value={tab}
          onChange={setTab}
        />
      </Toolbar>
      <TabContent filter={filter} onFilterChange={setFilter} />
    </Screen>
  );
}
