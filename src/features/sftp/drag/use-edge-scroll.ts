import { useEffect, useEffectEvent } from 'react';
import type { DragGeometry } from './drag-geometry';
import type { DropTarget } from './drop-target';

/** A drag that only crosses an edge on its way to a row must not move that row. */
const START_DELAY_MS = 300;
const STEP_INTERVAL_MS = 16;
/** The distance of one step, in points. It grows, so that a long list is crossed in seconds. */
const STEP_DISTANCE = { initial: 3, increment: 0.15, max: 28 };

/** Scrolls the list under a drag that rests at its edge, and calls `onStep` after each step. */
export function useEdgeScroll(
  geometry: DragGeometry,
  target: DropTarget | null,
  onStep: () => void,
): void {
  const side = target?.side;
  const direction = target?.scrollDirection ?? 0;
  const reportStep = useEffectEvent(onStep);

  useEffect(() => {
    if (side === undefined || direction === 0) {
      return undefined;
    }
    // Scroll events lag behind the requests, so the reported offset is read only once.
    let offset = geometry.getScrollOffset(side);
    let distance = STEP_DISTANCE.initial;
    const runStep = (): void => {
      offset += direction * distance;
      distance = Math.min(distance + STEP_DISTANCE.increment, STEP_DISTANCE.max);
      timer = setTimeout(runStep, STEP_INTERVAL_MS);
      geometry.scrollList(side, offset);
      reportStep();
    };
    let timer = setTimeout(runStep, START_DELAY_MS);
    return () => clearTimeout(timer);
  }, [geometry, side, direction]);
}
