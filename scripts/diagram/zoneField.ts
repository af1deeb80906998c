import type { Point } from '../../src/core/diagram/types';
import type { Spot } from './schematic';

const OUTSIDE = 10;
const ROUNDS = 2500;
/** In cells, how far one station's zone is felt. */
const REACH = 9;

const distance = (a: Point, b: Point): number => Math.sqrt((a[0] - b[0]) ** 2 + (a[1] - b[1]) ** 2);

/** Broad, for smooth borders, with a small sharp peak for a station unlike its neighbours. */
function pull(a: Point, b: Point): number {
  const apart = distance(a, b) / REACH;
  return (1 + apart) * Math.exp(-apart) + 0.06 * Math.exp(-4 * apart);
}

/** The values that put a station in its zone, or on the border of its two. */
function rangeOf({ station: { zones } }: Spot): [number, number] {
  if (zones.length === 0) return [OUTSIDE - 0.3, Infinity];
  if (zones.length > 1) return [zones[0] + 0.42, zones[0] + 0.58];
  return [zones[0] === 1 ? -Infinity : zones[0] - 0.36, zones[0] + 0.36];
}

/** The zone at any cell, as a fraction: plain rings, bent as little as will fit every station. */
export function zoneField(spots: Spot[]): (cell: Point) => number {
  const rings = ([x, y]: Point): number => 0.5 + ((x / 16) ** 2 + (y / 11.5) ** 2) ** 0.7;
  const pulls = spots.map((spot) => Float64Array.from(spots, ({ cell }) => pull(spot.cell, cell)));
  const ranges = spots.map(rangeOf);
  const values = Float64Array.from(spots, ({ cell }) => rings(cell));
  const weights = new Float64Array(spots.length);
  for (let round = 0; round < ROUNDS; round++) {
    ranges.forEach(([least, most], i) => {
      const unaided = values[i] - weights[i] * pulls[i][i];
      const weight = (Math.min(Math.max(unaided, least), most) - unaided) / pulls[i][i];
      const change = weight - weights[i];
      weights[i] = weight;
      if (change !== 0) for (let j = 0; j < values.length; j++) values[j] += change * pulls[i][j];
    });
  }
  const bent = spots.flatMap(({ cell }, i) => (weights[i] ? { cell, weight: weights[i] } : []));
  return (at) => bent.reduce((sum, { cell, weight }) => sum + weight * pull(at, cell), rings(at));
}
