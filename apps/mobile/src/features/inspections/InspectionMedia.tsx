import type { Discrepancy } from '@airfield/domain/discrepancies/schemas';
import type { Inspection } from '@airfield/domain/inspections/schemas';
import type { ReactElement } from 'react';
import { discrepancyCollection } from '../discrepancies/queries.ts';
import { MediaSection } from '../media/MediaSection.tsx';
import { RelatedMediaSection } from '../media/RelatedMediaSection.tsx';

/** The files of each discrepancy, then the inspection's own. */
export function InspectionMedia({
  inspection,
  discrepancies,
}: {
  inspection: Inspection;
  discrepancies: Discrepancy[];
}): ReactElement {
  return (
    <>
      {discrepancies.map((discrepancy) => (
        <RelatedMediaSection
          key={discrepancy.id}
          title={discrepancyCollection.getTitle(discrepancy)}
          record={discrepancy}
        />
      ))}
      <MediaSection
        entity="inspection"
        record={inspection}
        recordTitle={inspection.name}
        title="Inspection photos and files"
      />
    </>
  );
}
