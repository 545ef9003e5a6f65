import type { Drawing } from '@/services/device/device';

/** In points: about the height of a small initial. A glove's smudge is well under it. */
const SHORTEST_REACH = 30;

/** Whether the pen travelled. Taps do not make a signature, however many and however shaky. */
export const hasRealInk = (strokes: Drawing['strokes']): boolean =>
  strokes.some(
    ([start, ...points]) =>
      start && points.some(({ x, y }) => Math.hypot(x - start.x, y - start.y) >= SHORTEST_REACH),
  );
