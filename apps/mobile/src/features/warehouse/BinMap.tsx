import { formatCount } from '@airfield/domain/text/format';
import { matchesSearch } from '@airfield/domain/text/search';
import { arrangeBins, getCell } from '@airfield/domain/warehouse/binLayout';
import type { Bin } from '@airfield/domain/warehouse/binSchemas';
import type { Part } from '@airfield/domain/warehouse/schemas';
import { useLocalSearchParams } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { Banner } from '../../ui/Banner.tsx';
import { Toolbar } from '../../ui/Screen.tsx';
import { ScrollContent } from '../../ui/ScrollContent.tsx';
import { SearchField } from '../../ui/SearchField.tsx';
import { Text } from '../../ui/Text.tsx';
import { BinGrid } from './BinGrid.tsx';
import { BIN_CELL_HEIGHT } from './DraggableBin.tsx';
import { useBinLabels, useParts } from './queries.ts';

function describeMatches(matches: Part[], getBinLabel: (binId: string | null) => string | undefined): string {
  const [part] = matches;
  if (!part) return 'No part matches.';
  if (matches.length > 1) return `${formatCount(matches.length, 'part')} match. Their bins are highlighted.`;
  return `${part.name} is in ${getBinLabel(part.binId) ?? 'no bin'}.`;
}

/** The bin grid, with a search that highlights where parts are. The route's `partId` starts highlighted. */
export function BinMap({
  bins,
  onRefresh,
}: {
  bins: Bin[];
  onRefresh: () => Promise<unknown>;
}): ReactElement {
  const { partId } = useLocalSearchParams<{ partId?: string }>();
  const { data: parts = [] } = useParts();
  const getBinLabel = useBinLabels();
  const [search, setSearch] = useState('');
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);

  const layout = arrangeBins(bins);
  const matches = parts.filter((part) =>
    search ? matchesSearch(search, part.name, part.sku) : part.id === partId,
  );
  const highlightedBinIds = new Set(matches.map((part) => part.binId));
  const highlightedRows = [...layout]
    .filter(([, bin]) => highlightedBinIds.has(bin.id))
    .map(([index]) => getCell(index).y);
  const firstHighlightedRow = highlightedRows.length > 0 ? Math.min(...highlightedRows) : null;

  useEffect(() => {
    if (firstHighlightedRow !== null)
      scrollViewRef.current?.scrollTo({ y: firstHighlightedRow * BIN_CELL_HEIGHT });
  }, [firstHighlightedRow]);

  return (
    <>
      <Toolbar>
        <SearchField label="Find a part’s bin" value={search} onChange={setSearch} />
        {search || matches.length > 0 ? (
          <Banner icon={MapPin} tone="primary" message={describeMatches(matches, getBinLabel)} />
        ) : (
          <Text variant="caption">Tap a bin to open it. Hold and drag to move it.</Text>
        )}
      </Toolbar>
      <ScrollContent ref={scrollViewRef} onRefresh={onRefresh}>
        <BinGrid layout={layout} parts={parts} highlightedBinIds={highlightedBinIds} />
      </ScrollContent>
    </>
  );
}
