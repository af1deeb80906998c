/** Map units: x grows east and y south. At zoom 1, one unit is one point on screen. */
export type Point = [x: number, y: number];

export type Box = { left: number; top: number; right: number; bottom: number };

/** One line's drawn path between two neighbouring stations, for both directions. */
export type Track = { lineId: string; fromStationId: string; toStationId: string; points: Point[] };

export type Marker =
  /** A stroke from the line's centre outwards, in the line's colour. */
  | { kind: 'tick'; stationId: string; lineId: string; from: Point; to: Point }
  /** Every point within `radius` of the segment, outlined: a circle where the two ends meet. */
  | { kind: 'ring'; stationId: string; from: Point; to: Point; radius: number };

export type Label = {
  stationId: string;
  /** One or more rows of text. `y` is the first row's baseline. */
  rows: string[];
  x: number;
  y: number;
  anchor: 'start' | 'middle' | 'end';
  box: Box;
  /** There was no room for it clear of the lines and walks. */
  isOnLine?: boolean;
};

/** A dotted walking link. */
export type WalkPath = { fromStationId: string; toStationId: string; points: Point[] };

/** Painted in array order, outermost first, so a point lies in the last shape that holds it. */
export type ZoneShape = { zone: number; polygon: Point[] };

export type ZoneLabel = { zone: number; x: number; y: number };

export type Diagram = {
  bounds: Box;
  tracks: Track[];
  markers: Marker[];
  labels: Label[];
  walks: WalkPath[];
  zones: ZoneShape[];
  zoneLabels: ZoneLabel[];
};

export type Viewport = { centre: { x: number; y: number }; zoom: number };
