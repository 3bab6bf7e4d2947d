import type { ScannerViewProps } from '@airfield/mobile/src/platform/mapServices.ts';
import { DARK_COLORS, FONTS, RADIUS, SPACING } from '@airfield/mobile/src/ui/theme.ts';
import decodeQrCode from 'jsqr';
import type { CSSProperties, ReactElement } from 'react';

const CONTROL_STYLE: CSSProperties = {
  padding: SPACING.md,
  border: 0,
  borderRadius: RADIUS.control,
  background: DARK_COLORS.muted,
  color: DARK_COLORS.text,
  fontFamily: FONTS.medium,
  fontSize: 13,
};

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
    <div style={{ display: 'flex', gap: SPACING.sm, padding: SPACING.md, colorScheme: 'dark' }}>
      <input
        aria-label="Scanner"
        placeholder="Text of a code"
        onKeyDown={(event) => event.key === 'Enter' && onScan(event.currentTarget.value)}
        style={{ ...CONTROL_STYLE, flex: 1, minWidth: 0 }}
      />
      <label style={{ ...CONTROL_STYLE, cursor: 'pointer' }}>
        Picture
        <input
          aria-label="Picture of a code"
          type="file"
          accept="image/*"
          hidden
          onChange={({ target }) => target.files?.[0] && void decodePicture(target.files[0]).then(onScan)}
        />
      </label>
    </div>
  );
}
