import type { Point } from '../../src/core/diagram/types';
import type { Description, StationRow } from '../network/readDescription';

/** A station on the layout grid. `home` is its real position, with the centre of London enlarged. */
export type Spot = { station: StationRow; home: Point; cell: Point; corridors: Corridor[] };

/** Two neighbouring stations and the lines between them; none for a walk. */
export type Corridor = { a: Spot; b: Spot; lines: string[]; isDiagonalFirst: boolean };

export type Schematic = { spots: Spot[]; corridors: Corridor[] };

/** Any seed gives a sound layout. This one had the fewest crossings of twelve. */
const SEED = 9009;
const CENTRE = { lat: 51.513, lon: -0.115 };

function homeOf({ lat, lon }: StationRow): Point {
  const [east, south] = [(lon - CENTRE.lon) * 69.3, (CENTRE.lat - lat) * 111.2];
  const km = Math.sqrt(east * east + south * south);
  const cellsPerKm = (18 * Math.log(1 + km / 2.2)) / km;
  return [east * cellsPerKm * 1.15, south * cellsPerKm * 0.85];
}

export function toSchematic({ stations, links, walks }: Description): Schematic {
  const spots = new Map(
    stations.map((station): [StationRow, Spot] => [
      station,
      { station, home: homeOf(station), cell: [0, 0], corridors: [] },
    ]),
  );
  const corridors: Corridor[] = [];
  function join(from: StationRow, to: StationRow): Corridor {
    const [a, b] = [spots.get(from)!, spots.get(to)!];
    const known = a.corridors.find((corridor) => corridor.a === b || corridor.b === b);
    if (known) return known;
    const corridor: Corridor = { a, b, lines: [], isDiagonalFirst: false };
    for (const list of [corridors, a.corridors, b.corridors]) list.push(corridor);
    return corridor;
  }
  // A line is drawn through all its own stations, whether its trains stop there or not.
  for (const { lines, from, to, passes } of links) {
    for (const line of lines) {
      const path = [from, ...passes, to].filter((station) => station.lines.includes(line));
      path.slice(1).forEach((station, index) => {
        const corridor = join(path[index], station);
        corridor.lines = [...new Set([...corridor.lines, line])].sort();
      });
    }
  }
  for (const walk of walks) join(walk.station, walk.otherStation);
  return { spots: [...spots.values()], corridors };
}

/** A corridor's ends, and between them its one bend if it needs one to keep to 45 degrees. */
export function cornersOf({ a, b, isDiagonalFirst }: Corridor): Point[] {
  const dx = b.cell[0] - a.cell[0];
  const dy = b.cell[1] - a.cell[1];
  const diagonal = Math.min(Math.abs(dx), Math.abs(dy));
  if (diagonal === 0 || Math.abs(dx) === Math.abs(dy)) return [a.cell, b.cell];
  const [x, y] = [Math.sign(dx) * diagonal, Math.sign(dy) * diagonal];
  const bend: Point = isDiagonalFirst
    ? [a.cell[0] + x, a.cell[1] + y]
    : [b.cell[0] - x, b.cell[1] - y];
  return [a.cell, bend, b.cell];
}

export const stepTowards = (from: Point, to: Point): Point => [
  Math.sign(to[0] - from[0]),
  Math.sign(to[1] - from[1]),
];

/** The grid step by which a corridor leaves one of its ends. */
export function headingFrom(spot: Spot, corridor: Corridor): Point {
  const corners = cornersOf(corridor);
  return stepTowards(spot.cell, corners[corridor.a === spot ? 1 : corners.length - 2]);
}

/** Numbers from 0 to 1, the same on every run. */
export function seededRandom(): () => number {
  let state = SEED;
  return () => (state = (state * 48271) % 2147483647) / 2147483647;
}
