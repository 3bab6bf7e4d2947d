import { listNearbyDiscrepancies } from '@airfield/domain/discrepancies/nearbyDiscrepancies';
import type { Discrepancy, DiscrepancyFields } from '@airfield/domain/discrepancies/schemas';
import type { ReactElement } from 'react';
import { useActiveRecords } from '../../sync/useActiveRecords.ts';
import { Button, ButtonRow } from '../../ui/Button.tsx';
import { Card } from '../../ui/Card.tsx';
import { FieldFrame } from '../../ui/form/FieldFrame.tsx';
import { Column } from '../../ui/layout.tsx';
import { DiscrepancyRow } from './DiscrepancyRow.tsx';
import { discrepancyCollection } from './queries.ts';

const MAX_OFFER_COUNT = 3;

interface NearbyDiscrepanciesProps {
  report: Pick<DiscrepancyFields, 'lat' | 'lng' | 'assetId' | 'severity'> & { id: string };
  onSelect: (discrepancy: Discrepancy) => void;
}

/** Offers to add a report to an open discrepancy beside it. It renders nothing without one. */
export function NearbyDiscrepancies({ report, onSelect }: NearbyDiscrepanciesProps): ReactElement | null {
  const { data: openDiscrepancies = [] } = useActiveRecords(discrepancyCollection);
  const discrepancies = listNearbyDiscrepancies(report, openDiscrepancies).filter(
    ({ id }) => id !== report.id,
  );
  if (discrepancies.length === 0) return null;

  return (
    <FieldFrame
      label="Already reported here"
      hint="If it is the same, your words and photos are added to it."
    >
      {discrepancies.slice(0, MAX_OFFER_COUNT).map((discrepancy) => (
        <Card key={discrepancy.id}>
          <DiscrepancyRow discrepancy={discrepancy} />
          <Column padding="md">
            <ButtonRow>
              <Button
                label="Add to that discrepancy"
                variant="tinted"
                onPress={() => onSelect(discrepancy)}
              />
            </ButtonRow>
          </Column>
        </Card>
      ))}
    </FieldFrame>
  );
}
