import { readFileSync } from 'node:fs';
import { create, type Font } from 'fontkit';
import { overlaps } from '../../src/core/diagram/geometry';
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

/** Every side, then the corners slid outwards, into the wedge between a level and a slanting line. */
const PLACES = [0, 12, 22].flatMap((slide) =>
  SIDES.filter(([dx, dy]) => slide === 0 || (dx && dy)).map((side) => ({ side, slide })),
);

export const squareAround = ([x, y]: Point, reach: number): Box => ({
  left: x - reach,
  top: y - reach,
  right: x + reach,
  bottom: y + reach,
});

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
  const words = name.replace(/ \((?!Olympia).*\)/, '').split(' ');
  const twoRows = words
    .slice(1)
    .map((_, i) => [words.slice(0, i + 1).join(' '), words.slice(i + 1).join(' ')]);
  return [[words.join(' ')], ...twoRows.sort((a, b) => widthOf(a) - widthOf(b)).slice(0, 1)];
}

function candidates(spot: Spot): { label: Label; cost: number }[] {
  const [centreX, centreY] = positionOf(spot);
  return wrappings(spot.station.name).flatMap((rows) => {
    const [width, height] = [widthOf(rows), rows.length * LABEL_ROW_HEIGHT];
    return PLACES.map(({ side: [dx, dy], slide }, order) => {
      const gap = ringRadius(spot) + (dx && dy ? 0.5 : 3);
      const x = tidy(centreX + dx * (gap + slide));
      const left = tidy(x + ((dx - 1) * width) / 2);
      const top = tidy(centreY + dy * (slide ? 4 : gap) + ((dy - 1) * height) / 2);
      const label: Label = {
        stationId: spot.station.id,
        rows,
        x,
        y: tidy(top + LABEL_SIZE * 0.8),
        anchor: (['end', 'middle', 'start'] as const)[dx + 1],
        box: { left, top, right: tidy(left + width), bottom: tidy(top + height) },
      };
      // Square to its marker reads best, and far from it could be another station's.
      return { label, cost: order * 0.05 + rows.length * 0.4 + (dx && dy ? 0.6 : 0) + slide * 0.5 };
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
        label,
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
