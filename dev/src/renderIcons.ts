import path from 'node:path';
import sharp from 'sharp';

// Renders the app icon and the splash logo from apps/mobile/assets/logo.svg.

const ASSET_DIRECTORY = path.join(import.meta.dirname, '../../apps/mobile/assets');
const ICON_SIZE = 1024;
/** The logo keeps a margin for Android's icon masks, which the full-bleed icon does not need. */
const ICON_REGION = { left: 162, top: 162, width: 700, height: 700 };

const logo = sharp(path.join(ASSET_DIRECTORY, 'logo.svg'));
await logo.clone().toFile(path.join(ASSET_DIRECTORY, 'logo.png'));
await logo
  .extract(ICON_REGION)
  .resize(ICON_SIZE)
  .flatten({ background: '#0B1F3A' })
  .toFile(path.join(ASSET_DIRECTORY, 'icon.png'));
