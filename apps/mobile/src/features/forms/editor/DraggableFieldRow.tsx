import type { FormField } from '@airfield/domain/forms/schemas';
import { clamp } from 'es-toolkit/math';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import Plus from 'lucide-react-native/icons/plus';
import { memo, useLayoutEffect, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { useEdgeScroll } from '../../../ui/form/useEdgeScroll.ts';
import { Icon } from '../../../ui/Icon.tsx';
import { IconButton } from '../../../ui/IconButton.tsx';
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
  /** Called with the index of a section heading. */
  onAddToSection: (index: number) => void;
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
  onAddToSection,
  onDrag,
  onDrop,
}: DraggableFieldRowProps): ReactElement {
  const colors = useColors();
  const height = TEXT_HEIGHT * useWindowDimensions().fontScale + SPACING.xl;
  const [pointer, setPointer] = useState<{ translationY: number; absoluteY: number } | null>(null);
  const scrolledDistance = useEdgeScroll(pointer?.absoluteY ?? null);
  const isSection = field.type === 'section';

  function getDragDistance(translationY: number): number {
    return clamp(translationY + scrolledDistance, -index * height, (rowCount - 1 - index) * height);
  }

  function getTargetIndex(translationY: number): number {
    return index + Math.round(getDragDistance(translationY) / height);
  }

  const targetIndex = pointer && getTargetIndex(pointer.translationY);
  useLayoutEffect(() => {
    if (targetIndex !== null) onDrag({ fromIndex: index, toIndex: targetIndex });
  }, [index, targetIndex, onDrag]);

  const dragGesture = usePanGesture({
    runOnJS: true,
    // Activates before the enclosing scroll view can take the touch.
    minDistance: 1,
    onUpdate: ({ translationY, absoluteY }) => setPointer({ translationY, absoluteY }),
    onDeactivate({ translationY, canceled }) {
      setPointer(null);
      onDrag(null);
      if (!canceled) onDrop({ fromIndex: index, toIndex: getTargetIndex(translationY) });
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
          transform: [{ translateY: pointer ? getDragDistance(pointer.translationY) : rowOffset * height }],
        },
        index > 0 && styles.divider,
        pointer && { zIndex: 1, backgroundColor: colors.primaryTint },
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
      {isSection && (
        <IconButton
          icon={Plus}
          label={`Add a field to ${field.label}`}
          color="primary"
          onPress={() => onAddToSection(index)}
        />
      )}
      <GestureDetector gesture={dragGesture}>
        <View accessible role="img" aria-label={`Drag ${field.label}`} style={[styles.handle, { height }]}>
          <Icon icon={GripVertical} color="textSecondary" />
        </View>
      </GestureDetector>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  divider: { borderTopWidth: 1 },
  content: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingLeft: SPACING.lg,
  },
  handle: { width: TOUCH_TARGET_SIZE, alignItems: 'center', justifyContent: 'center' },
});
