import type { RunwayStatus } from '@airfield/domain/runwayStatus/rules';
import { capitalizeText } from '@airfield/domain/text/format';
import { router, useLocalSearchParams } from 'expo-router';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { Fragment, useMemo, type ReactElement } from 'react';
import { usePermission } from '../../sync/airportContext.ts';
import { BottomBar } from '../../ui/BottomBar.tsx';
import { Button } from '../../ui/Button.tsx';
import { Card } from '../../ui/Card.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { FallbackScreen } from '../../ui/LoadFallback.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { ScrollContent } from '../../ui/ScrollContent.tsx';
import { Section } from '../../ui/Section.tsx';
import { Text } from '../../ui/Text.tsx';
import type { MapItem } from '../assets/mapItems.tsx';
import { SurfaceMap } from '../assets/SurfaceMap.tsx';
import { useOpenItems } from '../assets/useMapItems.ts';
import { useRunways } from '../assets/useRunways.ts';
import { LightingSystemRow } from '../lighting/LightingSystemRow.tsx';
import { useLightingSystems } from '../lighting/queries.ts';
import { useLocator } from '../map/useLocator.ts';
import { useClosureHighlights } from '../notams/queries.ts';
import { CONDITION_APPEARANCES } from './conditionAppearance.ts';
import { useRunwayStatuses, useStalenessLabel } from './queries.ts';
import { RunwayReports } from './RunwayReports.tsx';

function useRunwayItems(runwayName: string): MapItem[] {
  const openItems = useOpenItems();
  const { getLocationName } = useLocator();
  return useMemo(
    () => openItems.filter(({ position }) => getLocationName(position) === runwayName),
    [openItems, getLocationName, runwayName],
  );
}

function ConditionSummary({ condition }: Pick<RunwayStatus, 'condition'>): ReactElement {
  const stalenessLabel = useStalenessLabel();
  const { icon, tone, title, message } = CONDITION_APPEARANCES[condition];
  const shownTone = stalenessLabel ? 'neutral' : tone;
  return (
    <Row aria-live="polite" gap="md" padding="lg">
      <IconTile icon={icon} tone={shownTone} size={56} />
      <Column fill>
        <Text variant="title" role="heading" color={shownTone}>
          {title}
        </Text>
        {stalenessLabel ? <Text variant="label">{capitalizeText(stalenessLabel)}</Text> : null}
        <Text variant="caption">{message}</Text>
      </Column>
    </Row>
  );
}

function OpenWorkSection({ items }: { items: MapItem[] }): ReactElement | null {
  if (items.length === 0) return null;
  return (
    <Section title="Discrepancies and work">
      <Card>
        {items.map(({ id, summary }) => (
          <Fragment key={id}>{summary?.row}</Fragment>
        ))}
      </Card>
    </Section>
  );
}

function WorkingLightingSection({ runwayName }: { runwayName: string }): ReactElement | null {
  const { data: allSystems = [] } = useLightingSystems();
  const systems = allSystems.filter(
    (system) => system.runwayName === runwayName && system.level === 'within_limit',
  );
  if (systems.length === 0) return null;
  return (
    <Section title="Lighting within limits">
      <Card>
        {systems.map((system) => (
          <LightingSystemRow key={system.id} system={system} />
        ))}
      </Card>
    </Section>
  );
}

/** Shows everything that is logged for the runway in the route parameter `runwayName`. */
export function RunwayStatusScreen(): ReactElement {
  const { runwayName = 'Runway status' } = useLocalSearchParams<{ runwayName?: string }>();
  const canRecordNotam = usePermission('notam:write');
  const statuses = useRunwayStatuses();
  const items = useRunwayItems(runwayName);
  const closureHighlights = useClosureHighlights();
  const runway = useRunways().find(({ name }) => name === runwayName);
  const status = statuses.data?.find((candidate) => candidate.runwayName === runwayName);

  if (statuses.status !== 'ready') return <FallbackScreen title={runwayName} state={statuses} />;
  if (!runway || !status) return <FallbackScreen title={runwayName} state={{ status: 'not_found' }} />;

  const runwayHighlights =
    status.condition === 'closed'
      ? []
      : runway.assetIds.map((assetId) => ({ assetId, tone: 'primary' as const }));
  const debrisIds = status.debris.map(({ id }) => id);
  return (
    <Screen title={runwayName}>
      <ScrollContent onRefresh={statuses.refetch}>
        <Card>
          <ConditionSummary condition={status.condition} />
          <SurfaceMap
            isInCard
            title={runwayName}
            assetIds={runway.assetIds}
            highlights={[...runwayHighlights, ...closureHighlights]}
            markers={items}
          />
        </Card>
        {status.condition !== 'no_reports' && <RunwayReports status={status} />}
        <Text variant="caption">
          This comes from your airport’s own log. It does not include the tower’s or the FAA’s information.
        </Text>
        <OpenWorkSection items={items.filter(({ id, summary }) => summary && !debrisIds.includes(id))} />
        <WorkingLightingSection runwayName={runwayName} />
      </ScrollContent>
      {canRecordNotam && (
        <BottomBar>
          <Button
            label="Record a NOTAM"
            icon={Megaphone}
            onPress={() => router.push({ pathname: '/notams/new', params: { surfaceName: runwayName } })}
          />
        </BottomBar>
      )}
    </Screen>
  );
}
