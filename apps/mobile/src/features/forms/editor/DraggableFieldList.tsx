import type { FormField } from '@airfield/domain/forms/schemas';
import { clamp } from 'es-toolkit/math';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Card } from '../../../ui/Card.tsx';
import { useEdgeScroll } from '../../../ui/form/useEdgeScroll.ts';
import { SPACING, TEXT_STYLES } from '../../../ui/theme.ts';
import { DraggableFieldRow, FieldDragPreview, type FieldDrag } from './DraggableFieldRow.tsx';

const TEXT_HEIGHT = TEXT_STYLES.rowTitle.lineHeight + TEXT_STYLES.caption.lineHeight;

export interface FieldMove {
  fromIndex: number;
  toIndex: number;
}

interface DraggableFieldListProps {
  fields: FormField[];
  onPress: (index: number) => void;
  onAddToSection: (headingIndex: number) => void;
  onMove: (move: FieldMove) => void;
}

function getRowOffset(index: number, { fromIndex, toIndex }: FieldMove): number {
  if (index > fromIndex && index <= toIndex) return -1;
  return index < fromIndex && index >= toIndex ? 1 : 0;
}

/** All rows have one height, so a drag's distance gives its target index. */
export function DraggableFieldList({ fields, onMove, ...rowProps }: DraggableFieldListProps): ReactElement {
  const rowHeight = TEXT_HEIGHT * useWindowDimensions().fontScale + SPACING.xl;
  const [drag, setDrag] = useState<FieldDrag | null>(null);
  const scrolledDistance = useEdgeScroll(drag?.absoluteY ?? null);
  const draggedField = drag && fields[drag.fromIndex];

  function getPreviewTop({ fromIndex, translationY }: FieldDrag): number {
    return clamp(fromIndex * rowHeight + translationY + scrolledDistance, 0, (fields.length - 1) * rowHeight);
  }

  function getMove(fieldDrag: FieldDrag): FieldMove {
    return { fromIndex: fieldDrag.fromIndex, toIndex: Math.round(getPreviewTop(fieldDrag) / rowHeight) };
  }

  return (
    <Card>
      <View>
        {fields.map((field, index) => (
          <DraggableFieldRow
            key={field.key}
            {...rowProps}
            field={field}
            index={index}
            height={rowHeight}
            rowOffset={drag ? getRowOffset(index, getMove(drag)) : 0}
            isDragged={field === draggedField}
            onDrag={setDrag}
            onDrop={field === draggedField ? (finalDrag) => onMove(getMove(finalDrag)) : undefined}
          />
        ))}
        {/* Raising the row itself with zIndex would remount its native view, which cancels the gesture on iOS. */}
        {draggedField && (
          <FieldDragPreview field={draggedField} top={getPreviewTop(drag)} height={rowHeight} />
        )}
      </View>
    </Card>
  );
}
