import type { Bin } from '@airfield/domain/warehouse/binSchemas';
import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { mapLoadState } from '../../ui/loadState.ts';
import { OverflowMenu } from '../../ui/OverflowMenu.tsx';
import { RecordList } from '../../ui/RecordList.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { RouteRecord } from '../records/RouteRecord.tsx';
import { useDeleteMenuItem } from '../records/useDeleteMenuItem.tsx';
import { PartRow } from './PartRow.tsx';
import { binCollection, useParts } from './queries.ts';

function BinContents({ bin }: { bin: Bin }): ReactElement {
  const parts = mapLoadState(useParts(), (allParts) => allParts.filter((part) => part.binId === bin.id));
  const deleteItem = useDeleteMenuItem(binCollection, bin);
  const title = binCollection.getTitle(bin);
  const renameItem = {
    label: 'Rename bin',
    icon: Pencil,
    onPress: () => router.push(`/bins/${bin.id}/edit`),
  };
  return (
    <Screen
      title={title}
      actions={<OverflowMenu title={title} items={[renameItem, parts.data?.length === 0 && deleteItem]} />}
    >
      <RecordList
        state={parts}
        renderRow={(part) => <PartRow part={part} />}
        empty={
          <EmptyState
            icon={Archive}
            title="None of your parts are here"
            message="To keep a part here, edit the part and choose this bin."
          />
        }
      />
    </Screen>
  );
}

export function BinScreen(): ReactElement {
  return <RouteRecord collection={binCollection}>{(bin) => <BinContents bin={bin} />}</RouteRecord>;
}
