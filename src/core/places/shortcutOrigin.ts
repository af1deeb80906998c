import type { Viewport } from '../diagram/types';
import type { Lookup } from '../network/lookup';
import type { Station } from '../network/types';
import type { Records } from '../storage/records';

/** Where a one-tap trip to Home or Work starts. It is never the destination itself. */
export function shortcutOrigin(
  destination: Station,
  history: Pick<Records, 'lastFromStationId' | 'lastToStationId' | 'savedPlaces'>,
  mapCentre: Viewport['centre'],
  lookup: Lookup,
): { origin: Station; isGuess: boolean } {
  const known = [
    history.lastFromStationId,
    // The trip home starts where the last one ended.
    history.lastToStationId,
    ...history.savedPlaces.map(({ stationId }) => stationId),
  ]
    .map(lookup.findStation)
    .find((station) => station && station !== destination);
  if (known) return { origin: known, isGuess: false };

  const distance = ({ mapX, mapY }: Station): number =>
    Math.hypot(mapX - mapCentre.x, mapY - mapCentre.y);
  const nearest = lookup.stations
    .filter((station) => station !== destination)
    .reduce((best, station) => (distance(station) < distance(best) ? station : best));
  return { origin: nearest, isGuess: true };
}
