import type { Signature } from '@airfield/domain/workOrders/schemas';

const POINT_COUNT = 90;

/** Returns a looping scrawl that is the same for the same name. */
export function drawSignature(name: string): Signature {
  const loopCount = 3 + (name.charCodeAt(0) % 5);
  const stroke = Array.from({ length: POINT_COUNT }, (_, index): [number, number] => {
    const progress = index / POINT_COUNT;
    const angle = progress * loopCount * 2 * Math.PI;
    const amplitude = 0.3 * (1 - progress) ** 1.5 + 0.04 * (1 + Math.sin(angle / 2.7));
    return [0.12 + 0.76 * progress + 0.045 * Math.sin(angle), 0.68 - amplitude * (1 - Math.cos(angle)) * 0.9];
  });
  return [stroke];
}
