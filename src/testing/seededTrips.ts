import * as fc from 'fast-check';
import type { Station } from '../core/network/types';
import type { Trip } from '../core/planning/types';

export function seededTrips(stations: Station[], count: number, seed: number): Trip[] {
  const pair = fc.shuffledSubarray(stations, { minLength: 2, maxLength: 2 });
  return fc
    .sample(pair, { seed, numRuns: count, unbiased: true })
    .map(([from, to]) => ({ fromStationId: from.id, toStationId: to.id }));
}
