import type { Corridor, Schematic } from './schematic';

const ROUNDS = 600;
/** How strongly a station is held to its real position, against the pull of one neighbour. */
const ANCHOR = 0.04;
const LEAST_CELLS = 2.3;
const LEAST_CELLS_BY_JUNCTION = 3.4;

/** A corridor's real direction, at a length that leaves room for labels and is not much longer. */
function wantedSpan({ a, b }: Corridor): number[] {
  const span = [b.home[0] - a.home[0], b.home[1] - a.home[1]];
  const length = Math.sqrt(span[0] ** 2 + span[1] ** 2);
  const isByJunction = Math.max(a.corridors.length, b.corridors.length) > 2;
  const least = isByJunction ? LEAST_CELLS_BY_JUNCTION : LEAST_CELLS;
  const wanted = Math.max(least, (length * 3 + least) / 4);
  return span.map((part) => (part * wanted) / length);
}

/** Evens out the gaps between stations, so that a long branch has room and need not curl up. */
export function spreadHomes({ spots, corridors }: Schematic): void {
  const spans = new Map(corridors.map((corridor) => [corridor, wantedSpan(corridor)]));
  const anchors = spots.map(({ home }) => [...home]);
  for (let round = 0; round < ROUNDS; round++) {
    spots.forEach((spot, index) => {
      for (const axis of [0, 1]) {
        let sum = ANCHOR * anchors[index][axis];
        for (const corridor of spot.corridors) {
          const span = spans.get(corridor)![axis];
          sum += corridor.a === spot ? corridor.b.home[axis] - span : corridor.a.home[axis] + span;
        }
        spot.home[axis] = sum / (ANCHOR + spot.corridors.length);
      }
    });
  }
}
