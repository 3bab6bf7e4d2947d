import { listAnswerMediaIds, toAnnotation } from '@airfield/domain/forms/answers';
import { MAX_MEDIA_COUNT } from '@airfield/domain/media/rules';
import { without } from 'es-toolkit/array';
import PenLine from 'lucide-react-native/icons/pen-line';
import { use, useState, type ReactElement } from 'react';
import { Button, ButtonRow } from '../../../ui/Button.tsx';
import { MediaGrid } from '../../media/MediaGrid.tsx';
import { useMediaPicker } from '../../media/useMediaPicker.tsx';
import { AnnotatedPhoto } from '../annotation/AnnotatedPhoto.tsx';
import { AnnotationEditor } from '../annotation/AnnotationEditor.tsx';
import { AnswerFilesContext, useAnswerFiles } from '../answerFiles.ts';
import type { InputProps } from './inputProps.ts';

export function PhotoInput({ field, answer, onChange }: InputProps): ReactElement {
  const mediaIds = listAnswerMediaIds(field, answer);
  const files = useAnswerFiles(mediaIds);
  const { openPicker, pickerSheet } = useMediaPicker({
    maxCount: MAX_MEDIA_COUNT - use(AnswerFilesContext).length,
    isPhotoOnly: true,
    onPick: (pickedFiles) => onChange([...mediaIds, ...pickedFiles.map(({ id }) => id)], pickedFiles),
  });
  return (
    <>
      <MediaGrid
        files={files}
        addLabel="Add a photo"
        onAdd={openPicker}
        onDeselect={({ id }) => onChange(without(mediaIds, id))}
      />
      {pickerSheet}
    </>
  );
}

export function AnnotationInput({ field, answer, onChange }: InputProps): ReactElement {
  const [isEditing, setIsEditing] = useState(false);
  const annotation = answer === null ? null : toAnnotation(answer);
  const { openPicker, pickerSheet } = useMediaPicker({
    maxCount: Math.min(1, MAX_MEDIA_COUNT - use(AnswerFilesContext).length),
    isPhotoOnly: true,
    onPick: ([file]) => file && onChange({ mediaId: file.id, marks: [] }, [file]),
  });

  return (
    <>
      {annotation ? (
        <>
          <AnnotatedPhoto annotation={annotation} label={field.label} isInline />
          <ButtonRow>
            <Button
              label="Replace"
              accessibilityLabel={`Replace ${field.label}`}
              variant="muted"
              onPress={openPicker}
            />
            <Button
              label="Mark up"
              accessibilityLabel={`Mark up ${field.label}`}
              icon={PenLine}
              variant="tinted"
              onPress={() => setIsEditing(true)}
            />
          </ButtonRow>
        </>
      ) : (
        <MediaGrid files={[]} addLabel="Add a photo to mark up" onAdd={openPicker} />
      )}
      {pickerSheet}
      {annotation && isEditing && (
        <AnnotationEditor
          title={field.label}
          annotation={annotation}
          onChange={onChange}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
