import { sortBy } from 'es-toolkit/array';
import { router } from 'expo-router';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useActiveRecords } from '../../sync/useActiveRecords.ts';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { mapLoadState } from '../../ui/loadState.ts';
import { RecordList } from '../../ui/RecordList.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { useFlags } from '../system/queries.ts';
import { BinMap } from './BinMap.tsx';
import { BinRow } from './BinRow.tsx';
import { binCollection, partCollection } from './queries.ts';

function openNewBin(): void {
  router.push('/bins/new');
}

/** The bins as a map, or as a list where the `warehouse_map_dnd` flag is off. */
export function BinListScreen(): ReactElement {
  const bins = useActiveRecords(binCollection);
  const { data: parts = [] } = useActiveRecords(partCollection);
  const hasBinMap = useFlags().warehouse_map_dnd;

  return (
    <Screen
      title={hasBinMap ? 'Bin map' : 'Bins'}
      actions={<IconButton icon={Plus} label="New bin" onPress={openNewBin} />}
    >
      {hasBinMap && bins.data?.length ? (
        <BinMap bins={bins.data} onRefresh={bins.refetch} />
      ) : (
        <RecordList
          state={mapLoadState(bins, (allBins) => sortBy(allBins, ['name']))}
          renderRow={(bin) => <BinRow bin={bin} binParts={parts.filter((part) => part.binId === bin.id)} />}
          empty={
            <EmptyState
              icon={LayoutGrid}
              title="No bins yet"
              message="Add your shelves and racks, so that anyone can find a part."
              action={{ label: 'Add a bin', onPress: openNewBin }}
            />
          }
        />
      )}
    </Screen>
  );
}
