import type { FormField } from '@airfield/domain/forms/schemas';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { Icon } from '../../../ui/Icon.tsx';
import { IconButton } from '../../../ui/IconButton.tsx';
import { Column } from '../../../ui/layout.tsx';
import { Text } from '../../../ui/Text.tsx';
import { SPACING, TOUCH_TARGET_SIZE, useColors } from '../../../ui/theme.ts';
import { Touchable } from '../../../ui/Touchable.tsx';
import { describeField, FIELD_TYPES } from './fieldTypes.ts';

export interface FieldDrag {
  fromIndex: number;
  translationY: number;
  /** The pointer's position in the window. */
  absoluteY: number;
}

function FieldSummary({ field }: { field: FormField }): ReactElement {
  const isSection = field.type === 'section';
  return (
    <>
      <Icon icon={FIELD_TYPES[field.type].icon} color={isSection ? 'textSecondary' : 'primary'} />
      <Column fill>
        <Text variant={isSection ? 'heading' : 'body'} numberOfLines={1}>
          {field.label}
        </Text>
        {!isSection && (
          <View style={styles.caption}>
            <Text variant="caption" numberOfLines={1}>
              {describeField(field)}
            </Text>
          </View>
        )}
      </Column>
    </>
  );
}

/** The copy of a dragged row that follows the pointer. */
export function FieldDragPreview({
  field,
  top,
  height,
}: {
  field: FormField;
  top: number;
  height: number;
}): ReactElement {
  const colors = useColors();
  return (
    <View
      aria-hidden
      style={[styles.row, styles.preview, { top, height, backgroundColor: colors.primaryTint }]}
    >
      <View style={styles.content}>
        <FieldSummary field={field} />
      </View>
      <View style={styles.handle}>
        <Icon icon={GripVertical} color="primary" />
      </View>
    </View>
  );
}

interface DraggableFieldRowProps {
  field: FormField;
  index: number;
  height: number;
  /** -1 or 1 while the row makes room for another that is dragged past it, or else 0. */
  rowOffset: number;
  isDragged: boolean;
  onPress: (index: number) => void;
  onAddToSection: (headingIndex: number) => void;
  /** Called with null when the drag ends. */
  onDrag: (drag: FieldDrag | null) => void;
  onDrop?: (drag: FieldDrag) => void;
}

export const DraggableFieldRow = memo(function DraggableFieldRow({
  field,
  index,
  height,
  rowOffset,
  isDragged,
  onPress,
  onAddToSection,
  onDrag,
  onDrop,
}: DraggableFieldRowProps): ReactElement {
  const colors = useColors();
  const isSection = field.type === 'section';

  const dragGesture = usePanGesture({
    runOnJS: true,
    // Activates before the enclosing scroll view can take the touch.
    minDistance: 1,
    onUpdate: ({ translationY, absoluteY }) => onDrag({ fromIndex: index, translationY, absoluteY }),
    onDeactivate({ translationY, absoluteY, canceled }) {
      onDrag(null);
      if (!canceled) onDrop?.({ fromIndex: index, translationY, absoluteY });
    },
  });

  return (
    <View
      collapsable={false}
      style={[
        styles.row,
        {
          height,
          opacity: isDragged ? 0 : 1,
          borderColor: colors.border,
          backgroundColor: isSection ? colors.muted : colors.surface,
          transform: [{ translateY: rowOffset * height }],
        },
        index > 0 && styles.divider,
      ]}
    >
      <Touchable aria-label={`Edit ${field.label}`} onPress={() => onPress(index)} style={styles.content}>
        <FieldSummary field={field} />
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
  preview: {
    position: 'absolute',
    left: 0,
    right: 0,
    pointerEvents: 'none',
    boxShadow: '0 2px 8px rgba(9, 15, 25, 0.25)',
  },
  divider: { borderTopWidth: 1 },
  content: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingLeft: SPACING.lg,
  },
  // Extends into the handle's empty margin, so that the longest caption fits at 320 points.
  caption: { marginRight: -SPACING.lg },
  handle: { width: TOUCH_TARGET_SIZE, alignItems: 'center', justifyContent: 'center' },
});
