import { contours } from 'd3-contour';
import simplify from 'simplify-js';
import { grown, overlaps, squareAround } from '../../src/core/diagram/geometry';
import type { Box, Diagram, Point } from '../../src/core/diagram/types';
import { CELL, positionOf } from './drawTracks';
import type { Spot } from './schematic';
import { zoneField } from './zoneField';

const STEP = CELL / 2;
const OUTERMOST_FIRST = [9, 8, 7, 6, 5, 4, 3, 2, 1];
/** A zone is numbered only this near to one of its stations, since elsewhere it is a guess. */
const NUMBER_REACH = 4 * CELL;
const NUMBER_SPACING = 480;
/** Room beyond the map's bounds for the outer rings to close. */
const RING_ROOM = 24 * CELL;

/** Shades the zones and numbers them. `taken` is what the numbers must avoid. */
export function shapeZones(
  spots: Spot[],
  mapBounds: Box,
  taken: Box[],
): Pick<Diagram, 'zones' | 'zoneLabels'> {
  const bounds = grown(mapBounds, RING_ROOM);
  const columns = (bounds.right - bounds.left) / STEP + 1;
  const rows = (bounds.bottom - bounds.top) / STEP + 1;
  const pointAt = (column: number, row: number): Point => [
    bounds.left + column * STEP,
    bounds.top + row * STEP,
  ];
  const points = Array.from({ length: columns * rows }, (_, i) =>
    pointAt(i % columns, Math.floor(i / columns)),
  );
  const zoneAt = zoneField(spots);
  const field = points.map(([x, y]) => zoneAt([x / CELL, y / CELL]));

  function outline(ring: number[][]): Point[] {
    const corners = ring.map(([column, row]) => pointAt(column - 0.5, row - 0.5));
    return simplify(
      corners.map(([x, y]) => ({ x, y })),
      0.7,
      true,
    ).map(({ x, y }) => [Math.round(x), Math.round(y)]);
  }

  function shapesOf(zone: number): Diagram['zones'] {
    const inside = contours()
      .size([columns, rows])
      .contour(
        field.map((value) => -value),
        -zone - 0.5,
      );
    return inside.coordinates.map((rings) => {
      const [outer, ...holes] = rings.map(outline);
      // A hole joins the outline by a seam of no width.
      return { zone, polygon: [outer, ...holes.map((hole) => [...hole, outer[0]])].flat() };
    });
  }

  function numbersOf(zone: number): Diagram['zoneLabels'] {
    const reaches = spots
      .filter(({ station }) => station.zones.includes(zone))
      .map((spot) => squareAround(positionOf(spot), NUMBER_REACH));
    const byFit = points
      .map((point, i) => ({ point, misfit: Math.abs(Math.max(field[i], 1) - zone) }))
      .filter(({ misfit }) => misfit < 0.15)
      .sort((a, b) => a.misfit - b.misfit);
    const chosen: Box[] = [];
    return byFit.flatMap(({ point }) => {
      const room = squareAround(point, 18);
      const meets = (boxes: Box[]): boolean => boxes.some((box) => overlaps(box, room));
      if (meets(chosen) || !meets(reaches) || meets(taken)) return [];
      chosen.push(squareAround(point, NUMBER_SPACING));
      return { zone, x: point[0], y: point[1] + 10 };
    });
  }

  return {
    zones: OUTERMOST_FIRST.flatMap(shapesOf),
    zoneLabels: OUTERMOST_FIRST.flatMap(numbersOf),
  };
}
