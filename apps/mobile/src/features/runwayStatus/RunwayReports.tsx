import type { RunwayStatus } from '@airfield/domain/runwayStatus/rules';
import type { RunwayDebris } from '@airfield/domain/runwayStatus/schemas';
import { joinDetails } from '@airfield/domain/text/format';
import { formatAge } from '@airfield/domain/time/format';
import Bolt from 'lucide-react-native/icons/bolt';
import type { ReactElement } from 'react';
import { useAirportClock, usePermission } from '../../sync/airportContext.ts';
import { useActiveRecords } from '../../sync/useActiveRecords.ts';
import { Card } from '../../ui/Card.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { FodRow } from '../fod/FodRow.tsx';
import { fodCollection } from '../fod/queries.ts';
import { LightingSystemRow } from '../lighting/LightingSystemRow.tsx';
import { NotamRow } from '../notams/NotamRow.tsx';

function DebrisRow({ debris }: { debris: RunwayDebris }): ReactElement {
  const clock = useAirportClock();
  const report = useActiveRecords(fodCollection).data?.find(({ id }) => id === debris.id);
  if (usePermission('safety:write') && report) return <FodRow report={report} />;

  return (
    <ListRow
      title="Debris reported"
      subtitle={joinDetails(debris.locationName ?? 'No location given', formatAge(debris.foundAt, clock))}
      leading={<IconTile icon={Bolt} tone="danger" size={48} />}
    />
  );
}

/** The reports that decide a runway's status. */
export function RunwayReports({ status }: { status: RunwayStatus }): ReactElement {
  return (
    <Card>
      {status.debris.map((debris) => (
        <DebrisRow key={debris.id} debris={debris} />
      ))}
      {status.notams.map((notam) => (
        <NotamRow key={notam.id} notam={notam} />
      ))}
      {status.lightingSystems.map((system) => (
        <LightingSystemRow key={system.id} system={system} />
      ))}
    </Card>
  );
}
