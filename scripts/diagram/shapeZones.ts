import { contours } from 'd3-contour';
import { overlaps } from '../../src/core/diagram/geometry';
import type { Box, Diagram, Point } from '../../src/core/diagram/types';
import { CELL, positionOf } from './drawTracks';
import { squareAround } from './placeLabels';
import type { Spot } from './schematic';

const STEP = CELL / 2;
const OUTSIDE = 10;
/** Shading stops this far from the nearest station. */
const REACH = 6 * CELL;

/** Shades each point as the zone of the stations nearest to it. `taken` is what numbers must avoid. */
export function shapeZones(
  spots: Spot[],
  bounds: Box,
  taken: Box[],
): Pick<Diagram, 'zones' | 'zoneLabels'> {
  const sources = spots.map((spot) => {
    const { zones } = spot.station;
    return {
      at: positionOf(spot),
      zone: zones.length > 0 ? (zones[0] + zones[zones.length - 1]) / 2 : OUTSIDE,
    };
  });
  const columns = (bounds.right - bounds.left) / STEP + 1;
  const rows = (bounds.bottom - bounds.top) / STEP + 1;
  const pointAt = (column: number, row: number): Point => [
    Math.round(bounds.left + column * STEP),
    Math.round(bounds.top + row * STEP),
  ];
  const points = Array.from({ length: columns * rows }, (_, i) =>
    pointAt(i % columns, Math.floor(i / columns)),
  );
  const field = points.map(([x, y]) => {
    let [sum, total, nearest] = [0, 0, Infinity];
    for (const { at, zone } of sources) {
      const squared = (at[0] - x) ** 2 + (at[1] - y) ** 2 + 1;
      const weight = 1 / (squared * squared * squared);
      sum += zone * weight;
      total += weight;
      nearest = Math.min(nearest, squared);
    }
    return nearest > REACH * REACH * 4 ? OUTSIDE : sum / total;
  });

  const shapes = contours().size([columns, rows]);
  const outermostFirst = [9, 8, 7, 6, 5, 4, 3, 2, 1];
  return {
    zones: outermostFirst.flatMap((zone) =>
      shapes
        .contour(
          field.map((value) => -value),
          -zone - 0.5,
        )
        .coordinates.map((rings) => {
          const [outer, ...holes] = rings.map((ring) =>
            ring.map(([column, row]) => pointAt(column - 0.5, row - 0.5)),
          );
          // A hole joins the outline by a seam of no width.
          return { zone, polygon: [outer, ...holes.map((hole) => [...hole, outer[0]])].flat() };
        }),
    ),
    zoneLabels: outermostFirst.flatMap((zone) => {
      const chosen: Point[] = [];
      const byFit = points
        .map((point, i) => ({ point, misfit: Math.abs(field[i] - zone) }))
        .filter(({ misfit }) => misfit < 0.05)
        .sort((a, b) => a.misfit - b.misfit);
      for (const { point } of byFit) {
        if (chosen.some((other) => overlaps(squareAround(other, 300), squareAround(point, 300))))
          continue;
        const room = squareAround(point, 18);
        if (!taken.some((box) => overlaps(box, room))) chosen.push(point);
      }
      return chosen.map(([x, y]) => ({ zone, x, y: y + 10 }));
    }),
  };
}
