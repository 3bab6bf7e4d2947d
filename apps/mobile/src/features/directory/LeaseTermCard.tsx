import { getElapsedRatio, isLeaseEnding } from '@airfield/domain/directory/rules';
import type { Lease } from '@airfield/domain/directory/schemas';
import { formatMoney } from '@airfield/domain/text/format';
import { formatDate } from '@airfield/domain/time/format';
import type { ReactElement } from 'react';
import { useAirport } from '../../sync/airportContext.ts';
import { useAirportDate } from '../../sync/useAirportDate.ts';
import { Card } from '../../ui/Card.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { ProgressBar } from '../../ui/ProgressBar.tsx';
import { Text } from '../../ui/Text.tsx';

/** A lease's rent, and how far its term has run. */
export function LeaseTermCard({ lease }: { lease: Lease }): ReactElement {
  const { currency } = useAirport();
  const today = useAirportDate();
  return (
    <Card isPadded>
      {lease.rentCents === null ? (
        <Text color="textSecondary">No rent recorded</Text>
      ) : (
        <Text variant="title">
          {formatMoney(lease.rentCents, currency)} <Text color="textSecondary">a {lease.rentPeriod}</Text>
        </Text>
      )}
      <ProgressBar
        label="Term elapsed"
        ratio={getElapsedRatio(lease, today)}
        tone={isLeaseEnding(lease, today) ? 'warning' : 'primary'}
      />
      <Row justify="space-between" align="flex-start">
        <Column fill>
          <Text variant="caption">First day</Text>
          <Text variant="bodyStrong">{formatDate(lease.startDate, 'utc')}</Text>
        </Column>
        <Column fill align="flex-end">
          <Text variant="caption">Last day</Text>
          <Text variant="bodyStrong">{formatDate(lease.endDate, 'utc')}</Text>
        </Column>
      </Row>
    </Card>
  );
}
