import type { ScannerViewProps } from '@airfield/mobile/src/platform/mapServices.ts';
import decodeQrCode from 'jsqr';
import type { ReactElement } from 'react';

async function decodePicture(file: File): Promise<string> {
  const bitmap = await createImageBitmap(file);
  const { width, height } = bitmap;
  const context = new OffscreenCanvas(width, height).getContext('2d') as OffscreenCanvasRenderingContext2D;
  context.drawImage(bitmap, 0, 0);
  return decodeQrCode(context.getImageData(0, 0, width, height).data, width, height)?.data ?? '';
}

/** Stands in for the camera: it takes a picture of a QR code, or the code's text followed by Enter. */
export function BrowserScannerView({ onScan }: ScannerViewProps): ReactElement {
  return (
    <div style={{ display: 'grid', gap: 8, padding: 16, color: 'white' }}>
      <input
        aria-label="Scanner"
        placeholder="Text of a code"
        onKeyDown={(event) => event.key === 'Enter' && onScan(event.currentTarget.value)}
      />
      <input
        aria-label="Picture of a code"
        type="file"
        accept="image/*"
        onChange={({ target }) => target.files?.[0] && void decodePicture(target.files[0]).then(onScan)}
      />
    </div>
  );
}
