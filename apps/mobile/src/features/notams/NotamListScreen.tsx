import { getNotamStatus, isNotamCurrent } from '@airfield/domain/notams/rules';
import type { Notam } from '@airfield/domain/notams/schemas';
import { isClosureInEffect } from '@airfield/domain/runwayStatus/rules';
import { compareInstants } from '@airfield/domain/time/airportTime';
import { router } from 'expo-router';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { usePermission } from '../../sync/airportContext.ts';
import { useNow } from '../../sync/useNow.ts';
import { useRecordList } from '../../sync/useRecordList.ts';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { RecordList } from '../../ui/RecordList.tsx';
import { Screen, Toolbar } from '../../ui/Screen.tsx';
import { SegmentedControl } from '../../ui/SegmentedControl.tsx';
import { FilingNotice } from './FilingNotice.tsx';
import { NotamRow } from './NotamRow.tsx';
import { notamCollection } from './queries.ts';

const PERIOD_OPTIONS = [
  { value: true, label: 'Current' },
  { value: false, label: 'Ended' },
];
const NEW_NOTAM_ACTION = { label: 'Record a NOTAM', onPress: () => router.push('/notams/new') };

const SECTION_TITLES = ['Closures', 'Conditions', 'Starting later'] as const;

function getSectionTitle(notam: Notam, now: string): (typeof SECTION_TITLES)[number] {
  if (getNotamStatus(notam, now) === 'scheduled') return 'Starting later';
  return isClosureInEffect(notam, now) ? 'Closures' : 'Conditions';
}

export function NotamListScreen(): ReactElement {
  const now = useNow();
  const canWrite = usePermission('notam:write');
  const [isCurrent, setIsCurrent] = useState(true);
  const getSectionIndex = (notam: Notam): number => SECTION_TITLES.indexOf(getSectionTitle(notam, now));
  const notams = useRecordList(notamCollection, {
    source: isCurrent ? 'active' : 'history',
    query: { isCurrent },
    matches: (notam) => isNotamCurrent(notam, now) === isCurrent,
    compare: (first, second) =>
      getSectionIndex(first) - getSectionIndex(second) || compareInstants(first.startsAt, second.startsAt),
  });

  return (
    <Screen
      title="NOTAM log"
      actions={canWrite && <IconButton icon={Plus} {...NEW_NOTAM_ACTION} label="New NOTAM" />}
    >
      <Toolbar>
        <SegmentedControl label="Show" options={PERIOD_OPTIONS} value={isCurrent} onChange={setIsCurrent} />
      </Toolbar>
      <RecordList
        state={notams}
        header={<FilingNotice />}
        getSectionTitle={isCurrent ? (notam) => getSectionTitle(notam, now) : undefined}
        renderRow={(notam) => <NotamRow notam={notam} />}
        empty={
          <EmptyState
            icon={Megaphone}
            title={isCurrent ? 'No current NOTAMs' : 'No ended NOTAMs'}
            message={
              isCurrent
                ? 'Each NOTAM that the airport files is recorded here. Closures then show on Home and on the map.'
                : 'A NOTAM moves here once it expires or is cancelled.'
            }
            action={isCurrent && canWrite && NEW_NOTAM_ACTION}
          />
        }
      />
    </Screen>
  );
}
