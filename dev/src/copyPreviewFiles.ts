import { cp } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';

const PUBLIC_DIRECTORY = path.join(import.meta.dirname, '../preview/public');
const RUNTIME_FILES = [
  'maplibre-gl/dist/maplibre-gl-worker.mjs',
  'maplibre-gl/dist/maplibre-gl-shared.mjs',
  'canvaskit-wasm/bin/full/canvaskit.wasm',
];

/** Copies the library files that the preview loads by URL into its public directory. */
export async function copyPreviewFiles(): Promise<void> {
  const { resolve } = createRequire(PUBLIC_DIRECTORY);
  for (const specifier of RUNTIME_FILES)
    await cp(resolve(specifier), path.join(PUBLIC_DIRECTORY, path.basename(specifier)));
}
