import { formatCount, joinDetails } from '@airfield/domain/text/format';
import { getCellIndex, type BinCell } from '@airfield/domain/warehouse/binLayout';
import type { Bin } from '@airfield/domain/warehouse/binSchemas';
import { router } from 'expo-router';
import { useRef, useState, type ReactElement } from 'react';
import { Animated, Pressable, StyleSheet, View, type ViewStyle } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { Text } from '../../ui/Text.tsx';
import { RADIUS, SPACING, useColors } from '../../ui/theme.ts';

/** A shorter hold scrolls the map. */
const DRAG_DELAY_MS = 250;
export const BIN_CELL_HEIGHT = 84;

const MOVE_ACTIONS = [
  { name: 'moveLeft', label: 'Move left', x: -1, y: 0 },
  { name: 'moveRight', label: 'Move right', x: 1, y: 0 },
  { name: 'moveUp', label: 'Move up', x: 0, y: -1 },
  { name: 'moveDown', label: 'Move down', x: 0, y: 1 },
];

interface BinTileProps {
  bin: Bin;
  cell: BinCell;
  cellWidth: number;
  partCount: number;
  hasLowStock: boolean;
  isHighlighted: boolean;
  /** Reports the index of the cell under the dragged tile, and null when the drag ends. */
  onHover: (cellIndex: number | null) => void;
  onMove: (cellIndex: number) => void;
}

export function getCellStyle({ x, y }: BinCell, cellWidth: number): ViewStyle {
  return {
    position: 'absolute',
    left: x * cellWidth,
    top: y * BIN_CELL_HEIGHT,
    width: cellWidth,
    height: BIN_CELL_HEIGHT,
    padding: SPACING.xs,
  };
}

export function BinTile({
  bin,
  cell,
  cellWidth,
  partCount,
  hasLowStock,
  isHighlighted,
  onHover,
  onMove,
}: BinTileProps): ReactElement {
  const colors = useColors();
  const [translation] = useState(() => new Animated.ValueXY());
  const [isDragged, setIsDragged] = useState(false);
  // The release that ends a drag must not also open the bin.
  const wasDraggedRef = useRef(false);

  function getTargetIndex({
    translationX,
    translationY,
  }: {
    translationX: number;
    translationY: number;
  }): number {
    return getCellIndex({ x: cell.x + translationX / cellWidth, y: cell.y + translationY / BIN_CELL_HEIGHT });
  }

  const dragGesture = usePanGesture({
    runOnJS: true,
    activateAfterLongPress: DRAG_DELAY_MS,
    onActivate: () => {
      wasDraggedRef.current = true;
      setIsDragged(true);
    },
    onUpdate: (event) => {
      translation.setValue({ x: event.translationX, y: event.translationY });
      onHover(getTargetIndex(event));
    },
    onDeactivate: (event) => {
      if (!event.canceled) onMove(getTargetIndex(event));
      translation.setValue({ x: 0, y: 0 });
      setIsDragged(false);
      onHover(null);
    },
  });

  function performMoveAction(actionName: string): void {
    const action = MOVE_ACTIONS.find(({ name }) => name === actionName);
    if (action) onMove(getCellIndex({ x: cell.x + action.x, y: cell.y + action.y }));
  }

  // A bin without visible parts may hold those of another scope, so it is not called empty.
  const contents = partCount > 0 && formatCount(partCount, 'part');
  const textColor = isHighlighted ? 'onPrimary' : undefined;
  const stockColor = hasLowStock ? colors.dangerTint : colors.surface;
  return (
    <Animated.View
      style={[
        getCellStyle(cell, cellWidth),
        { zIndex: isDragged ? 1 : 0, transform: translation.getTranslateTransform() },
      ]}
    >
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false} style={styles.dragArea}>
          <Pressable
            role="button"
            aria-label={joinDetails(
              `Bin ${bin.name}`,
              contents,
              hasLowStock && 'low stock',
              isHighlighted && 'match',
            )}
            accessibilityActions={MOVE_ACTIONS.map(({ name, label }) => ({ name, label }))}
            onAccessibilityAction={({ nativeEvent }) => performMoveAction(nativeEvent.actionName)}
            onPressIn={() => (wasDraggedRef.current = false)}
            onPress={() => !wasDraggedRef.current && router.push(`/bins/${bin.id}`)}
            style={({ pressed }) => [
              styles.tile,
              {
                backgroundColor: isHighlighted ? colors.primary : stockColor,
                borderColor: pressed || isDragged ? colors.primary : colors.border,
              },
              isDragged && styles.dragged,
            ]}
          >
            <Text
              variant="heading"
              color={contents ? textColor : 'textSecondary'}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.3}
            >
              {bin.name}
            </Text>
            {contents ? (
              <Text variant="caption" color={textColor} numberOfLines={1} maxFontSizeMultiplier={1.1}>
                {contents}
              </Text>
            ) : null}
            {hasLowStock && (
              <Text variant="badge" color={textColor ?? 'danger'} maxFontSizeMultiplier={1.1}>
                Low
              </Text>
            )}
          </Pressable>
        </View>
      </GestureDetector>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  dragArea: { flex: 1 },
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
  dragged: { transform: [{ scale: 1.08 }], boxShadow: '0 6px 16px rgba(9, 15, 25, 0.3)' },
});
