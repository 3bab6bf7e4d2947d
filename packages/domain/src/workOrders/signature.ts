import type { Signature } from './schemas.ts';

/** Signatures are drawn and shown in these proportions. */
export const SIGNATURE_WIDTH = 360;
export const SIGNATURE_HEIGHT = 180;

/** Returns SVG path data for a box of SIGNATURE_WIDTH by SIGNATURE_HEIGHT. */
export function getSignaturePath(signature: Signature): string {
  const strokePaths = signature.map((stroke) => {
    const points = stroke.map(
      ([x, y]) => `${(x * SIGNATURE_WIDTH).toFixed(1)} ${(y * SIGNATURE_HEIGHT).toFixed(1)}`,
    );
    // Repeating the first point makes a single tap draw a dot.
    return `M${points[0]}L${points.join(' ')}`;
  });
  return strokePaths.join('');
}
