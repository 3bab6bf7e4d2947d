import { getDesignator } from '@airfield/domain/assets/locationSign';
import { listLightIds } from '@airfield/domain/lighting/groupLights';
import { evaluateSystem, type EvaluatedSystem } from '@airfield/domain/lighting/limits';
import {
  formatSystemName,
  getSystemType,
  LIGHTING_LIMIT_CITATION,
} from '@airfield/domain/lighting/systemTypes';
import { capitalizeText } from '@airfield/domain/text/format';
import { compact, difference, intersection } from 'es-toolkit/array';
import { router } from 'expo-router';
import Package from 'lucide-react-native/icons/package';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { usePermission } from '../../sync/airportContext.ts';
import { useActiveRecords } from '../../sync/useActiveRecords.ts';
import { Badge } from '../../ui/Badge.tsx';
import { Card } from '../../ui/Card.tsx';
import { DetailRow } from '../../ui/DetailRow.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { Column } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { FallbackScreen } from '../../ui/LoadFallback.tsx';
import { LocationBadge } from '../../ui/LocationBadge.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { ScrollContent } from '../../ui/ScrollContent.tsx';
import { Section } from '../../ui/Section.tsx';
import { Text } from '../../ui/Text.tsx';
import { buildAssetMarker } from '../assets/assetAppearance.ts';
import { AssetRow } from '../assets/AssetRow.tsx';
import { useAssetCatalog, useAssetLookup } from '../assets/catalog.ts';
import { SurfaceMap } from '../assets/SurfaceMap.tsx';
import { RecordHeading } from '../records/RecordHeading.tsx';
import { RouteRecord } from '../records/RouteRecord.tsx';
import { workOrderCollection } from '../workOrders/queries.ts';
import { WorkOrderLinkRow } from '../workOrders/WorkOrderLinkRow.tsx';
import { LampStrip } from './LampStrip.tsx';
import { LEVEL_BADGES } from './levelAppearance.ts';
import { LimitSummary } from './LimitSummary.tsx';
import { lightingSystemCollection, useFailedAssetIds, useSpareLamps } from './queries.ts';
import { RepairBar } from './RepairBar.tsx';

function LimitSection({ system }: { system: EvaluatedSystem }): ReactElement {
  const spareLamps = useSpareLamps(system);
  return (
    <Section title="Limits and spares">
      <Card>
        <DetailRow label="Minimum working" value={`${system.minWorkingPercent}%`} />
        <DetailRow label="Warn at" value={`${system.adjacentWarningCount} out side by side`} />
        {system.sparePartId === null && <DetailRow label="Spare lamp" value="Not chosen" />}
        {spareLamps && (
          <ListRow
            title={spareLamps.part.name}
            subtitle={spareLamps.caption}
            leading={<IconTile icon={Package} />}
            onPress={() => router.push(`/parts/${spareLamps.part.id}`)}
          />
        )}
      </Card>
      <Text variant="caption">
        The default is {getSystemType(system.layer).defaultMinWorkingPercent}% ({LIGHTING_LIMIT_CITATION}).
        Your certification manual sets the limit that applies.
      </Text>
    </Section>
  );
}

function SystemDetail({
  system,
  onRefresh,
}: {
  system: EvaluatedSystem;
  onRefresh: () => Promise<unknown>;
}): ReactElement {
  const canEdit = usePermission('settings:write');
  const { data: activeWorkOrders } = useActiveRecords(workOrderCollection);
  const failedLights = compact(system.failedLightIds.map(useAssetLookup()));
  const workOrders = (activeWorkOrders ?? []).filter(
    ({ assetIds, status }) =>
      status !== 'rejected' && intersection(assetIds, system.failedLightIds).length > 0,
  );
  const unorderedLightIds = difference(
    system.failedLightIds,
    workOrders.flatMap((workOrder) => workOrder.assetIds),
  );
  const [firstRunwayEnd] = getDesignator(system.runwayName).split('-');
  const name = formatSystemName(system);

  return (
    <Screen
      title="Lighting system"
      actions={
        canEdit && (
          <IconButton
            icon={Pencil}
            label="Edit limits and lights"
            onPress={() => router.push(`/lighting-systems/${system.id}/edit`)}
          />
        )
      }
    >
      <ScrollContent onRefresh={onRefresh}>
        <RecordHeading recordId={system.id} title={name}>
          <LocationBadge locationName={system.runwayName} />
          <Badge {...LEVEL_BADGES[system.level]} />
        </RecordHeading>
        <LimitSummary system={system}>
          {system.rows.map(({ side, lightIds }) => (
            <Column key={side} gap="xs">
              {side !== 'center' && (
                <Text variant="caption">
                  {capitalizeText(side)} side, from {firstRunwayEnd}
                </Text>
              )}
              <LampStrip system={system} lightIds={lightIds} />
            </Column>
          ))}
        </LimitSummary>
        {workOrders.length > 0 && (
          <Card>
            {workOrders.map(({ id }) => (
              <WorkOrderLinkRow key={id} workOrderId={id} />
            ))}
          </Card>
        )}
        <SurfaceMap
          title={name}
          assetIds={listLightIds(system)}
          layerNames={[system.layer]}
          markers={failedLights.map((light) => buildAssetMarker(light))}
        />
        {failedLights.length > 0 && (
          <Section title="Lights out">
            <Card>
              {failedLights.map((light) => (
                <AssetRow key={light.id} asset={light} onPress={() => router.push(`/assets/${light.id}`)} />
              ))}
            </Card>
          </Section>
        )}
        <LimitSection system={system} />
      </ScrollContent>
      {activeWorkOrders && unorderedLightIds.length > 0 && (
        <RepairBar system={system} lightIds={unorderedLightIds} />
      )}
    </Screen>
  );
}

export function LightingSystemScreen(): ReactElement {
  const catalog = useAssetCatalog();
  const failedIds = useFailedAssetIds();
  if (catalog.status !== 'ready') return <FallbackScreen title="Lighting system" state={catalog} />;

  return (
    <RouteRecord collection={lightingSystemCollection}>
      {(system, refetch) => (
        <SystemDetail
          system={evaluateSystem(system, failedIds)}
          onRefresh={() => Promise.all([refetch(), catalog.refetch()])}
        />
      )}
    </RouteRecord>
  );
}
