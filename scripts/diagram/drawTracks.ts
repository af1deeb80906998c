import { LINE_WIDTH } from '../../src/core/diagram/metrics';
import type { Diagram, Marker, Point } from '../../src/core/diagram/types';
import {
  cornersOf,
  headingFrom,
  stepTowards,
  type Corridor,
  type Schematic,
  type Spot,
} from './schematic';

export const CELL = 32;
const TICK_LENGTH = 7;

export const tidy = (value: number): number => Math.round(value * 10) / 10 + 0;
export const positionOf = ({ cell }: Spot): Point => [cell[0] * CELL, cell[1] * CELL];

function normalTo([x, y]: Point): Point {
  const length = Math.sqrt(x * x + y * y);
  return [-y / length, x / length];
}

/** A corridor's path, moved sideways. Always drawn eastwards, so lines keep their side of it. */
function pathOf(corridor: Corridor, offset: number): Point[] {
  const corners = cornersOf(corridor);
  const [dx, dy] = stepTowards(corridor.a.cell, corridor.b.cell);
  const side = offset * (dx || dy);
  const normals = corners.slice(1).map((corner, i) => normalTo(stepTowards(corners[i], corner)));
  return corners.map(([x, y], i) => {
    const [before, after] = [normals[i - 1] ?? normals[i], normals[i] ?? normals[i - 1]];
    const mitre = side / (1 + before[0] * after[0] + before[1] * after[1]);
    return [
      tidy(x * CELL + (before[0] + after[0]) * mitre),
      tidy(y * CELL + (before[1] + after[1]) * mitre),
    ];
  });
}

export function drawTracks({ corridors }: Schematic): Pick<Diagram, 'tracks' | 'walks'> {
  const endsOf = ({ a, b }: Corridor) => ({
    fromStationId: a.station.id,
    toStationId: b.station.id,
  });
  return {
    tracks: corridors.flatMap((corridor) =>
      corridor.lines.map((lineId, index, { length }) => ({
        lineId,
        ...endsOf(corridor),
        points: pathOf(corridor, (index - (length - 1) / 2) * LINE_WIDTH),
      })),
    ),
    walks: corridors
      .filter(({ lines }) => lines.length === 0)
      .map((corridor) => ({ ...endsOf(corridor), points: pathOf(corridor, 0) })),
  };
}

/** Wide enough for the widest bundle of lines that meets it. */
export const ringRadius = ({ corridors }: Spot): number =>
  5 + Math.max(...corridors.map(({ lines }) => lines.length)) * 1.5;

/** A ring where lines or walks meet, and otherwise a tick on the side of the label. */
export function markerOf(spot: Spot, labelCentre: Point): Marker {
  const { station, corridors } = spot;
  const from = positionOf(spot);
  if (
    station.lines.length > 1 ||
    corridors.length > 2 ||
    corridors.some(({ lines }) => lines.length === 0)
  ) {
    return { kind: 'ring', stationId: station.id, from, to: from, radius: ringRadius(spot) };
  }
  // On a bend, it stands square to the line's mean direction.
  const [out, back = [0, 0]] = corridors.map((corridor) => normalTo(headingFrom(spot, corridor)));
  const [x, y] = normalTo([back[1] - out[1], out[0] - back[0]]);
  const length =
    x * (labelCentre[0] - from[0]) + y * (labelCentre[1] - from[1]) < 0
      ? -TICK_LENGTH
      : TICK_LENGTH;
  return {
    kind: 'tick',
    stationId: station.id,
    lineId: station.lines[0],
    from,
    to: [tidy(from[0] + x * length), tidy(from[1] + y * length)],
  };
}
