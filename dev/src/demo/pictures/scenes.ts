import { defineGradient, defineRelief, drawPatches, getNoise, repeatShape } from './svg.ts';

function drawField(horizonY: number): string {
  const trees = repeatShape(
    130,
    (index) =>
      `<circle cx="${index * 6.3}" cy="${horizonY - getNoise(index, 2) * 6}" r="${4 + getNoise(index, 1) * 10}"/>`,
  );
  return `${defineGradient('sky', ['#4c82bf', '#8fb5da', '#dde6ea'])}${defineGradient('turf', ['#8a915a', '#55642f'])}
    ${defineRelief('blades', '0.35 0.12', 1.5)}
    <rect width="800" height="${horizonY}" fill="url(#sky)"/>${drawPatches('clouds', '#fff', '0.003 0.011', 0.85)}
    <g fill="#566a62" filter="url(#blur)">${trees}</g>
    <rect y="${horizonY}" width="800" height="${600 - horizonY}" fill="url(#turf)" filter="url(#blades)"/>
    <path d="M0 ${horizonY + 14}l800 8v26l-800-18Z" fill="#77797d"/>`;
}

function drawWindsockOnMast(fabricPath: string): string {
  const folds = repeatShape(
    5,
    (index) => `<path d="M${50 + index * 52} ${-60 + index * 4}q22 ${58 - index * 3} 0 ${120 - index * 8}"/>`,
  );
  return `${drawField(480)}${defineGradient('fabric', ['#ff9a4a', '#f4601a', '#a3300a'])}${defineRelief('creases', '0.012 0.04', 5)}
    <path d="M190 600V86" stroke="#5d636b" stroke-width="17"/><path d="M186 600V86" stroke="#d5d9de" stroke-width="7"/>
    <rect x="178" y="56" width="24" height="32" rx="10" fill="#b81f24"/>
    <g transform="translate(250 190) rotate(15)">
      <path d="M-74-40 0-64M-44 66 0 64M-60 14 0-64M-60 14 0 64" stroke="#4c5158" stroke-width="4"/>
      <path d="${fabricPath}" fill="url(#fabric)" filter="url(#creases)"/>
      <g fill="none" stroke="#7c2406" stroke-width="2" opacity="0.35">${folds}</g>
      <ellipse rx="15" ry="64" fill="#7c2608" stroke="#c5c9ce" stroke-width="4"/>
    </g>`;
}

export function drawWindsock(): string {
  return drawWindsockOnMast('M0-64Q230-52 450-22q12 26 0 54Q230 46 0 64Z');
}

export function drawTornWindsock(): string {
  return drawWindsockOnMast(
    'M0-64 300-42l96 30-70-4 44 26-84-14 22 18-150-2 128 20 58 66-52-26 14 62-52-88L0 64Z',
  );
}

function drawSignPanel(color: string, fadeOpacity: number): string {
  return `${drawField(170)}
    <path d="M110 492h620l50 40H150Z" opacity="0.35" filter="url(#blur)"/><path d="M70 470h650l24 30H50Z" fill="#b4b0a6"/>
    <path d="M170 420v62M400 420v62M630 420v62" stroke="#7e838a" stroke-width="20"/>
    <path d="M76 240l22-16h610l16 16Z" fill="#484c52"/><rect x="72" y="238" width="656" height="194" rx="6" fill="#191b1e"/>
    <rect x="98" y="264" width="122" height="142" rx="6" fill="none" stroke="#e9b92c" stroke-width="7"/>
    <rect x="242" y="252" width="472" height="166" fill="${color}"/>
    <g font-family="Helvetica, Arial, sans-serif" font-weight="bold" font-size="108" text-anchor="middle">
      <text x="159" y="374" fill="#e9b92c">B</text><text x="478" y="374" fill="#f4efe9">10R-28L</text>
    </g>
    <clipPath id="panel"><rect x="242" y="252" width="472" height="166"/></clipPath>
    <g clip-path="url(#panel)">${drawPatches('fading', '#eedbd2', '0.012 0.006', fadeOpacity)}</g>`;
}

export function drawHoldSign(): string {
  return drawSignPanel('#b9182b', 0.08);
}

export function drawFadedSign(): string {
  return drawSignPanel('#c4706c', 0.9);
}

export function drawFence(): string {
  const wires = repeatShape(46, (index) => `M${index * 28 - 440} 110l400 400M${index * 28} 110l-400 400`);
  return `${drawField(300)}
    <g filter="url(#ragged)"><ellipse cx="410" cy="528" rx="190" ry="52" fill="#7a6446"/><ellipse cx="410" cy="524" rx="125" ry="28" fill="#2c2218"/></g>
    <path d="${wires}" stroke="#41464b" stroke-width="3"/><path d="${wires}" stroke="#cfd4d8" stroke-width="1.2"/>
    <path d="M0 40h800M0 62h800M0 84h800M0 510h800" stroke="#50555b" stroke-width="2"/>
    <path d="M120 24v520M690 24v520M0 110h800" stroke="#6d737a" stroke-width="15"/>
    <path d="M117 24v520M687 24v520M0 107h800" stroke="#ccd1d6" stroke-width="5"/>`;
}

function drawLight(x: number, y: number, radius: number, glowId: string): string {
  return `<ellipse cx="${x}" cy="${y + radius}" rx="${radius * 0.3}" ry="${radius * 1.5}" fill="url(#${glowId})" opacity="0.22"/>
    <circle cx="${x}" cy="${y}" r="${radius}" fill="url(#${glowId})"/>`;
}

function defineGlow(id: string, color: string): string {
  return `<radialGradient id="${id}"><stop offset="0.1" stop-color="#fff"/><stop offset="0.2" stop-color="${color}" stop-opacity="0.85"/>
    <stop offset="0.45" stop-color="${color}" stop-opacity="0.22"/><stop offset="1" stop-color="${color}" stop-opacity="0"/></radialGradient>`;
}

/** Draws lights that recede from `nearX` to the vanishing point. */
function drawLightRow(nearX: number, glowId: string, unlitIndexes: number[] = []): string {
  return repeatShape(26, (index) => {
    const scale = 1 / (1 + index * 0.3);
    return unlitIndexes.includes(index)
      ? ''
      : drawLight(470 + (nearX - 470) * scale, 230 + 300 * scale, 4 + 62 * scale, glowId);
  });
}

export function drawEdgeLights(): string {
  return `${defineGradient('night', ['#060b1c', '#16234a', '#6b4a55'])}${defineGradient('runway', ['#2b2d3a', '#15161b'])}
    ${defineGlow('white', '#ffe2a6')}${defineGlow('blue', '#3f7bff')}${defineGlow('amber', '#ffa53d')}
    <rect width="800" height="232" fill="url(#night)"/><rect y="230" width="800" height="370" fill="#07090c"/>
    <path d="M462 230h16L860 600H70Z" fill="url(#runway)"/>
    <path d="M455 600l5-110h16l5 110ZM463 440l2-60h8l2 60ZM466 350l1-36h5l1 36Z" fill="#8b8a86" opacity="0.6"/>
    ${repeatShape(46, (index) => drawLight(getNoise(index, 1) * 800, 224 + getNoise(index, 2) * 8, 3 + getNoise(index, 3) * 6, 'amber'))}
    ${drawLightRow(-700, 'blue')}${drawLightRow(120, 'white', [2, 3, 4])}${drawLightRow(810, 'white')}`;
}
