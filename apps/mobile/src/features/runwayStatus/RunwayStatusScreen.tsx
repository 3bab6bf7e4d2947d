import { RUNWAY_CONDITION_LABELS } from '@airfield/domain/runwayStatus/rules';
import type { RunwayDebris } from '@airfield/domain/runwayStatus/schemas';
import { joinDetails } from '@airfield/domain/text/format';
import { formatAge } from '@airfield/domain/time/format';
import { useLocalSearchParams } from 'expo-router';
import Bolt from 'lucide-react-native/icons/bolt';
import type { ReactElement } from 'react';
import { useAirportClock, usePermission } from '../../sync/airportContext.ts';
import { useActiveRecords } from '../../sync/useActiveRecords.ts';
import { Banner } from '../../ui/Banner.tsx';
import { Card } from '../../ui/Card.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { FallbackScreen } from '../../ui/LoadFallback.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { ScrollContent } from '../../ui/ScrollContent.tsx';
import { Text } from '../../ui/Text.tsx';
import { SurfaceMap } from '../assets/SurfaceMap.tsx';
import { useRunways } from '../assets/useRunways.ts';
import { FodRow } from '../fod/FodRow.tsx';
import { fodCollection } from '../fod/queries.ts';
import { LightingWarningRow } from '../lighting/LightingWarningRow.tsx';
import { NotamRow } from '../notams/NotamRow.tsx';
import { useClosureHighlights } from '../notams/queries.ts';
import { CONDITION_APPEARANCES } from './conditionAppearance.ts';
import { useRunwayStatuses, useStalenessLabel } from './queries.ts';

function DebrisRow({ debris }: { debris: RunwayDebris }): ReactElement {
  const clock = useAirportClock();
  const report = useActiveRecords(fodCollection).data?.find(({ id }) => id === debris.id);
  if (usePermission('safety:write') && report) return <FodRow report={report} />;

  return (
    <ListRow
      title="Debris reported"
      subtitle={joinDetails(debris.locationName ?? 'No location given', formatAge(debris.foundAt, clock))}
      leading={<IconTile icon={Bolt} tone="danger" />}
    />
  );
}

/** Shows the reports behind the status of the runway in the route parameter `runwayName`. */
export function RunwayStatusScreen(): ReactElement {
  const { runwayName = 'Runway status' } = useLocalSearchParams<{ runwayName?: string }>();
  const statuses = useRunwayStatuses();
  const stalenessLabel = useStalenessLabel();
  const closureHighlights = useClosureHighlights();
  const runway = useRunways().find(({ name }) => name === runwayName);
  const status = statuses.data?.find((candidate) => candidate.runwayName === runwayName);
  if (statuses.status !== 'ready') return <FallbackScreen title={runwayName} state={statuses} />;
  if (!runway || !status) return <FallbackScreen title={runwayName} state={{ status: 'not_found' }} />;

  const { icon, tone, message } = CONDITION_APPEARANCES[status.condition];
  return (
    <Screen title={runwayName}>
      <ScrollContent onRefresh={statuses.refetch}>
        <Banner
          icon={icon}
          tone={stalenessLabel ? 'neutral' : tone}
          title={joinDetails(RUNWAY_CONDITION_LABELS[status.condition], stalenessLabel)}
          message={message}
        />
        {status.condition !== 'no_reports' && (
          <Card>
            {status.debris.map((debris) => (
              <DebrisRow key={debris.id} debris={debris} />
            ))}
            {status.lightingSystems.map((system) => (
              <LightingWarningRow key={system.id} system={system} />
            ))}
            {status.notams.map((notam) => (
              <NotamRow key={notam.id} notam={notam} />
            ))}
          </Card>
        )}
        <SurfaceMap title={runwayName} assetIds={runway.assetIds} highlights={closureHighlights} />
        <Text variant="caption">
          This comes from your airport’s own log. It does not include the tower’s or the FAA’s information.
        </Text>
      </ScrollContent>
    </Screen>
  );
}
