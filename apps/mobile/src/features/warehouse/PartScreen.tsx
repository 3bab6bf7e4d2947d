import { getUsableQuantity } from '@airfield/domain/warehouse/rules';
import type { Part } from '@airfield/domain/warehouse/schemas';
import { router } from 'expo-router';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';
import { useAirportDate } from '../../sync/useAirportDate.ts';
import { BottomBar } from '../../ui/BottomBar.tsx';
import { Button } from '../../ui/Button.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { OverflowMenu } from '../../ui/OverflowMenu.tsx';
import { RecordList } from '../../ui/RecordList.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { RouteRecord } from '../records/RouteRecord.tsx';
import { useDeleteMenuItem } from '../records/useDeleteMenuItem.tsx';
import { openCounter } from './counter/openCounter.ts';
import { MovementRow } from './MovementRow.tsx';
import { PartOverview } from './PartOverview.tsx';
import { partCollection, useMovements } from './queries.ts';

function PartDetail({ part, onRefresh }: { part: Part; onRefresh: () => Promise<unknown> }): ReactElement {
  const movements = useMovements(part.id);
  const deleteItem = useDeleteMenuItem(partCollection, part);
  const canIssue = getUsableQuantity(part, useAirportDate()) > 0;
  const menu = (
    <OverflowMenu
      title={part.name}
      items={[
        { label: 'Edit part', icon: Pencil, onPress: () => router.push(`/parts/${part.id}/edit`) },
        {
          label: 'Count or write off',
          icon: ClipboardList,
          onPress: () => openCounter({ mode: 'count', partId: part.id }),
        },
        part.onHandQuantity === 0 && deleteItem,
      ]}
    />
  );

  return (
    <Screen title="Part" actions={menu}>
      <RecordList
        state={{ ...movements, refetch: () => Promise.all([onRefresh(), movements.refetch()]) }}
        header={<PartOverview part={part} />}
        getSectionTitle={() => 'Movements'}
        renderRow={(movement) => <MovementRow movement={movement} />}
        empty={
          <EmptyState
            icon={PackagePlus}
            title="No movements yet"
            message="Every receipt, issue, return and count is listed here."
          />
        }
      />
      <BottomBar>
        <Button
          label="Receive"
          variant={canIssue ? 'muted' : 'filled'}
          onPress={() => openCounter({ mode: 'receive', partId: part.id })}
        />
        {canIssue && (
          <Button
            label="Issue"
            icon={Wrench}
            onPress={() => openCounter({ mode: 'issue', partId: part.id })}
          />
        )}
      </BottomBar>
    </Screen>
  );
}

export function PartScreen(): ReactElement {
  return (
    <RouteRecord collection={partCollection}>
      {(part, refetch) => <PartDetail part={part} onRefresh={refetch} />}
    </RouteRecord>
  );
}
