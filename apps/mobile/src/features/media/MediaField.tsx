import { MAX_MEDIA_COUNT } from '@airfield/domain/media/rules';
import type { MediaFile } from '@airfield/domain/media/schemas';
import { formatCount } from '@airfield/domain/text/format';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { FieldFrame } from '../../ui/form/FieldFrame.tsx';
import { useField, type FieldProps } from '../../ui/form/useField.ts';
import { MediaGrid } from './MediaGrid.tsx';
import { useRecordFiles, type MediaRecord } from './queries.ts';
import { useMediaPicker } from './useMediaPicker.tsx';

interface MediaFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  /** The record that the form edits, whose files count towards the limit. */
  record?: MediaRecord;
  maxCount?: number;
  isPhotoOnly?: boolean;
}

/** Holds newly picked files (`mediaFilesSchema`). On save, pass them to `useEnqueueUploads`. */
export function MediaField<Values extends FieldValues>({
  record,
  maxCount = MAX_MEDIA_COUNT,
  isPhotoOnly,
  ...fieldProps
}: MediaFieldProps<Values>): ReactElement {
  const { value: files, setValue, frameProps } = useField<Values, MediaFile[]>(fieldProps);
  const attachedCount = useRecordFiles(...(record ? [record] : [])).length;
  const { openPicker, pickerSheet } = useMediaPicker({
    maxCount: Math.min(maxCount, MAX_MEDIA_COUNT - attachedCount) - files.length,
    isPhotoOnly,
    onPick: (pickedFiles) => setValue([...files, ...pickedFiles]),
  });
  const attachedHint =
    attachedCount > 0 ? `${formatCount(attachedCount, 'file is', 'files are')} already attached.` : undefined;

  return (
    <FieldFrame {...frameProps} hint={frameProps.hint ?? attachedHint}>
      <MediaGrid
        files={files}
        addLabel={isPhotoOnly ? 'Add a photo' : undefined}
        onAdd={files.length < maxCount ? openPicker : undefined}
        onDeselect={(file) => setValue(files.filter(({ id }) => id !== file.id))}
      />
      {pickerSheet}
    </FieldFrame>
  );
}
