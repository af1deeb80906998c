import { grown, overlaps, squareAround } from './geometry';
import type { Box, Point } from './types';
import { boxAround, FRAMING_MARGIN } from './viewport';

// Sizes here are in points on screen, whatever the zoom.
export const NAME_SIZE = 13;
const LETTER_WIDTH = 6;
const GAP = 7;
/** Names may spread this far either side of a narrow route's middle, and still fit a phone. */
const LEAST_HALF_WIDTH = 140;
const SIDES = [-1, 1, 0]
  .flatMap((dy) => [0, 1, -1].map((dx): Point => [dx, dy]))
  .filter(([dx, dy]) => dx !== 0 || dy !== 0);

export type Stop = { name: string; at: Point };
export type PlacedName = { name: string; box: Box };

/** Short pieces of a path, whose boxes hug it even where it slants. */
function pieces(points: Point[], length: number): Box[] {
  return points.slice(1).flatMap(([toX, toY], index) => {
    const [x, y] = points[index];
    const count = Math.ceil(Math.hypot(toX - x, toY - y) / length);
    const along = (step: number): Point => [
      x + ((toX - x) * step) / count,
      y + ((toY - y) * step) / count,
    ];
    return Array.from({ length: count }, (_, step) => boxAround([along(step), along(step + 1)]));
  });
}

function placesFor({ name, at: [x, y] }: Stop, zoom: number): Box[] {
  const halfWidth = (name.length * LETTER_WIDTH) / 2;
  return SIDES.map(([dx, dy]) => {
    const across = dx * (dy === 0 ? halfWidth + GAP + 2 : halfWidth - GAP / 2);
    const down = dy * (NAME_SIZE / 2 + GAP);
    return {
      left: x + (across - halfWidth) / zoom,
      top: y + (down - NAME_SIZE / 2) / zoom,
      right: x + (across + halfWidth) / zoom,
      bottom: y + (down + NAME_SIZE / 2) / zoom,
    };
  });
}

/**
 * Puts each name beside its stop: within the framed route, and off the other stops and the paths
 * where it can. Earlier stops choose first, and a name with no room among the others is left out.
 */
export function placeNames(stops: Stop[], paths: Point[][], zoom: number): PlacedName[] {
  const points = stops.map(({ at }) => at);
  const frame = grown(boxAround([...points, ...paths.flat()]), FRAMING_MARGIN / zoom);
  const middle = (frame.left + frame.right) / 2;
  const halfWidth = Math.max(frame.right - middle, LEAST_HALF_WIDTH / zoom);
  const rings = points.map((point) => squareAround(point, (GAP - 2) / zoom));
  const strokes = paths.flatMap((path) => pieces(path, GAP / zoom));

  function cost(box: Box): number {
    const overhang =
      Math.max(0, middle - halfWidth - box.left, box.right - middle - halfWidth) +
      Math.max(0, frame.top - box.top, box.bottom - frame.bottom);
    const hits = (others: Box[]): number => others.filter((other) => overlaps(box, other)).length;
    return 10 * overhang * zoom + 20 * hits(rings) + hits(strokes);
  }

  const placed: PlacedName[] = [];
  for (const stop of stops) {
    const [best] = placesFor(stop, zoom)
      .filter((box) => !placed.some((other) => overlaps(box, other.box)))
      .map((box) => ({ box, cost: cost(box) }))
      .sort((a, b) => a.cost - b.cost);
    if (best) placed.push({ name: stop.name, box: best.box });
  }
  return placed;
}
