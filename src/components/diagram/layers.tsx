import { Fragment } from 'react';
import { Path } from 'react-native-svg';
import {
  LABEL_ROW_HEIGHT,
  LABEL_SIZE,
  RING_OUTLINE,
  TICK_WIDTH,
  ZONE_LABEL_SIZE,
} from '../../core/diagram/metrics';
import type {
  Label,
  Marker,
  Point,
  Track,
  WalkPath,
  ZoneLabel,
  ZoneShape,
} from '../../core/diagram/types';
import type { Line } from '../../core/network/types';
import { lineColour } from '../../theme/lineColours';
import { usePalette } from '../../theme/usePalette';
import { MapText } from './MapText';

// Each layer merges its shapes into few paths, since every SVG element is a native view.

const toPath = (strokes: Point[][]): string =>
  strokes.map((points) => `M${points.join('L')}`).join('');
const ROUND = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

export function Zones({ zones }: { zones: ZoneShape[] }) {
  const { zoneEven, zoneOdd } = usePalette().map;
  return zones.map(({ zone, polygon }, index) => (
    <Path key={index} d={`${toPath([polygon])}Z`} fill={zone % 2 === 0 ? zoneEven : zoneOdd} />
  ));
}

export function ZoneNumbers({ labels }: { labels: ZoneLabel[] }) {
  const { zoneLabel } = usePalette().map;
  return labels.map(({ zone, x, y }) => (
    <MapText
      key={`${x} ${y}`}
      x={x}
      y={y}
      textAnchor="middle"
      fontSize={ZONE_LABEL_SIZE}
      fill={zoneLabel}
    >
      {zone}
    </MapText>
  ));
}

export function Tracks({
  tracks,
  lines,
  width,
  isDetailed = false,
}: {
  tracks: Track[];
  lines: Line[];
  width: number;
  isDetailed?: boolean;
}) {
  const palette = usePalette();
  return lines.map((line) => {
    const d = toPath(
      tracks.filter((track) => track.lineId === line.id).map(({ points }) => points),
    );
    // Colour alone does not tell the Windrush line from the Central, or the Mildmay from the Victoria.
    const isHollow = isDetailed && line.mode !== 'tube';
    return d ? (
      <Fragment key={line.id}>
        <Path d={d} stroke={lineColour(line, palette)} strokeWidth={width} {...ROUND} />
        {isHollow ? (
          <Path d={d} stroke={palette.map.ringFill} strokeWidth={width / 4} {...ROUND} />
        ) : null}
      </Fragment>
    ) : null;
  });
}

export function Walks({ walks, width }: { walks: WalkPath[]; width: number }) {
  const { text } = usePalette();
  const d = toPath(walks.map(({ points }) => points));
  return d ? (
    <Path d={d} stroke={text} strokeWidth={width} strokeDasharray={[0.1, width * 2]} {...ROUND} />
  ) : null;
}

/** Starts a little way out, so that a tick does not plug a hollow line. */
const strokeOf = ({ from: [x, y], to }: Marker): Point[] => [
  [x + (to[0] - x) / 8, y + (to[1] - y) / 8],
  to,
];

export function Markers({ markers, lines }: { markers: Marker[]; lines: Line[] }) {
  const palette = usePalette();
  const strokes = (some: Marker[]): string => toPath(some.map(strokeOf));
  const rings = markers.filter((marker) => marker.kind === 'ring');
  return (
    <>
      {lines.map((line) => {
        const d = strokes(
          markers.filter((marker) => marker.kind === 'tick' && marker.lineId === line.id),
        );
        return d ? (
          <Path key={line.id} d={d} stroke={lineColour(line, palette)} strokeWidth={TICK_WIDTH} />
        ) : null;
      })}
      {[...new Set(rings.map((ring) => ring.radius))].map((radius) => {
        const d = strokes(rings.filter((ring) => ring.radius === radius));
        return (
          <Fragment key={radius}>
            <Path d={d} stroke={palette.text} strokeWidth={2 * radius} {...ROUND} />
            <Path
              d={d}
              stroke={palette.map.ringFill}
              strokeWidth={2 * (radius - RING_OUTLINE)}
              {...ROUND}
            />
          </Fragment>
        );
      })}
    </>
  );
}

/** A component of its own, so that a redraw skips the labels that are already there. */
function StationLabel({ label: { rows, x, y, anchor, isOnLine } }: { label: Label }) {
  return rows.map((row, index) => (
    <MapText
      key={index}
      x={x}
      y={y + index * LABEL_ROW_HEIGHT}
      textAnchor={anchor}
      fontSize={LABEL_SIZE}
      isOutlined={isOnLine}
    >
      {row}
    </MapText>
  ));
}

export function Labels({ labels }: { labels: Label[] }) {
  return labels.map((label) => <StationLabel key={label.stationId} label={label} />);
}
