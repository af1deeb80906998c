import { readFileSync } from 'node:fs';
import { create, type Font } from 'fontkit';
import { overlaps, squareAround } from '../../src/core/diagram/geometry';
import { LABEL_ROW_HEIGHT, LABEL_SIZE } from '../../src/core/diagram/metrics';
import type { Box, Label, Point, WalkPath } from '../../src/core/diagram/types';
import { positionOf, ringRadius, tidy } from './drawTracks';
import { seededRandom, type Spot } from './schematic';

const font = create(
  readFileSync(
    'node_modules/@expo-google-fonts/barlow-semi-condensed/500Medium/BarlowSemiCondensed_500Medium.ttf',
  ),
) as Font;
const widthOf = (rows: string[]): number =>
  (Math.max(...rows.map((row) => font.layout(row).advanceWidth)) * LABEL_SIZE) / font.unitsPerEm;

const SIDES: Point[] = [
  [1, 0],
  [-1, 0],
  [0, -1],
  [0, 1],
  [1, -1],
  [1, 1],
  [-1, -1],
  [-1, 1],
];

const CORNERS = SIDES.filter(([dx, dy]) => dx && dy);

/** Every side, then some slid inwards, or outwards into the wedge between two lines. */
const PLACES = [
  { sides: SIDES, slide: 0 },
  { sides: SIDES.filter(([, dy]) => dy === 0), slide: 7 },
  ...[-14, 12, 22].map((slide) => ({ sides: CORNERS, slide })),
].flatMap(({ sides, slide }) => sides.map((side) => ({ side, slide })));

/** Small squares all along the paths, for finding what touches a line. */
export function inkOf(paths: WalkPath[]): Box[] {
  return paths.flatMap(({ points }) =>
    points.slice(1).flatMap(([x, y], i) => {
      const [dx, dy] = [points[i][0] - x, points[i][1] - y];
      const count = Math.ceil(Math.max(Math.abs(dx), Math.abs(dy)) / 3);
      return Array.from({ length: count }, (_, k) =>
        squareAround([x + (dx * k) / count, y + (dy * k) / count], 2),
      );
    }),
  );
}

/** The name on one row, and on two at the most even break. */
function wrappings(name: string): string[][] {
  const whole = name.replace(/ \((?!Olympia).*\)/, '');
  const twoRows = [...whole.matchAll(/[ -]/g)].map(({ index }) => [
    whole.slice(0, index + 1).trimEnd(),
    whole.slice(index + 1),
  ]);
  return [[whole], ...twoRows.sort((a, b) => widthOf(a) - widthOf(b)).slice(0, 1)];
}

function candidates(spot: Spot): { label: Label; cost: number }[] {
  const [centreX, centreY] = positionOf(spot);
  return wrappings(spot.station.name).flatMap((rows) => {
    const [width, height] = [widthOf(rows), rows.length * LABEL_ROW_HEIGHT];
    return PLACES.map(({ side: [dx, dy], slide }, order) => {
      const gap = ringRadius(spot) + (dx && dy && slide >= 0 ? 0.5 : 3);
      const x = tidy(centreX + dx * (gap + slide));
      const left = tidy(x + ((dx - 1) * width) / 2);
      const top = tidy(centreY + dy * (slide > 0 ? 4 : gap) + ((dy - 1) * height) / 2);
      const label: Label = {
        stationId: spot.station.id,
        rows,
        x,
        y: tidy(top + LABEL_SIZE * 0.8),
        anchor: (['end', 'middle', 'start'] as const)[dx + 1],
        box: { left, top, right: tidy(left + width), bottom: tidy(top + height) },
      };
      // Square to its marker reads best, and far from it could be another station's.
      const offCentre = (dx && dy ? 0.6 : 0) + Math.abs(slide) * 0.5;
      return { label, cost: order * 0.05 + rows.length * 0.4 + offCentre };
    });
  });
}

/** Two names almost end to end read as one. */
function clash(a: Box, b: Box): number {
  if (overlaps(a, b)) return 100;
  return overlaps(a, { ...b, left: b.left - 8, right: b.right + 8 }) ? 4 : 0;
}

/** Gives each station the label that clashes least: with markers and labels first, then lines. */
export function placeLabels(spots: Spot[], ink: Box[]): Label[] {
  const markers = spots.map((spot) => squareAround(positionOf(spot), ringRadius(spot) + 0.4));
  const stations = spots.map((spot) => {
    const near = squareAround(positionOf(spot), 240);
    const nearInk = ink.filter((box) => overlaps(box, near));
    // A name beside another station's marker could be taken for its own.
    const otherStations = spots.flatMap((other) =>
      other === spot ? [] : squareAround(positionOf(other), ringRadius(other) + 9),
    );
    const choices = candidates(spot).map(({ label, cost }) => {
      const hits = (boxes: Box[]): number => boxes.filter((box) => overlaps(box, label.box)).length;
      const onLines = hits(nearInk);
      const misleads = hits(otherStations);
      return {
        label: onLines > 0 ? { ...label, isOnLine: true } : label,
        cost: cost + hits(markers) * 1000 + misleads * 6 + (onLines > 0 ? 20 + onLines : 0),
      };
    });
    return {
      choices,
      chosen: choices[0],
      rivals: markers.flatMap((box, i) => (spots[i] !== spot && overlaps(box, near) ? i : [])),
    };
  });

  const random = seededRandom();
  for (let round = 60; round >= 0; round--) {
    for (const station of stations) {
      const costs = station.choices.map(
        ({ label, cost }) =>
          cost +
          random() * round ** 2 * 0.04 +
          station.rivals.reduce(
            (sum, i) => sum + clash(stations[i].chosen.label.box, label.box),
            0,
          ),
      );
      station.chosen = station.choices[costs.indexOf(Math.min(...costs))];
    }
  }
  return stations.map(({ chosen }) => chosen.label);
}
