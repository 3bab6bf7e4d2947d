import { defineGradient, defineRelief, drawPatches, getNoise, repeatShape } from './svg.ts';

const PAINT_YELLOW = '#dcae2e';

function drawAsphalt(color: string, surfaceContent: string): string {
  return `${defineRelief('aggregate', '0.3', 1.7)}
    <g filter="url(#aggregate)">
      <rect width="800" height="600" fill="${color}"/>
      ${drawPatches('stains', '#26272a', '0.004 0.008', 0.45)}${surfaceContent}
    </g>`;
}

function drawStones(count: number, centerX: number, centerY: number, spread: number): string {
  return repeatShape(count, (index) => {
    const angle = getNoise(index, spread) * 2 * Math.PI;
    const distance = Math.sqrt(getNoise(index, 2)) * spread;
    const size = 0.25 + getNoise(index, 3) ** 5 * 1.5;
    const lightness = 34 + getNoise(index, 4) * 30;
    const outline = `d="M-9-2-4-8 5-7 10 0 5 7-6 6Z" transform="rotate(${index * 47})"`;
    return `<g transform="translate(${centerX + Math.cos(angle) * distance} ${centerY + Math.sin(angle) * distance * 0.55}) scale(${size})">
      <g transform="translate(3 4)"><path ${outline} opacity="0.5"/></g>
      <path ${outline} fill="hsl(35, 6%, ${lightness}%)"/><path d="M-7-2-3-6 4-5 0 1Z" fill="#fff" opacity="0.18"/>
    </g>`;
  });
}

function drawCrackNetwork(): string {
  const getJoint = (index: number): string =>
    `${(index % 9) * 95 + getNoise(index, 1) * 80 - 20} ${180 + Math.floor(index / 9) * 85 + getNoise(index, 2) * 70}`;
  return repeatShape(45, (index) => {
    const branch = index % 9 === 8 ? '' : `L${getJoint(index + 1)}`;
    return `<path d="M${getJoint(index + 9)}L${getJoint(index)}${branch}" stroke-width="${1 + getNoise(index, 5) ** 2 * 6}"/>`;
  });
}

export function drawPothole(): string {
  const surface = `<path d="M0 78 800 20v44L0 130Z" fill="${PAINT_YELLOW}"/>
    ${defineGradient('cavity', ['#0c0b0b', '#2b2825', '#5b554d'])}
    <g filter="url(#ragged)">
      <path d="M230 300 60 250M250 420 130 540M540 290 730 200M560 400 760 470M420 470 450 600M370 220 340 130" stroke="#222" stroke-width="3"/>
      <ellipse cx="395" cy="345" rx="222" ry="152" fill="#55534f"/>
      <ellipse cx="398" cy="350" rx="198" ry="132" fill="#a19d95"/>
      <ellipse cx="392" cy="342" rx="196" ry="130" fill="url(#cavity)"/>
      <ellipse cx="410" cy="372" rx="160" ry="88" fill="#4d463e"/>
    </g>`;
  return drawAsphalt('#7d7c7a', surface) + drawStones(150, 410, 375, 150) + drawStones(70, 570, 470, 230);
}

export function drawCracks(): string {
  return drawAsphalt(
    '#85888d',
    `<path d="M0 60 800 110M0 135 800 190" stroke="${PAINT_YELLOW}" stroke-width="36"/>
    <g filter="url(#ragged)" fill="none" stroke="#1b1c1e">${drawCrackNetwork()}</g>`,
  );
}

export function drawPavementPatch(): string {
  return drawAsphalt(
    '#8a8884',
    '<path d="M215 150 590 135 665 450 150 480Z" fill="#38393c" stroke="#161618" stroke-width="12" stroke-linejoin="round"/>',
  );
}

export function drawWornMarking(): string {
  return drawAsphalt(
    '#6f7073',
    `<path d="M250 600Q330 230 620 0h46Q420 250 385 600Z" fill="${PAINT_YELLOW}"/>
    ${drawPatches('wear', '#68696c', '0.03', 1)}${drawPatches('chips', '#68696c', '0.09', 1)}`,
  );
}

export function drawLooseBolt(): string {
  return `${drawAsphalt('#77787a', '')}${defineGradient('steel', ['#6c7076', '#f0f2f4', '#8b9096', '#33363a'])}
    <g transform="translate(400 300) rotate(-24)">
      <path d="M-150-34h66v22h250v66H-84v22h-66Z" opacity="0.5" filter="url(#blur)"/>
      <rect x="-100" y="-30" width="260" height="60" rx="8" fill="url(#steel)"/>
      <rect x="-160" y="-54" width="64" height="108" rx="8" fill="url(#steel)"/>
      <path d="M-160-24h64M-160 26h64${repeatShape(16, (index) => `M${index * 10 - 4}-30l6 60`)}" stroke="#2c2e31" stroke-width="3" opacity="0.6"/>
    </g>`;
}
