import path from 'node:path';

/** The demo airport's tile pack, which is bundled with the app. */
export const DEMO_TILE_PACK_PATH = path.join(
  import.meta.dirname,
  '../../../../apps/mobile/assets/tiles/KZHP.db',
);
