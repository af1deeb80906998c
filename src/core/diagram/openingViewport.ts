import type { Lookup } from '../network/lookup';
import type { Viewport } from './types';

const OXFORD_CIRCUS = '940GZZLUOXC';

/** Where the map was left, or central London with readable labels. */
export function openingViewport(stored: Viewport | null, lookup: Lookup): Viewport {
  const { mapX: x, mapY: y } = lookup.station(OXFORD_CIRCUS);
  return stored ?? { centre: { x, y }, zoom: 1 };
}
