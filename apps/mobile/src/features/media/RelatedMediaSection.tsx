import type { ReactElement } from 'react';
import { Section } from '../../ui/Section.tsx';
import { MediaGrid } from './MediaGrid.tsx';
import { useRecordFiles, type MediaRecord } from './queries.ts';

/** Another record's files, to view only. It renders nothing without files. */
export function RelatedMediaSection({
  title,
  record,
}: {
  title: string;
  record: MediaRecord;
}): ReactElement | null {
  const files = useRecordFiles(record);
  if (files.length === 0) return null;
  return (
    <Section title={title}>
      <MediaGrid files={files} />
    </Section>
  );
}
