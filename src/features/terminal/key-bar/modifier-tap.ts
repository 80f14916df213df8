import type { StickyState } from '@/sessions/terminal/sticky-modifiers';

const DOUBLE_TAP_TIMEOUT_MS = 400;

/** One tap applies a modifier once, a double tap locks it, and any other tap releases it. */
export function getStateAfterTap(state: StickyState, msSinceLastTap: number): StickyState {
  if (state === 'off') {
    return 'once';
  }
  return state === 'once' && msSinceLastTap <= DOUBLE_TAP_TIMEOUT_MS ? 'locked' : 'off';
}
