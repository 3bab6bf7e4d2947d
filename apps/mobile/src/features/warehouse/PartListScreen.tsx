import { matchesSearch } from '@airfield/domain/text/search';
import { listSerials } from '@airfield/domain/warehouse/lots';
import { hasExpiringLot, isLowStock } from '@airfield/domain/warehouse/rules';
import type { Part } from '@airfield/domain/warehouse/schemas';
import { router } from 'expo-router';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Package from 'lucide-react-native/icons/package';
import Plus from 'lucide-react-native/icons/plus';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useState, type ReactElement } from 'react';
import { useAirportDate } from '../../sync/useAirportDate.ts';
import { Button } from '../../ui/Button.tsx';
import { EmptyState, NoMatches } from '../../ui/EmptyState.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { mapLoadState } from '../../ui/loadState.ts';
import { RecordList } from '../../ui/RecordList.tsx';
import { Screen, Toolbar } from '../../ui/Screen.tsx';
import { SearchField } from '../../ui/SearchField.tsx';
import { StatTile } from '../../ui/StatTile.tsx';
import { ImportLink } from '../imports/ImportLink.tsx';
import { openCounter } from './counter/openCounter.ts';
import { PartScanner } from './counter/PartScanner.tsx';
import { PartRow } from './PartRow.tsx';
import { useBinLabels, useParts } from './queries.ts';

/** Keeps the label on one line on a narrow phone. */
const COUNTER_BUTTON_WIDTH = 164;

const STOCK_FILTERS = [
  { label: 'Low stock', accent: 'danger', matches: isLowStock },
  { label: 'Expiring lots', accent: 'warning', matches: hasExpiringLot },
] as const;

type StockFilter = (typeof STOCK_FILTERS)[number];

function openNewPart(): void {
  router.push('/parts/new');
}

export function PartListScreen({ variant }: { variant?: 'tab' }): ReactElement {
  const parts = useParts();
  const today = useAirportDate();
  const getBinLabel = useBinLabels();
  const [search, setSearch] = useState('');
  const [isScanning, setIsScanning] = useState(false);
  const [stockFilter, setStockFilter] = useState<StockFilter | null>(null);

  function matchesFilters(part: Part): boolean {
    const texts = [part.name, part.sku, ...listSerials(part.lots), ...part.lots.map((lot) => lot.lotNumber)];
    return (
      (stockFilter === null || stockFilter.matches(part, today)) &&
      (search === '' || matchesSearch(search, ...texts, getBinLabel(part.binId)))
    );
  }

  function clearFilters(): void {
    setSearch('');
    setStockFilter(null);
  }

  const header = (
    <>
      <Row align="stretch">
        {STOCK_FILTERS.map((filter) => (
          <StatTile
            key={filter.label}
            label={filter.label}
            value={parts.data?.filter((part) => filter.matches(part, today)).length}
            accent={filter.accent}
            isSelected={filter === stockFilter}
            onPress={() => setStockFilter(filter === stockFilter ? null : filter)}
          />
        ))}
      </Row>
      <Row align="stretch">
        <Column fill style={{ minWidth: COUNTER_BUTTON_WIDTH }}>
          <Button
            label="Parts counter"
            icon={ArrowLeftRight}
            variant="tinted"
            onPress={() => openCounter()}
          />
        </Column>
        <Column fill>
          <Button label="Bins" icon={LayoutGrid} variant="tinted" onPress={() => router.push('/bins')} />
        </Column>
      </Row>
    </>
  );
  const emptyState =
    search || stockFilter ? (
      <NoMatches filterLabels={[search && `“${search}”`, stockFilter?.label]} onClear={clearFilters} />
    ) : (
      <Column>
        <EmptyState
          icon={Package}
          title="No parts yet"
          message="Add the parts you keep, then receive their stock at the counter."
          action={{ label: 'Add a part', onPress: openNewPart }}
        />
        <ImportLink kind="parts" />
      </Column>
    );
  const actions = (
    <>
      <IconButton icon={ScanLine} label="Scan to find a part" onPress={() => setIsScanning(true)} />
      <IconButton icon={Plus} label="New part" isFilled={variant === 'tab'} onPress={openNewPart} />
    </>
  );

  return (
    <Screen title="Warehouse" variant={variant} actions={actions}>
      <Toolbar>
        <SearchField label="Search parts" value={search} onChange={setSearch} />
      </Toolbar>
      <RecordList
        state={mapLoadState(parts, (allParts) => allParts.filter(matchesFilters))}
        header={(search === '' || stockFilter !== null) && header}
        renderRow={(part) => <PartRow part={part} />}
        empty={emptyState}
      />
      {isScanning && (
        <PartScanner
          parts={parts.data ?? []}
          onScan={(partId) => router.push(`/parts/${partId}`)}
          onClose={() => setIsScanning(false)}
        />
      )}
    </Screen>
  );
}
