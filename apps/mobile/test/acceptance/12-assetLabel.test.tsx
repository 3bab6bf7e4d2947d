import { createAsset } from '@airfield/testing/factories/assets';
import decodeQrCode from 'jsqr';
import sharp from 'sharp';
import { createAirport, renderApp } from '../renderApp.tsx';
import { press } from '../userActions.ts';

/** Renders the printed label at 3 × 1 in, in black and white as a thermal printer does, and decodes it. */
async function decodeLabel(html: string, dotsPerInch: number) {
  const [svg] = /<svg.*<\/svg>/s.exec(html);
  const [width, height] = [3 * dotsPerInch, dotsPerInch];
  const pixels = await sharp(Buffer.from(svg))
    .resize(width, height)
    .threshold()
    .ensureAlpha()
    .raw()
    .toBuffer();
  return decodeQrCode(new Uint8ClampedArray(pixels), width, height)?.data;
}

it.each([
  [300, 'Windsock 3'],
  [
    203,
    'Runway 10L-28R precision approach path indicator, inboard light housing assembly, north of Taxiway A2 near the glideslope',
  ],
])(
  "acceptance check 12: Print QR gives a code that decodes to the asset's id at %i dpi",
  async (dotsPerInch, name) => {
    const airport = await createAirport();
    const asset = await createAsset(airport, { name });
    const phone = await renderApp(airport.supervisor, `/assets/${asset.id}`);

    await press('Print QR');
    await press('Print 1 label');

    expect(await decodeLabel(phone.map.printJobs[0].html, dotsPerInch)).toBe(asset.id);
  },
);
