import {
  extendMark,
  MARK_COLORS,
  MAX_MARK_COUNT,
  type Annotation,
  type Mark,
} from '@airfield/domain/forms/annotation';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BottomBar } from '../../../ui/BottomBar.tsx';
import { Button } from '../../../ui/Button.tsx';
import { DrawingSurface } from '../../../ui/DrawingSurface.tsx';
import { IconButton } from '../../../ui/IconButton.tsx';
import { Column, Row } from '../../../ui/layout.tsx';
import { ModalScreen } from '../../../ui/ModalScreen.tsx';
import { toOptions } from '../../../ui/OptionSheet.tsx';
import { SegmentedControl } from '../../../ui/SegmentedControl.tsx';
import { Text } from '../../../ui/Text.tsx';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE, useColors } from '../../../ui/theme.ts';
import { Touchable } from '../../../ui/Touchable.tsx';
import { AnnotatedPhoto, type PhotoSize } from './AnnotatedPhoto.tsx';

const TOOL_OPTIONS = toOptions<Mark['tool']>({ pen: 'Pen', arrow: 'Arrow', circle: 'Circle' });
const COLOR_OPTIONS = toOptions<Mark['color']>({
  red: 'Red',
  yellow: 'Yellow',
  blue: 'Blue',
  white: 'White',
});

interface AnnotationEditorProps {
  title: string;
  annotation: Annotation;
  /** Called after each mark, so closing the editor loses nothing. */
  onChange: (annotation: Annotation) => void;
  onClose: () => void;
}

export function AnnotationEditor({
  title,
  annotation,
  onChange,
  onClose,
}: AnnotationEditorProps): ReactElement {
  const colors = useColors();
  const [tool, setTool] = useState<Mark['tool']>('pen');
  const [color, setColor] = useState<Mark['color']>('red');
  const [activeMark, setActiveMark] = useState<Mark | null>(null);
  // Several touch events can arrive between two renders.
  const activeMarkRef = useRef(activeMark);
  const { marks } = annotation;
  const isFull = marks.length >= MAX_MARK_COUNT;

  function updateActiveMark(mark: Mark | null): void {
    activeMarkRef.current = mark;
    setActiveMark(mark);
  }

  function finishMark(): void {
    const mark = activeMarkRef.current;
    if (mark && mark.points.length > 1) onChange({ ...annotation, marks: [...marks, mark] });
    updateActiveMark(null);
  }

  const renderDrawingArea = (size: PhotoSize): ReactElement => (
    <DrawingSurface
      label="Drawing area"
      size={size}
      isDisabled={isFull}
      onStrokeStart={(point) => updateActiveMark({ tool, color, points: [point] })}
      onStrokeMove={(point) =>
        updateActiveMark(activeMarkRef.current && extendMark(activeMarkRef.current, point))
      }
      onStrokeEnd={finishMark}
    />
  );

  const undoButton = (
    <IconButton
      icon={Undo2}
      label="Undo"
      isDisabled={marks.length === 0}
      onPress={() => onChange({ ...annotation, marks: marks.slice(0, -1) })}
    />
  );

  return (
    <ModalScreen title={title} actions={undoButton} onClose={onClose}>
      <AnnotatedPhoto
        annotation={{ ...annotation, marks: activeMark ? [...marks, activeMark] : marks }}
        label={title}
        renderOverlay={renderDrawingArea}
      />
      <Column gap="md" padding="lg">
        <Text variant="caption" align="center">
          {isFull
            ? 'No more marks fit. Undo one to draw another.'
            : 'Drag to draw. The original photo is kept.'}
        </Text>
        <SegmentedControl label="Tool" options={TOOL_OPTIONS} value={tool} onChange={setTool} />
        <Row role="radiogroup" justify="center" gap="md">
          {COLOR_OPTIONS.map(({ value, label }) => (
            <Touchable
              key={value}
              role="radio"
              aria-label={label}
              aria-checked={value === color}
              onPress={() => setColor(value)}
              style={[styles.colorButton, { borderColor: value === color ? colors.primary : 'transparent' }]}
            >
              <View
                style={[
                  styles.swatch,
                  { backgroundColor: MARK_COLORS[value], borderColor: colors.textSecondary },
                ]}
              />
            </Touchable>
          ))}
        </Row>
      </Column>
      <BottomBar>
        <Button label="Done" onPress={onClose} />
      </BottomBar>
    </ModalScreen>
  );
}

const styles = StyleSheet.create({
  colorButton: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    padding: SPACING.xs,
    borderWidth: 3,
    borderRadius: RADIUS.pill,
  },
  swatch: { flex: 1, borderWidth: 1, borderRadius: RADIUS.pill },
});
