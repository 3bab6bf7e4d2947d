import { clamp } from 'es-toolkit/math';
import { createContext, useEffect, useEffectEvent, useState } from 'react';
import { useRequiredContext } from '../../platform/useRequiredContext.ts';

const EDGE_HEIGHT = 64;
const MAX_SCROLL_STEP = 20;
const SCROLL_INTERVAL_MS = 16;

export interface EdgeScroller {
  getOffset: () => number;
  /** Scrolls one step if `pointerY`, in window coordinates, is near the top or bottom of the viewport. */
  scrollNearEdge: (pointerY: number) => void;
}

export const EdgeScrollerContext = createContext<EdgeScroller | null>(null);

/** The step grows as `viewportY` nears an edge. It is negative at the top, and 0 away from both edges. */
export function getEdgeScrollStep(viewportY: number, viewportHeight: number): number {
  const topRatio = clamp(1 - viewportY / EDGE_HEIGHT, 0, 1);
  const bottomRatio = clamp(1 - (viewportHeight - viewportY) / EDGE_HEIGHT, 0, 1);
  return Math.round((bottomRatio - topRatio) * MAX_SCROLL_STEP);
}

/**
 * Scrolls the enclosing FormContent while a drag is held near its top or bottom. `pointerY` is in window
 * coordinates, or null between drags. Returns the distance scrolled since the drag began.
 */
export function useEdgeScroll(pointerY: number | null): number {
  const scroller = useRequiredContext(EdgeScrollerContext, 'EdgeScrollerContext');
  const [scrolledDistance, setScrolledDistance] = useState(0);
  const isDragging = pointerY !== null;
  const scrollOneStep = useEffectEvent(() => isDragging && scroller.scrollNearEdge(pointerY));

  useEffect(() => {
    if (!isDragging) return;
    const startOffset = scroller.getOffset();
    const timer = setInterval(() => {
      scrollOneStep();
      setScrolledDistance(scroller.getOffset() - startOffset);
    }, SCROLL_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      setScrolledDistance(0);
    };
  }, [isDragging, scroller]);

  return scrolledDistance;
}
