import { router } from 'expo-router';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
import { BottomBar } from '../../ui/BottomBar.tsx';
import { Button } from '../../ui/Button.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { toOptions } from '../../ui/OptionSheet.tsx';
import { Screen, Toolbar } from '../../ui/Screen.tsx';
import { SegmentedControl } from '../../ui/SegmentedControl.tsx';
import { PermissionGuard } from '../records/PermissionGuard.tsx';
import { HandoverTab } from './handover/HandoverTab.tsx';
import { LogTab } from './LogTab.tsx';
import { MapTab } from './map/MapTab.tsx';
import { openNewEvent, openNewHandoverNote } from './navigation.ts';
import { TrendsTab } from './trends/TrendsTab.tsx';

const TAB_LABELS = { log: 'Log', trends: 'Trends', map: 'Map', handover: 'Handover' };

export function WildlifeScreen(): ReactElement {
  const [tab, setTab] = useState<keyof typeof TAB_LABELS>('log');
  return (
    <PermissionGuard title="Wildlife" permission="safety:write">
      <Screen
        title="Wildlife"
        actions={<IconButton icon={Search} label="Search species" onPress={() => router.push('/species')} />}
      >
        <Toolbar>
          <SegmentedControl label="View" options={toOptions(TAB_LABELS)} value={tab} onChange={setTab} />
        </Toolbar>
        {tab === 'log' && <LogTab />}
        {tab === 'trends' && <TrendsTab />}
        {tab === 'map' && <MapTab />}
        {tab === 'handover' && <HandoverTab />}
        {tab === 'handover' ? (
          <BottomBar>
            <Button label="Write handover" icon={NotebookPen} onPress={openNewHandoverNote} />
          </BottomBar>
        ) : (
          <BottomBar>
            <Button label="Report strike" variant="danger" onPress={() => openNewEvent('strike')} />
            <Button label="Log sighting" icon={Plus} onPress={() => openNewEvent('sighting')} />
          </BottomBar>
        )}
      </Screen>
    </PermissionGuard>
  );
}
