import type { Part } from '@airfield/domain/warehouse/schemas';
import { router } from 'expo-router';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';
import { BottomBar } from '../../ui/BottomBar.tsx';
import { Button } from '../../ui/Button.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { OverflowMenu } from '../../ui/OverflowMenu.tsx';
import { RecordList } from '../../ui/RecordList.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { RouteRecord } from '../records/RouteRecord.tsx';
import { useDeleteMenuItem } from '../records/useDeleteMenuItem.tsx';
import type { CounterMode } from './counter/counterTypes.ts';
import { MovementRow } from './MovementRow.tsx';
import { PartOverview } from './PartOverview.tsx';
import { partCollection, useMovements } from './queries.ts';

function PartDetails({
  part,
  refetchPart,
}: {
  part: Part;
  refetchPart: () => Promise<unknown>;
}): ReactElement {
  const movements = useMovements(part.id);
  const deleteItem = useDeleteMenuItem(partCollection, part);
  const openCounter = (mode: CounterMode): void =>
    router.push(`/parts/counter?mode=${mode}&partId=${part.id}`);
  const menu = (
    <OverflowMenu
      title={part.name}
      items={[
        { label: 'Edit part', icon: Pencil, onPress: () => router.push(`/parts/${part.id}/edit`) },
        { label: 'Count or write off', icon: ClipboardList, onPress: () => openCounter('count') },
        part.onHandQuantity === 0 && deleteItem,
      ]}
    />
  );

  return (
    <Screen title="Part" actions={menu}>
      <RecordList
        state={{ ...movements, refetch: () => Promise.all([refetchPart(), movements.refetch()]) }}
        header={<PartOverview part={part} />}
        getSectionTitle={() => 'Movements'}
        renderRow={(movement) => <MovementRow movement={movement} />}
        empty={
          <EmptyState
            icon={PackagePlus}
            title="No stock yet"
            message="Every receipt, issue, return and count is listed here."
          />
        }
      />
      <BottomBar>
        <Button
          label="Receive"
          variant={part.onHandQuantity > 0 ? 'muted' : 'filled'}
          onPress={() => openCounter('receive')}
        />
        {part.onHandQuantity > 0 && (
          <Button label="Issue" icon={Wrench} onPress={() => openCounter('issue')} />
        )}
      </BottomBar>
    </Screen>
  );
}

export function PartScreen(): ReactElement {
  return (
    <RouteRecord collection={partCollection}>
      {(part, refetch) => <PartDetails part={part} refetchPart={refetch} />}
    </RouteRecord>
  );
}
