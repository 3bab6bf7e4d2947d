import type { Bounds } from '@airfield/domain/geometry/bounds';

/** Returns `bounds` as a PostgreSQL `box` literal. */
export function formatBox(bounds: Bounds): string {
  return bounds.join(',');
}
