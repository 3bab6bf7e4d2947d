import sharp from 'sharp';

const WIDTH = 1600;
const HEIGHT = 900;
const INK_COLOR = '#33415C';

type Room = [label: string, x: number, y: number, width: number, height: number, color: string];

const ROOMS_BY_FLOOR = {
  Arrivals: [
    ['Baggage handling', 80, 80, 1000, 190, '#E3E7EE'],
    ['Plant room', 1100, 80, 420, 190, '#E3E7EE'],
    ['Claim 1', 120, 330, 280, 230, '#D7E6FF'],
    ['Claim 2', 450, 330, 280, 230, '#D7E6FF'],
    ['Claim 3', 780, 330, 280, 230, '#D7E6FF'],
    ['Restrooms', 1240, 290, 280, 270, '#E6DDFB'],
    ['Rental cars', 80, 660, 440, 160, '#FFEBC2'],
    ['Exit to curb', 600, 720, 400, 100, '#D9F1E3'],
    ['Café', 1080, 660, 440, 160, '#FFEBC2'],
  ],
  Departures: [
    ['Gates 1–2', 80, 80, 345, 220, '#D7E6FF'],
    ['Gates 3–4', 445, 80, 345, 220, '#D7E6FF'],
    ['Gates 5–6', 810, 80, 345, 220, '#D7E6FF'],
    ['Gates 7–8', 1175, 80, 345, 220, '#D7E6FF'],
    ['Shops', 80, 400, 400, 180, '#FFEBC2'],
    ['Security', 560, 400, 480, 180, '#FBDCDC'],
    ['Restrooms', 1120, 400, 400, 180, '#E6DDFB'],
    ['Check-in', 80, 670, 1440, 150, '#D9F1E3'],
  ],
} satisfies Record<string, Room[]>;

export type FloorName = keyof typeof ROOMS_BY_FLOOR;
export const FLOOR_NAMES = Object.keys(ROOMS_BY_FLOOR) as FloorName[];

function drawRoom([label, x, y, width, height, color]: Room): string {
  return `
    <rect x="${x}" y="${y}" width="${width}" height="${height}" rx="14" fill="${color}" stroke="${INK_COLOR}" stroke-width="2"/>
    <text x="${x + width / 2}" y="${y + height / 2 + 14}" text-anchor="middle" fill="${INK_COLOR}">${label}</text>`;
}

/** Returns a PNG. */
export function renderFloorPlan(floorName: FloorName): Promise<Buffer> {
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}" font-family="sans-serif" font-size="42">
      <rect width="${WIDTH}" height="${HEIGHT}" fill="#EEF1F6"/>
      <rect x="56" y="56" width="${WIDTH - 112}" height="${HEIGHT - 112}" rx="28" fill="white" stroke="${INK_COLOR}" stroke-width="8"/>
      ${ROOMS_BY_FLOOR[floorName].map(drawRoom).join('')}
    </svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}
