import { getLayerKind, getLayerTag, type LayerKind } from '@airfield/domain/assets/layers';
import type { Tone } from '../../ui/theme.ts';

export const LIGHT_MAP_COLORS = {
  outside: '#E4EAF0',
  grid: '#D5DDE6',
  ground: '#DFEBD8',
  boundary: '#BFD2B6',
  apron: '#CDD3DB',
  taxiway: '#B7BEC9',
  runway: '#414A58',
  building: '#9CA9BC',
  buildingOutline: '#8492A8',
  taxiwayPaint: '#F7D250',
  runwayPaint: '#F3F5F9',
  assetOutline: 'rgba(14, 26, 43, 0.6)',
  glowOpacity: 0,
  farLightRadius: 0.4,
  imageryBrightness: 1,
  shadingOpacity: 1,
};
export type MapColors = typeof LIGHT_MAP_COLORS;

export const DARK_MAP_COLORS: MapColors = {
  outside: '#080D16',
  grid: '#131C2A',
  ground: '#101E26',
  boundary: '#1D3038',
  apron: '#222E40',
  taxiway: '#323F54',
  runway: '#424F65',
  building: '#445774',
  buildingOutline: '#4C5F7D',
  taxiwayPaint: '#8F7A2E',
  runwayPaint: '#8793A6',
  assetOutline: 'rgba(8, 13, 22, 0)',
  glowOpacity: 0.3,
  farLightRadius: 0.8,
  imageryBrightness: 0.55,
  shadingOpacity: 0.4,
};

/** Saturated in both themes, so that white symbols on them keep their contrast. */
export const MARKER_COLORS: Record<Tone, string> = {
  primary: '#1F62EB',
  danger: '#C8102E',
  warning: '#A86400',
  success: '#12804C',
  review: '#7447DB',
  neutral: '#5B6A84',
};

/** Lights have the color that they show on the airfield. */
const COLORS_BY_LAYER_TAG: Partial<Record<string, string>> = {
  rwe: '#FFE9A8',
  rwt: '#3DDC84',
  txc: '#3DDC84',
  txe: '#4D94FF',
  papi: '#FF6B61',
  holding_position: '#E8890C',
};
const COLORS_BY_LAYER_KIND: Partial<Record<LayerKind, string>> = {
  light: '#FFFFFF',
  sign: '#FFC928',
  stand: '#6C8FD0',
};

export function getAssetColor(layerName: string): string {
  return (
    COLORS_BY_LAYER_TAG[getLayerTag(layerName)] ?? COLORS_BY_LAYER_KIND[getLayerKind(layerName)] ?? '#9B7BF0'
  );
}
