// Renders the demo airport's bundled tile pack from its layout.
import { rm } from 'node:fs/promises';
import { isBaseLayer } from '@airfield/domain/assets/layers';
import { convertFeatures } from '@airfield/server/features/assets/convertFeatures';
import { buildTilePack } from '@airfield/server/features/map/buildTilePack';
import { buildAirfield } from './demo/airfield/buildAirfield.ts';
import { DEMO_TILE_PACK_PATH } from './demo/airfield/tilePackPath.ts';

const baseAssets = convertFeatures(buildAirfield().features).assets.filter(({ layer }) => isBaseLayer(layer));
await rm(DEMO_TILE_PACK_PATH, { force: true });
await buildTilePack(baseAssets, DEMO_TILE_PACK_PATH);
