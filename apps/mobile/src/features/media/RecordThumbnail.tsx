import type { ReactElement } from 'react';
import type { IconComponent } from '../../ui/Icon.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { RADIUS, type Tone } from '../../ui/theme.ts';
import { MediaImage } from './MediaImage.tsx';
import { useRecordFiles, type MediaRecord } from './queries.ts';

interface RecordThumbnailProps {
  record: MediaRecord;
  icon: IconComponent;
  tone?: Tone;
  size?: number;
}

/** Leads a list row with the record's first photo, or with an icon if it has none. */
export function RecordThumbnail({ record, icon, tone, size = 48 }: RecordThumbnailProps): ReactElement {
  const photo = useRecordFiles(record).find(({ kind }) => kind === 'photo');
  if (!photo) return <IconTile icon={icon} tone={tone} size={size} />;
  return (
    <MediaImage mediaId={photo.id} style={{ width: size, height: size, borderRadius: RADIUS.control }} />
  );
}
