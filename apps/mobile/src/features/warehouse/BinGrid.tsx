import { getCell, type BinLayout } from '@airfield/domain/warehouse/binLayout';
import { BIN_COLUMN_COUNT, type Bin } from '@airfield/domain/warehouse/binSchemas';
import { isLowStock } from '@airfield/domain/warehouse/rules';
import type { Part } from '@airfield/domain/warehouse/schemas';
import { groupBy } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import { useState, type ReactElement } from 'react';
import { Animated, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useServices } from '../../platform/services.ts';
import { useAirportDate } from '../../sync/useAirportDate.ts';
import { useRecordMutations } from '../../sync/useRecordMutations.ts';
import { RADIUS, SPACING, useColors } from '../../ui/theme.ts';
import { BinTile, type BinSummary } from './BinTile.tsx';
import { BIN_CELL_HEIGHT, DraggableBin, getCellStyle } from './DraggableBin.tsx';
import { binCollection } from './queries.ts';

const MIN_ROW_COUNT = 4;

interface BinGridProps {
  layout: BinLayout;
  parts: Part[];
  highlightedBinIds: Set<string | null>;
}

/** The warehouse floor. Dropping a bin on another swaps the two. */
export function BinGrid({ layout, parts, highlightedBinIds }: BinGridProps): ReactElement {
  const colors = useColors();
  const today = useAirportDate();
  const { playSuccessHaptic } = useServices();
  const { updateRecord } = useRecordMutations(binCollection);
  const [translation] = useState(() => new Animated.ValueXY());
  const [draggedIndex, setDraggedIndex] = useState<number | null>(null);
  const [hoveredIndex, setHoveredIndex] = useState<number | null>(null);
  const cellWidth = (useWindowDimensions().width - 2 * SPACING.md) / BIN_COLUMN_COUNT;
  const partsByBinId = groupBy(parts, (part) => part.binId ?? '');
  // One empty row follows the last bin, so the map can always grow.
  const rowCount = Math.max(MIN_ROW_COUNT, getCell(Math.max(...layout.keys())).y + 2);

  function summarizeBin(bin: Bin): BinSummary {
    const binParts = partsByBinId[bin.id] ?? [];
    return {
      bin,
      partCount: binParts.length,
      hasLowStock: binParts.some((part) => isLowStock(part, today)),
      isHighlighted: highlightedBinIds.has(bin.id),
    };
  }

  /** Raising the tile itself with zIndex would remount its native view on iOS, which cancels the drag. */
  function renderDraggedCopy(cellIndex: number): ReactElement | undefined {
    const bin = layout.get(cellIndex);
    return (
      bin && (
        <Animated.View
          aria-hidden
          style={[
            getCellStyle(getCell(cellIndex), cellWidth),
            styles.copy,
            { transform: translation.getTranslateTransform() },
          ]}
        >
          <BinTile summary={summarizeBin(bin)} isRaised />
        </Animated.View>
      )
    );
  }

  function moveBin(bin: Bin, sourceIndex: number, targetIndex: number): void {
    if (targetIndex === sourceIndex) return;
    const options = { label: 'Move bin', confirmation: undefined };
    const displacedBin = layout.get(targetIndex);
    if (displacedBin) updateRecord(displacedBin, getCell(sourceIndex), options);
    if (updateRecord(bin, getCell(targetIndex), options)) playSuccessHaptic();
  }

  return (
    <View style={{ height: rowCount * BIN_CELL_HEIGHT, marginHorizontal: SPACING.md - SPACING.lg }}>
      {range(rowCount * BIN_COLUMN_COUNT).map((cellIndex) => (
        <View key={cellIndex} style={getCellStyle(getCell(cellIndex), cellWidth)}>
          <View
            style={[
              styles.cell,
              draggedIndex !== null && cellIndex === hoveredIndex
                ? { borderColor: colors.primary, backgroundColor: colors.primaryTint }
                : { borderColor: colors.border },
            ]}
          />
        </View>
      ))}
      {[...layout].map(([cellIndex, bin]) => (
        <DraggableBin
          key={bin.id}
          summary={summarizeBin(bin)}
          cell={getCell(cellIndex)}
          cellWidth={cellWidth}
          isDragged={cellIndex === draggedIndex}
          translation={translation}
          onDragChange={(isDragged) => setDraggedIndex(isDragged ? cellIndex : null)}
          onHover={setHoveredIndex}
          onMove={(targetIndex) => moveBin(bin, cellIndex, targetIndex)}
        />
      ))}
      {draggedIndex !== null && renderDraggedCopy(draggedIndex)}
    </View>
  );
}

const styles = StyleSheet.create({
  copy: { pointerEvents: 'none' },
  cell: { flex: 1, borderWidth: 1.5, borderStyle: 'dashed', borderRadius: RADIUS.control },
});
