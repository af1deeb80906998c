import type { Step } from '../planning/types';
import type { Box, Diagram, Point, Track, Viewport, WalkPath } from './types';
import { areaInView, boxAround, type Size } from './viewport';

/** A journey's part of the diagram. `endIds` are where it starts, changes and ends. */
export type RouteShape = {
  tracks: Track[];
  walks: WalkPath[];
  stationIds: string[];
  endIds: string[];
};

export const overlaps = (a: Box, b: Box): boolean =>
  a.left <= b.right && b.left <= a.right && a.top <= b.bottom && b.top <= a.bottom;

export function grown({ left, top, right, bottom }: Box, by: number): Box {
  return { left: left - by, top: top - by, right: right + by, bottom: bottom + by };
}

export const squareAround = ([x, y]: Point, reach: number): Box =>
  grown({ left: x, top: y, right: x, bottom: y }, reach);

const joins = (path: WalkPath, a: string, b: string): boolean =>
  (path.fromStationId === a && path.toStationId === b) ||
  (path.fromStationId === b && path.toStationId === a);

export function routeShape(diagram: Diagram, steps: Step[]): RouteShape {
  const endIds = [...new Set(steps.flatMap((step) => [step.fromStationId, step.toStationId]))];
  const rides = steps.filter((step) => step.kind === 'ride');
  const tracks = rides.flatMap(({ lineId, pathStationIds }) => {
    const own = diagram.tracks.filter((track) => track.lineId === lineId);
    // A train can pass another line's stations, which its own track does not join.
    const path = pathStationIds.filter((id) =>
      own.some((track) => track.fromStationId === id || track.toStationId === id),
    );
    return path
      .slice(1)
      .flatMap((id, index) => own.filter((track) => joins(track, path[index], id)));
  });
  return {
    tracks,
    walks: diagram.walks.filter((walk) =>
      steps.some(
        (step) => step.kind === 'change' && joins(walk, step.fromStationId, step.toStationId),
      ),
    ),
    stationIds: [...endIds, ...rides.flatMap((ride) => ride.stopStationIds)],
    endIds,
  };
}

/** Holds these stations' markers and labels. */
export function boxOfStations({ markers, labels }: Diagram, stationIds: string[]): Box {
  const isWanted = ({ stationId }: { stationId: string }): boolean =>
    stationIds.includes(stationId);
  return boxAround([
    ...markers.filter(isWanted).flatMap(({ from, to }) => [from, to]),
    ...labels.filter(isWanted).flatMap(({ box }): Point[] => [
      [box.left, box.top],
      [box.right, box.bottom],
    ]),
  ]);
}

/** The station whose marker or label is nearest to `point`, if one is within `reach`. */
export function stationNear(diagram: Diagram, [x, y]: Point, reach: number): string | null {
  const targets = [
    ...diagram.labels,
    ...diagram.markers.map(({ stationId, from, to }) => ({
      stationId,
      box: boxAround([from, to]),
    })),
  ];
  let nearest: string | null = null;
  let least = reach;
  for (const { stationId, box } of targets) {
    const distance = Math.hypot(
      Math.max(box.left - x, 0, x - box.right),
      Math.max(box.top - y, 0, y - box.bottom),
    );
    if (distance < least) [nearest, least] = [stationId, distance];
  }
  return nearest;
}

/** The map's corners are empty. From a view with no track in it, this leads to the nearest station. */
export function wayBack(diagram: Diagram, view: Viewport, size: Size): Viewport | null {
  const area = areaInView(view, size, 0);
  if (diagram.tracks.some(({ points }) => overlaps(boxAround(points), area))) return null;
  const stationId = stationNear(diagram, [view.centre.x, view.centre.y], Infinity);
  const marker = diagram.markers.find((candidate) => candidate.stationId === stationId);
  return marker ? { centre: { x: marker.from[0], y: marker.from[1] }, zoom: view.zoom } : null;
}
