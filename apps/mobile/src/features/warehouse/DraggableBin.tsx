import { getCellIndex, type BinCell } from '@airfield/domain/warehouse/binLayout';
import { router } from 'expo-router';
import { useRef, type ReactElement } from 'react';
import { View, type Animated, type ViewStyle } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { SPACING } from '../../ui/theme.ts';
import { Touchable } from '../../ui/Touchable.tsx';
import { BinTile, describeBin, type BinSummary } from './BinTile.tsx';

/** A shorter hold scrolls the map. */
const DRAG_DELAY_MS = 250;
export const BIN_CELL_HEIGHT = 84;

const MOVE_ACTIONS = [
  { name: 'moveLeft', label: 'Move left', x: -1, y: 0 },
  { name: 'moveRight', label: 'Move right', x: 1, y: 0 },
  { name: 'moveUp', label: 'Move up', x: 0, y: -1 },
  { name: 'moveDown', label: 'Move down', x: 0, y: 1 },
];

interface DraggableBinProps {
  summary: BinSummary;
  cell: BinCell;
  cellWidth: number;
  isDragged: boolean;
  /** Receives the finger's offset from the start of the drag. */
  translation: Animated.ValueXY;
  onDragChange: (isDragged: boolean) => void;
  /** Reports the index of the cell under the finger. */
  onHover: (cellIndex: number) => void;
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

/** Stays in its cell during a drag, while BinGrid draws a copy under the finger. */
export function DraggableBin({
  summary,
  cell,
  cellWidth,
  isDragged,
  translation,
  onDragChange,
  onHover,
  onMove,
}: DraggableBinProps): ReactElement {
  // The release that ends a drag must not also open the bin.
  const wasDraggedRef = useRef(false);

  function getTargetIndex(event: { translationX: number; translationY: number }): number {
    return getCellIndex({
      x: cell.x + event.translationX / cellWidth,
      y: cell.y + event.translationY / BIN_CELL_HEIGHT,
    });
  }

  const dragGesture = usePanGesture({
    runOnJS: true,
    activateAfterLongPress: DRAG_DELAY_MS,
    onActivate: () => {
      wasDraggedRef.current = true;
      translation.setValue({ x: 0, y: 0 });
      onHover(getCellIndex(cell));
      onDragChange(true);
    },
    onUpdate: (event) => {
      translation.setValue({ x: event.translationX, y: event.translationY });
      onHover(getTargetIndex(event));
    },
    onDeactivate: (event) => {
      if (!event.canceled) onMove(getTargetIndex(event));
      onDragChange(false);
    },
  });

  function performMoveAction(actionName: string): void {
    const action = MOVE_ACTIONS.find(({ name }) => name === actionName);
    if (action) onMove(getCellIndex({ x: cell.x + action.x, y: cell.y + action.y }));
  }

  return (
    <View collapsable={false} style={getCellStyle(cell, cellWidth)}>
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false} style={{ flex: 1, opacity: isDragged ? 0.3 : 1 }}>
          <Touchable
            aria-label={describeBin(summary)}
            accessibilityActions={MOVE_ACTIONS.map(({ name, label }) => ({ name, label }))}
            onAccessibilityAction={({ nativeEvent }) => performMoveAction(nativeEvent.actionName)}
            onPressIn={() => (wasDraggedRef.current = false)}
            onPress={() => !wasDraggedRef.current && router.push(`/bins/${summary.bin.id}`)}
            style={{ flex: 1 }}
          >
            <BinTile summary={summary} />
          </Touchable>
        </View>
      </GestureDetector>
    </View>
  );
}
