import type { Annotation } from '@airfield/domain/forms/annotation';
import { useState, type ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column } from '../../../ui/layout.tsx';
import { ModalScreen } from '../../../ui/ModalScreen.tsx';
import { SegmentedControl } from '../../../ui/SegmentedControl.tsx';
import { Touchable } from '../../../ui/Touchable.tsx';
import { useAnswerFiles } from '../answerFiles.ts';
import { AnnotatedPhoto } from './AnnotatedPhoto.tsx';

const MARK_OPTIONS = [
  { value: true, label: 'Marked up' },
  { value: false, label: 'Original' },
];

/** A marked-up photo. A tap enlarges it, and offers the original. */
export function AnnotationView({
  annotation,
  label,
}: {
  annotation: Annotation;
  label: string;
}): ReactElement {
  const insets = useSafeAreaInsets();
  const [file] = useAnswerFiles([annotation.mediaId]);
  const [isEnlarged, setIsEnlarged] = useState(false);
  const [showsMarks, setShowsMarks] = useState(true);
  return (
    <>
      <Touchable aria-label={`Enlarge ${label}`} onPress={() => setIsEnlarged(true)}>
        {/* The key reloads a photo that is uploaded after its answer. */}
        <AnnotatedPhoto key={file?.id} annotation={annotation} label={label} isInline />
      </Touchable>
      {isEnlarged && (
        <ModalScreen title={label} onClose={() => setIsEnlarged(false)}>
          <AnnotatedPhoto annotation={showsMarks ? annotation : { ...annotation, marks: [] }} label={label} />
          <Column padding="lg" style={{ marginBottom: insets.bottom }}>
            <SegmentedControl
              label="Show"
              options={MARK_OPTIONS}
              value={showsMarks}
              onChange={setShowsMarks}
            />
          </Column>
        </ModalScreen>
      )}
    </>
  );
}
