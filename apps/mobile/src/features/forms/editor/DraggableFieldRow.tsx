import type { FormField } from '@airfield/domain/forms/schemas';
import { clamp } from 'es-toolkit/math';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { Icon } from '../../../ui/Icon.tsx';
import { Column } from '../../../ui/layout.tsx';
import { Text } from '../../../ui/Text.tsx';
import { SPACING, TEXT_STYLES, TOUCH_TARGET_SIZE, useColors } from '../../../ui/theme.ts';
import { Touchable } from '../../../ui/Touchable.tsx';
import { describeField, FIELD_TYPES } from './fieldTypes.ts';

const TEXT_HEIGHT = TEXT_STYLES.rowTitle.lineHeight + TEXT_STYLES.caption.lineHeight;

export interface FieldMove {
  fromIndex: number;
  toIndex: number;
}

interface DraggableFieldRowProps {
  field: FormField;
  index: number;
  rowCount: number;
  /** -1 or 1 while the row makes room for another that is dragged past it, or else 0. */
  rowOffset: number;
  onPress: (index: number) => void;
  /** Called with null when the drag ends. */
  onDrag: (move: FieldMove | null) => void;
  onDrop: (move: FieldMove) => void;
}

/** All rows have one height, so a drag's distance gives its target index. */
export const DraggableFieldRow = memo(function DraggableFieldRow({
  field,
  index,
  rowCount,
  rowOffset,
  onPress,
  onDrag,
  onDrop,
}: DraggableFieldRowProps): ReactElement {
  const colors = useColors();
  const height = TEXT_HEIGHT * useWindowDimensions().fontScale + SPACING.xl;
  const [dragDistance, setDragDistance] = useState<number | null>(null);
  const isSection = field.type === 'section';

  function getMove(distance: number): FieldMove {
    return { fromIndex: index, toIndex: clamp(index + Math.round(distance / height), 0, rowCount - 1) };
  }

  const dragGesture = usePanGesture({
    runOnJS: true,
    // Activates before the enclosing scroll view can take the touch.
    minDistance: 1,
    onUpdate({ translationY }) {
      setDragDistance(clamp(translationY, -index * height, (rowCount - 1 - index) * height));
      onDrag(getMove(translationY));
    },
    onDeactivate({ translationY, canceled }) {
      setDragDistance(null);
      onDrag(null);
      if (!canceled) onDrop(getMove(translationY));
    },
  });

  return (
    <View
      style={[
        styles.row,
        {
          height,
          borderColor: colors.border,
          backgroundColor: isSection ? colors.muted : colors.surface,
          transform: [{ translateY: dragDistance ?? rowOffset * height }],
        },
        index > 0 && styles.divider,
        dragDistance !== null && { zIndex: 1, backgroundColor: colors.primaryTint },
      ]}
    >
      <Touchable aria-label={`Edit ${field.label}`} onPress={() => onPress(index)} style={styles.content}>
        <Icon icon={FIELD_TYPES[field.type].icon} color={isSection ? 'textSecondary' : 'primary'} />
        <Column fill>
          <Text variant={isSection ? 'heading' : 'body'} numberOfLines={1}>
            {field.label}
          </Text>
          {!isSection && (
            <Text variant="caption" numberOfLines={1}>
              {describeField(field)}
            </Text>
          )}
        </Column>
      </Touchable>
      <GestureDetector gesture={dragGesture}>
        <View accessible role="img" aria-label={`Drag ${field.label}`} style={[styles.handle, { height }]}>
          <Icon icon={GripVertical} color="textSecondary" />
        </View>
      </GestureDetector>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  divider: { borderTopWidth: 1 },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingLeft: SPACING.lg },
  handle: { width: TOUCH_TARGET_SIZE, alignItems: 'center', justifyContent: 'center' },
});
