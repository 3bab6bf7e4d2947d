// Every picture is drawn on an 800 × 600 canvas.

export function buildSvg(content: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="600" color-interpolation-filters="sRGB">
    <filter id="ragged" x="-20%" y="-20%" width="140%" height="140%">
      <feTurbulence type="fractalNoise" baseFrequency="0.022" numOctaves="4" seed="4"/>
      <feDisplacementMap in="SourceGraphic" scale="48" xChannelSelector="R" yChannelSelector="G"/>
    </filter>
    <filter id="blur"><feGaussianBlur stdDeviation="1.6"/></filter>
    ${content}
    <radialGradient id="vignette" r="0.75"><stop offset="0.55" stop-opacity="0"/><stop offset="1" stop-opacity="0.3"/></radialGradient>
    <rect width="800" height="600" fill="url(#vignette)"/>
  </svg>`;
}

/** Returns a repeatable pseudo-random number from 0 to 1. */
export function getNoise(index: number, channel: number): number {
  return Math.abs(Math.sin(index * 12.9898 + channel * 78.233) * 43758.5453) % 1;
}

export function repeatShape(count: number, drawShape: (index: number) => string): string {
  return Array.from({ length: count }, (_item, index) => drawShape(index)).join('');
}

/** Defines a top-to-bottom gradient with evenly spaced colors. */
export function defineGradient(id: string, colors: string[]): string {
  const stops = colors.map(
    (color, index) => `<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`,
  );
  return `<linearGradient id="${id}" x2="0" y2="1">${stops.join('')}</linearGradient>`;
}

/** Defines a filter that lights a shape as a rough surface. */
export function defineRelief(id: string, frequency: string, depth: number): string {
  return `<filter id="${id}" x="0" y="0" width="100%" height="100%">
    <feTurbulence type="fractalNoise" baseFrequency="${frequency}" numOctaves="2"/>
    <feDiffuseLighting surfaceScale="${depth}"><feDistantLight azimuth="235" elevation="52"/></feDiffuseLighting>
    <feComposite in2="SourceGraphic" operator="arithmetic" k1="1.3"/>
  </filter>`;
}

/** Covers the canvas with irregular patches of `color`, such as stains or clouds. */
export function drawPatches(id: string, color: string, frequency: string, opacity: number): string {
  return `<filter id="${id}" x="0" y="0" width="100%" height="100%">
      <feTurbulence type="fractalNoise" baseFrequency="${frequency}" numOctaves="4" seed="11"/>
      <feComponentTransfer><feFuncA type="linear" slope="3.2" intercept="-1.45"/></feComponentTransfer>
      <feComposite in="SourceGraphic" operator="in"/>
    </filter>
    <rect width="800" height="600" fill="${color}" opacity="${opacity}" filter="url(#${id})"/>`;
}
