import { formatRoundedMoney } from '@airfield/domain/text/format';
import type { Bin } from '@airfield/domain/warehouse/binSchemas';
import { getStockValueCents, isLowStock } from '@airfield/domain/warehouse/rules';
import type { Part } from '@airfield/domain/warehouse/schemas';
import { sumBy } from 'es-toolkit/math';
import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useAirport } from '../../sync/airportContext.ts';
import { useAirportDate } from '../../sync/useAirportDate.ts';
import { useRecordMutations } from '../../sync/useRecordMutations.ts';
import { BottomBar } from '../../ui/BottomBar.tsx';
import { Button } from '../../ui/Button.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { mapLoadState } from '../../ui/loadState.ts';
import { OverflowMenu } from '../../ui/OverflowMenu.tsx';
import { RecordList } from '../../ui/RecordList.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { StatTile } from '../../ui/StatTile.tsx';
import { RecordHeading } from '../records/RecordHeading.tsx';
import { RouteRecord } from '../records/RouteRecord.tsx';
import { useDeleteMenuItem } from '../records/useDeleteMenuItem.tsx';
import { PartPickerSheet } from './PartPickerSheet.tsx';
import { PartRow } from './PartRow.tsx';
import { binCollection, partCollection, useParts } from './queries.ts';

function BinTiles({ parts }: { parts: Part[] }): ReactElement {
  const { currency } = useAirport();
  const today = useAirportDate();
  const valueCents = sumBy(parts, (part) => getStockValueCents(part, today));
  return (
    <Row align="stretch">
      <StatTile
        label="Low stock"
        value={parts.filter((part) => isLowStock(part, today)).length}
        accent="danger"
      />
      <StatTile label="Stock value" value={formatRoundedMoney(valueCents, currency)} />
    </Row>
  );
}

function BinDetail({ bin }: { bin: Bin }): ReactElement {
  const allParts = useParts();
  const binParts = mapLoadState(allParts, (parts) => parts.filter((part) => part.binId === bin.id));
  const { updateRecord } = useRecordMutations(partCollection);
  const deleteItem = useDeleteMenuItem(binCollection, bin);
  const [isPickingPart, setIsPickingPart] = useState(false);
  const title = binCollection.getTitle(bin);
  const renameItem = {
    label: 'Rename bin',
    icon: Pencil,
    onPress: () => router.push(`/bins/${bin.id}/edit`),
  };

  function movePartHere(partId: string): void {
    const part = allParts.data?.find(({ id }) => id === partId);
    if (part)
      updateRecord(
        part,
        { binId: bin.id },
        { label: 'Move part', confirmation: `Moved to bin ${bin.name}`, dependencyIds: [bin.id] },
      );
  }

  const header = (
    <Column gap="xs">
      <RecordHeading recordId={bin.id} title={title} />
      {binParts.data?.length ? <BinTiles parts={binParts.data} /> : null}
    </Column>
  );

  return (
    <Screen
      title="Bin"
      actions={<OverflowMenu title={title} items={[renameItem, binParts.data?.length === 0 && deleteItem]} />}
    >
      <RecordList
        state={binParts}
        header={header}
        getSectionTitle={() => 'Parts'}
        renderRow={(part) => <PartRow part={part} />}
        empty={
          <EmptyState
            icon={Archive}
            title="None of your parts are here"
            message="Put a part in this bin, so that anyone can find it."
          />
        }
      />
      <BottomBar>
        <Button label="Put a part here" icon={Plus} onPress={() => setIsPickingPart(true)} />
      </BottomBar>
      {isPickingPart && (
        <PartPickerSheet
          isOffered={(part) => part.binId !== bin.id}
          onSelect={movePartHere}
          onClose={() => setIsPickingPart(false)}
        />
      )}
    </Screen>
  );
}

export function BinScreen(): ReactElement {
  return <RouteRecord collection={binCollection}>{(bin) => <BinDetail bin={bin} />}</RouteRecord>;
}
