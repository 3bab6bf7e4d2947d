import type { MapServices, PrintJob, TilePackRequest } from '@airfield/mobile/src/platform/mapServices.ts';
import { addProtocol, setWorkerUrl } from 'maplibre-gl';
import { BrowserMapView } from './BrowserMapView.tsx';
import { BrowserScannerView } from './BrowserScannerView.tsx';

/** A browser cannot open MBTiles, so it requests the pack's tiles one by one. */
function openTilePack({ checksum, url, getAccessToken }: TilePackRequest): Promise<string> {
  const protocol = `pack-${checksum}`;
  addProtocol(protocol, async (request) => {
    const response = await fetch(request.url.replace(`${protocol}:/`, url), {
      headers: { authorization: `Bearer ${await getAccessToken()}` },
    });
    return { data: await response.arrayBuffer() };
  });
  return Promise.resolve(`${protocol}://{z}/{x}/{y}`);
}

function printHtml({ html }: PrintJob): Promise<void> {
  document.getElementById('print-frame')?.remove();
  const frame = Object.assign(document.createElement('iframe'), {
    id: 'print-frame',
    hidden: true,
    srcdoc: html,
  });
  frame.addEventListener('load', () => frame.contentWindow?.print());
  document.body.append(frame);
  return Promise.resolve();
}

export function createMapServices(): MapServices {
  setWorkerUrl('/maplibre-gl-worker.mjs');
  return {
    MapView: BrowserMapView,
    openTilePack,
    getCurrentPosition: () =>
      new Promise((resolve) =>
        navigator.geolocation.getCurrentPosition(
          ({ coords }) => resolve([coords.longitude, coords.latitude]),
          (error) => resolve(error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable'),
        ),
      ),
    requestScannerAccess: () => Promise.resolve(true),
    ScannerView: BrowserScannerView,
    printHtml,
  };
}
