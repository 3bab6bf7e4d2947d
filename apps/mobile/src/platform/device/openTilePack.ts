import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';
import type { TilePackRequest } from '../mapServices.ts';

// Bundled packs are MBTiles files with the extension "db", which Metro treats as an asset.
const bundledPacks = require.context('../../../assets/tiles', false, /\.db$/);

function findBundledPack(checksum: string): Asset | undefined {
  return bundledPacks
    .keys()
    .map((key) => Asset.fromModule(bundledPacks<number>(key)))
    .find((asset) => asset.hash === checksum);
}

async function fetchPack(
  { checksum, url, getAccessToken }: TilePackRequest,
  destination: File,
): Promise<void> {
  const bundledPack = await findBundledPack(checksum)?.downloadAsync();
  if (bundledPack?.localUri) return new File(bundledPack.localUri).copy(destination);

  await File.downloadFileAsync(url, destination, {
    headers: { authorization: `Bearer ${await getAccessToken()}` },
  });
}

export async function openTilePack(request: TilePackRequest): Promise<string> {
  const directory = new Directory(Paths.document, 'tile-packs', request.airportId);
  const file = new File(directory, `${request.checksum}.mbtiles`);
  if (!file.exists) {
    // An interrupted transfer must not leave a partial file under the final name.
    const partialFile = new File(Paths.cache, `${request.checksum}-${Date.now()}.partial`);
    await fetchPack(request, partialFile);
    // Deleting the directory removes the airport's previous pack.
    if (directory.exists) directory.delete();
    directory.create({ intermediates: true });
    await partialFile.move(file);
  }
  return file.uri.replace('file://', 'mbtiles://');
}
