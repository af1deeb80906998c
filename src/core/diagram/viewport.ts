import type { Box, Point, Viewport } from './types';

// The gesture code calls these on the phone's UI thread, hence the directives.

export type Size = { width: number; height: number };

const MAX_ZOOM = 3;
const MAX_FRAMING_ZOOM = 1.25;
export const FRAMING_MARGIN = 20;
/** Drawn beyond each edge, in points. More would risk a bitmap too large for Android. */
export const OVERSCAN = 160;

function clamp(value: number, least: number, most: number): number {
  'worklet';
  return Math.min(Math.max(value, least), most);
}

/** Keeps the centre on the map, and the zoom between the whole network and a few stations. */
export function clampViewport({ centre, zoom }: Viewport, bounds: Box, size: Size): Viewport {
  'worklet';
  const wholeMap = Math.min(
    size.width / (bounds.right - bounds.left),
    size.height / (bounds.bottom - bounds.top),
  );
  return {
    centre: {
      x: clamp(centre.x, bounds.left, bounds.right),
      y: clamp(centre.y, bounds.top, bounds.bottom),
    },
    zoom: clamp(zoom, wholeMap * 0.8, MAX_ZOOM),
  };
}

export function toMapPoint({ centre, zoom }: Viewport, size: Size, [x, y]: Point): Point {
  'worklet';
  return [centre.x + (x - size.width / 2) / zoom, centre.y + (y - size.height / 2) / zoom];
}

/** The viewport that puts a map point at a point of the view. */
function pinned([mapX, mapY]: Point, [x, y]: Point, zoom: number, size: Size): Viewport {
  'worklet';
  return {
    centre: { x: mapX - (x - size.width / 2) / zoom, y: mapY - (y - size.height / 2) / zoom },
    zoom,
  };
}

/** Zooms while the map stays still under `point`. */
export function zoomedAt(
  view: Viewport,
  factor: number,
  point: Point,
  bounds: Box,
  size: Size,
): Viewport {
  'worklet';
  const { zoom } = clampViewport({ centre: view.centre, zoom: view.zoom * factor }, bounds, size);
  return clampViewport(pinned(toMapPoint(view, size, point), point, zoom, size), bounds, size);
}

/** Follows a finger that has moved by this many points. */
export function pannedBy(
  { centre, zoom }: Viewport,
  [dx, dy]: Point,
  bounds: Box,
  size: Size,
): Viewport {
  'worklet';
  const moved = { x: centre.x - dx / zoom, y: centre.y - dy / zoom };
  return clampViewport({ centre: moved, zoom }, bounds, size);
}

/** Whether a pan has nearly used up the overscan. A zoom waits for its end: its redraw costs more. */
export function nearsEdge({ centre, zoom }: Viewport, drawn: Viewport): boolean {
  'worklet';
  const moved = Math.max(Math.abs(centre.x - drawn.centre.x), Math.abs(centre.y - drawn.centre.y));
  return zoom === drawn.zoom && moved * zoom > OVERSCAN * 0.85;
}

export function boxAround(points: Point[]): Box {
  const xs = points.map(([x]) => x);
  const ys = points.map(([, y]) => y);
  return {
    left: Math.min(...xs),
    top: Math.min(...ys),
    right: Math.max(...xs),
    bottom: Math.max(...ys),
  };
}

/** The part of the map in view, and `margin` points around it. */
export function areaInView(view: Viewport, size: Size, margin: number): Box {
  return boxAround([
    toMapPoint(view, size, [-margin, -margin]),
    toMapPoint(view, size, [size.width + margin, size.height + margin]),
  ]);
}

/** Fits `box` into the part of the view that `insets` leave clear. */
export function framing(box: Box, size: Size, insets: Box): Viewport {
  const width = size.width - insets.left - insets.right;
  const height = size.height - insets.top - insets.bottom;
  const zoom = Math.min(
    MAX_FRAMING_ZOOM,
    Math.max(width - 2 * FRAMING_MARGIN, 1) / (box.right - box.left),
    Math.max(height - 2 * FRAMING_MARGIN, 1) / (box.bottom - box.top),
  );
  const middle: Point = [(box.left + box.right) / 2, (box.top + box.bottom) / 2];
  return pinned(middle, [insets.left + width / 2, insets.top + height / 2], zoom, size);
}
