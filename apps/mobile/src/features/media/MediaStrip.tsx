import type { ReactElement } from 'react';
import { MediaGrid } from './MediaGrid.tsx';
import { useRecordFiles, type MediaRecord } from './queries.ts';

/** One row of a record's files, for a card. It renders nothing without files. */
export function MediaStrip({ record }: { record: MediaRecord }): ReactElement {
  return <MediaGrid files={useRecordFiles(record)} maxTileCount={3} />;
}
