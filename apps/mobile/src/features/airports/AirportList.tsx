import type { MemberAirport } from '@airfield/domain/airports/schemas';
import { ROLE_LABELS } from '@airfield/domain/members/schemas';
import { joinDetails } from '@airfield/domain/text/format';
import { formatTime } from '@airfield/domain/time/format';
import TowerControl from 'lucide-react-native/icons/tower-control';
import type { ReactElement } from 'react';
import { useNow } from '../../sync/useNow.ts';
import { Badge } from '../../ui/Badge.tsx';
import { Card } from '../../ui/Card.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { LoadFallback } from '../../ui/LoadFallback.tsx';
import { isUsableAirport, useAirports } from './queries.ts';

interface AirportListProps {
  activeAirportId?: string;
  onSelect: (airport: MemberAirport) => void;
}

export function AirportList({ activeAirportId, onSelect }: AirportListProps): ReactElement {
  const state = useAirports();
  const now = useNow();
  if (state.status !== 'ready') return <LoadFallback state={state} />;

  const airports = state.data.filter(isUsableAirport);
  const action = { label: 'Check again', onPress: () => void state.refetch() };
  if (state.data.length === 0)
    return (
      <EmptyState
        icon={TowerControl}
        title="No airports yet"
        message="Ask a manager to add you to your airport."
        action={action}
      />
    );
  if (airports.length === 0)
    return (
      <EmptyState
        icon={TowerControl}
        title="This app is for supervisors"
        message="Your account is for field staff. Use the field app to run inspections and report findings."
        action={action}
      />
    );

  return (
    <Card>
      {airports.map((airport) => (
        <ListRow
          key={airport.id}
          title={airport.name}
          subtitle={joinDetails(
            airport.icao,
            ROLE_LABELS[airport.role],
            `${formatTime(now, airport.timezone)} local`,
          )}
          leading={<IconTile icon={TowerControl} />}
          trailing={airport.id === activeAirportId ? <Badge label="Current" tone="primary" /> : undefined}
          onPress={() => onSelect(airport)}
        />
      ))}
    </Card>
  );
}
