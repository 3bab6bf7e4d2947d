import {
  canAttachMedia,
  canRemoveMedia,
  isMediaLocked,
  type MediaLockFields,
} from '@airfield/domain/media/access';
import { MAX_MEDIA_COUNT } from '@airfield/domain/media/rules';
import type { Media, MediaEntity, MediaFile } from '@airfield/domain/media/schemas';
import type { ReactElement } from 'react';
import { useIsReadOnly } from '../../sync/accountContext.ts';
import { useMembership } from '../../sync/airportContext.ts';
import { Section } from '../../ui/Section.tsx';
import { MediaGrid } from './MediaGrid.tsx';
import { useEnqueueUploads, useRemoveMedia } from './mutations.ts';
import { useRecordFiles } from './queries.ts';
import { useMediaPicker } from './useMediaPicker.tsx';

interface MediaSectionProps {
  entity: MediaEntity;
  record: MediaLockFields & { id: string; media: Media[] };
  recordTitle: string;
  title?: string;
}

/** A detail screen's files, which the member can view, add and remove as far as their role allows. */
export function MediaSection({
  entity,
  record,
  recordTitle,
  title = 'Photos and files',
}: MediaSectionProps): ReactElement | null {
  const membership = useMembership();
  const isReadOnly = useIsReadOnly();
  const files = useRecordFiles(record);
  const enqueueUploads = useEnqueueUploads();
  const removeMedia = useRemoveMedia();
  const target = { entity, recordId: record.id, recordTitle };
  const { openPicker, pickerSheet } = useMediaPicker({
    maxCount: MAX_MEDIA_COUNT - files.length,
    needsConfirmation: true,
    onPick: (pickedFiles) => enqueueUploads(target, pickedFiles),
  });
  const canAdd = !isReadOnly && canAttachMedia(membership, entity);

  function canRemove(file: MediaFile): boolean {
    const uploadedMedia = record.media.find(({ id }) => id === file.id);
    if (!uploadedMedia) return true;
    return !isReadOnly && !isMediaLocked(entity, record) && canRemoveMedia(membership, entity, uploadedMedia);
  }

  if (files.length === 0 && !canAdd) return null;
  return (
    <Section title={title}>
      <MediaGrid
        files={files}
        onAdd={canAdd ? openPicker : undefined}
        removal={{ canRemove, onRemove: (file) => removeMedia(target, file) }}
      />
      {pickerSheet}
    </Section>
  );
}
