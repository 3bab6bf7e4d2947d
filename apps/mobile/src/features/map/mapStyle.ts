import type {
  CircleLayerSpecification,
  FilterSpecification,
  LayerSpecification,
  RasterLayerSpecification,
} from '@maplibre/maplibre-react-native';
import { MAX_MAP_ZOOM } from '../../platform/mapServices.ts';
import { SIGN_COLORS } from '../../ui/theme.ts';
import type { MapColors } from './mapColors.ts';

// Features have the properties that `mapFeatures.ts` gives them: shape, kind, color, width and radius.

type NumberValue = NonNullable<CircleLayerSpecification['paint']>['circle-radius'];

export type SourceId = 'grid' | 'surfaces' | 'assets' | 'heat' | 'overlays';

/** Tiles are drawn over the ground and under this layer. */
export const FIRST_PAVEMENT_LAYER_ID = 'apron-area';

const ROUND_LINE = { 'line-cap': 'round', 'line-join': 'round' } as const;

function matchFeatures(shape: 'point' | 'line' | 'area', kind?: string): FilterSpecification {
  return kind
    ? ['all', ['==', ['get', 'shape'], shape], ['==', ['get', 'kind'], kind]]
    : ['==', ['get', 'shape'], shape];
}

/** Draws a line at its width on the ground, plus `minPixels` so that it stays visible from afar. */
function scaleToGround(minPixels: number): NumberValue {
  return ['interpolate', ['exponential', 2], ['zoom'], 0, minPixels, MAX_MAP_ZOOM, ['get', 'width']];
}

/** Interpolates between the values for the whole airfield, for one runway and for one fixture. */
function scaleWithZoom(far: number, middle: number, near: number): NumberValue {
  return ['interpolate', ['exponential', 1.4], ['zoom'], 12, far, 15, middle, 19, near];
}

function buildPavementLayers(
  kind: 'apron' | 'taxiway' | 'runway',
  colors: MapColors,
  opacity: number,
): LayerSpecification[] {
  return [
    {
      id: `${kind}-area`,
      source: 'surfaces',
      type: 'fill',
      filter: matchFeatures('area', kind),
      paint: { 'fill-color': colors[kind], 'fill-opacity': opacity },
    },
    {
      id: `${kind}-line`,
      source: 'surfaces',
      type: 'line',
      filter: matchFeatures('line', kind),
      layout: kind === 'taxiway' ? ROUND_LINE : { 'line-cap': 'butt' },
      paint: {
        'line-color': colors[kind],
        'line-opacity': opacity,
        'line-width': scaleToGround(kind === 'runway' ? 1.5 : 0.6),
      },
    },
  ];
}

function buildSurfaceLayers(colors: MapColors, hasImagery: boolean): LayerSpecification[] {
  const source = 'surfaces';
  const opacity = hasImagery ? 0.2 : 1;
  return [
    {
      id: 'ground',
      source,
      type: 'fill',
      filter: matchFeatures('area', 'boundary'),
      paint: { 'fill-color': colors.ground, 'fill-outline-color': colors.boundary },
    },
    ...buildPavementLayers('apron', colors, opacity),
    ...buildPavementLayers('taxiway', colors, opacity),
    {
      id: 'taxiway-centerline',
      source,
      type: 'line',
      filter: matchFeatures('line', 'taxiway'),
      minzoom: 13,
      paint: {
        'line-color': colors.taxiwayPaint,
        'line-width': scaleWithZoom(0.3, 1, 3),
        'line-opacity': opacity,
      },
    },
    ...buildPavementLayers('runway', colors, opacity),
    {
      id: 'runway-marking',
      source,
      type: 'line',
      filter: matchFeatures('line', 'marking'),
      minzoom: 13,
      paint: {
        'line-color': colors.runwayPaint,
        'line-width': scaleToGround(0.1),
        'line-opacity': 0.75 * opacity,
      },
    },
    {
      id: 'building',
      source,
      type: 'fill',
      filter: matchFeatures('area', 'building'),
      paint: {
        'fill-color': colors.building,
        'fill-outline-color': colors.buildingOutline,
        'fill-opacity': opacity,
      },
    },
    {
      id: 'surface-point',
      source,
      type: 'circle',
      filter: matchFeatures('point'),
      paint: { 'circle-color': colors.building, 'circle-radius': scaleWithZoom(1.5, 5, 16) },
    },
  ];
}

function buildAssetLayers(colors: MapColors): LayerSpecification[] {
  const source = 'assets';
  const buildDotLayer = (kind: string, radius: NumberValue): LayerSpecification => ({
    id: `asset-${kind}`,
    source,
    type: 'circle',
    filter: matchFeatures('point', kind),
    paint: {
      'circle-color': ['get', 'color'],
      'circle-radius': radius,
      'circle-stroke-color': colors.assetOutline,
      'circle-stroke-width': scaleWithZoom(0, 0.5, 1.5),
    },
  });
  return [
    {
      id: 'asset-area',
      source,
      type: 'fill',
      filter: matchFeatures('area'),
      paint: { 'fill-color': ['get', 'color'], 'fill-opacity': 0.4 },
    },
    {
      id: 'asset-line',
      source,
      type: 'line',
      paint: { 'line-color': ['get', 'color'], 'line-width': scaleWithZoom(0.8, 1.5, 4) },
    },
    {
      id: 'asset-glow',
      source,
      type: 'circle',
      filter: matchFeatures('point', 'light'),
      paint: {
        'circle-color': ['get', 'color'],
        'circle-radius': scaleWithZoom(2.2, 6, 22),
        'circle-blur': 1,
        'circle-opacity': colors.glowOpacity,
      },
    },
    buildDotLayer('light', scaleWithZoom(colors.farLightRadius, 1.9, 6)),
    buildDotLayer('equipment', scaleWithZoom(2, 4, 9)),
  ];
}

const HEAT_LAYER: LayerSpecification = {
  id: 'heat',
  source: 'heat',
  type: 'heatmap',
  paint: {
    'heatmap-weight': ['get', 'weight'],
    'heatmap-radius': scaleWithZoom(18, 32, 64),
    'heatmap-opacity': 0.8,
    // prettier-ignore
    'heatmap-color': [
      'interpolate', ['linear'], ['heatmap-density'],
      0, 'rgba(255, 201, 40, 0)', 0.25, 'rgba(255, 201, 40, 0.7)', 0.6, '#F07C1B', 1, '#C8102E',
    ],
  },
};

const OVERLAY_LAYERS: LayerSpecification[] = [
  {
    id: 'overlay-area',
    source: 'overlays',
    type: 'fill',
    filter: matchFeatures('area'),
    paint: { 'fill-color': ['get', 'color'], 'fill-opacity': 0.28 },
  },
  {
    id: 'overlay-pavement',
    source: 'overlays',
    type: 'line',
    filter: matchFeatures('line', 'pavement'),
    paint: { 'line-color': ['get', 'color'], 'line-opacity': 0.55, 'line-width': scaleToGround(4) },
  },
  {
    id: 'overlay-casing',
    source: 'overlays',
    type: 'line',
    filter: ['!=', ['get', 'kind'], 'pavement'],
    layout: ROUND_LINE,
    paint: { 'line-color': SIGN_COLORS.white, 'line-opacity': 0.8, 'line-width': 5 },
  },
  {
    id: 'overlay-line',
    source: 'overlays',
    type: 'line',
    filter: ['!=', ['get', 'kind'], 'pavement'],
    layout: ROUND_LINE,
    paint: { 'line-color': ['get', 'color'], 'line-width': 3 },
  },
  {
    id: 'overlay-point',
    source: 'overlays',
    type: 'circle',
    filter: matchFeatures('point'),
    paint: {
      'circle-color': ['get', 'color'],
      'circle-radius': ['get', 'radius'],
      'circle-stroke-color': SIGN_COLORS.white,
      'circle-stroke-width': 2,
    },
  },
];

/** Returns each source's style layers, in drawing order. */
export function buildStyleLayers(
  colors: MapColors,
  hasImagery: boolean,
): Record<SourceId, LayerSpecification[]> {
  return {
    grid: [{ id: 'grid', source: 'grid', type: 'line', paint: { 'line-color': colors.grid } }],
    surfaces: buildSurfaceLayers(colors, hasImagery),
    assets: buildAssetLayers(colors),
    heat: [HEAT_LAYER],
    overlays: OVERLAY_LAYERS,
  };
}

export function buildTileLayer(colors: MapColors, isImagery: boolean): RasterLayerSpecification {
  return {
    id: 'tiles',
    source: 'tiles',
    type: 'raster',
    paint: {
      'raster-brightness-max': isImagery ? colors.imageryBrightness : 1,
      'raster-opacity': isImagery ? 1 : colors.shadingOpacity,
    },
  };
}
