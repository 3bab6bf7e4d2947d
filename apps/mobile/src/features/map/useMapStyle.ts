import { isBaseLayer } from '@airfield/domain/assets/layers';
import { use, useMemo } from 'react';
import type { MapCamera, MapViewProps } from '../../platform/mapServices.ts';
import { useIsDarkTheme } from '../../ui/theme.ts';
import { useStableArray } from '../../ui/useStableArray.ts';
import { useAssetLayers, useAssetLookup } from '../assets/catalog.ts';
import { BaseMapContext } from './baseMap.ts';
import { DARK_MAP_COLORS, LIGHT_MAP_COLORS } from './mapColors.ts';
import {
  joinFeatures,
  serializeAssets,
  serializeGrid,
  serializeHeatPoints,
  serializeHighlight,
  serializeShape,
  serializeSurfaces,
} from './mapFeatures.ts';
import { buildStyleLayers, buildTileLayer, FIRST_PAVEMENT_LAYER_ID, type SourceId } from './mapStyle.ts';
import type { MapOverlays } from './overlays.ts';

type MapStyle = Pick<MapViewProps, 'backgroundColor' | 'sources' | 'tiles'>;

function useSource(
  id: SourceId,
  styleLayers: ReturnType<typeof buildStyleLayers>,
  features: string[],
): MapStyle['sources'][number] {
  const stableFeatures = useStableArray(features);
  return useMemo(
    () => ({ id, layers: styleLayers[id], data: joinFeatures(stableFeatures) }),
    [id, styleLayers, stableFeatures],
  );
}

/** Returns everything that the map's renderer draws. A source keeps its identity while its features do. */
export function useMapStyle(
  { shapes = [], heatPoints, highlights = [], layerNames = [] }: MapOverlays,
  camera: MapCamera,
): MapStyle {
  const colors = useIsDarkTheme() ? DARK_MAP_COLORS : LIGHT_MAP_COLORS;
  const { tilePack } = use(BaseMapContext);
  const layers = useAssetLayers();
  const getAsset = useAssetLookup();
  const styleLayers = useMemo(
    () => buildStyleLayers(colors, tilePack?.isImagery ?? false),
    [colors, tilePack],
  );

  const baseLayers = layers.filter(({ name }) => isBaseLayer(name));
  const assetLayers = layers.filter(({ name }) => !isBaseLayer(name) && layerNames.includes(name));
  const highlightFeatures = highlights.flatMap(({ assetId, tone }) => {
    const asset = getAsset(assetId);
    return asset ? serializeHighlight(asset, tone) : [];
  });

  const sources = useStableArray([
    useSource('grid', styleLayers, tilePack ? [] : [serializeGrid(camera)]),
    useSource(
      'surfaces',
      styleLayers,
      baseLayers.map((layer) => serializeSurfaces(layer.assets)),
    ),
    useSource(
      'assets',
      styleLayers,
      assetLayers.map((layer) => serializeAssets(layer.assets)),
    ),
    useSource('heat', styleLayers, heatPoints ? [serializeHeatPoints(heatPoints)] : []),
    useSource('overlays', styleLayers, [...highlightFeatures, ...shapes.map(serializeShape)]),
  ]);
  const tiles = useMemo(
    () =>
      tilePack && {
        ...tilePack,
        layer: buildTileLayer(colors, tilePack.isImagery),
        beforeLayerId: FIRST_PAVEMENT_LAYER_ID,
      },
    [colors, tilePack],
  );
  return { backgroundColor: colors.outside, sources, tiles };
}
