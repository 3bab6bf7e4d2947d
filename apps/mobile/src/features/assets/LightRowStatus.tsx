import type { AssetSummary } from '@airfield/domain/assets/schemas';
import type { LightRow } from '@airfield/domain/lighting/schemas';
import { clamp } from 'es-toolkit/math';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Touchable } from '../../ui/Touchable.tsx';
import { LampStrip } from '../lighting/LampStrip.tsx';
import { LimitSummary } from '../lighting/LimitSummary.tsx';
import { useLightingSystems } from '../lighting/queries.ts';

const SHOWN_LIGHT_COUNT = 17;

/** Shows a runway light among its neighbors, with its system's limit. It renders nothing for any other asset. */
export function LightRowStatus({ asset }: { asset: AssetSummary }): ReactElement | null {
  const includesAsset = (row: LightRow): boolean => row.lightIds.includes(asset.id);
  const system = useLightingSystems().data?.find(({ rows }) => rows.some(includesAsset));
  const lightIds = system?.rows.find(includesAsset)?.lightIds;
  if (!system || !lightIds) return null;

  const centeredIndex = lightIds.indexOf(asset.id) - Math.floor(SHOWN_LIGHT_COUNT / 2);
  const startIndex = clamp(centeredIndex, 0, Math.max(0, lightIds.length - SHOWN_LIGHT_COUNT));
  return (
    <Touchable onPress={() => router.push(`/lighting-systems/${system.id}`)}>
      <LimitSummary system={system}>
        <LampStrip
          system={system}
          lightIds={lightIds.slice(startIndex, startIndex + SHOWN_LIGHT_COUNT)}
          selectedId={asset.id}
          justify="space-around"
        />
      </LimitSummary>
    </Touchable>
  );
}
