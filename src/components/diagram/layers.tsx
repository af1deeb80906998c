import { Fragment } from 'react';
import { Path, Text } from 'react-native-svg';
import { LABEL_ROW_HEIGHT, LABEL_SIZE, RING_OUTLINE, TICK_WIDTH } from '../../core/diagram/metrics';
import type { Label, Marker, Point, Track, WalkPath, ZoneShape } from '../../core/diagram/types';
import type { Line } from '../../core/network/types';
import { MAP_FONT } from '../../theme/fonts';
import { lineColour } from '../../theme/lineColours';
import { usePalette } from '../../theme/usePalette';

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

export function Tracks({
  tracks,
  lines,
  width,
}: {
  tracks: Track[];
  lines: Line[];
  width: number;
}) {
  const palette = usePalette();
  return lines.map((line) => {
    const d = toPath(
      tracks.filter((track) => track.lineId === line.id).map(({ points }) => points),
    );
    return d ? (
      <Path key={line.id} d={d} stroke={lineColour(line, palette)} strokeWidth={width} {...ROUND} />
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

export function Markers({ markers, lines }: { markers: Marker[]; lines: Line[] }) {
  const palette = usePalette();
  const strokes = (some: Marker[]): string => toPath(some.map(({ from, to }) => [from, to]));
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
function StationLabel({ label: { rows, x, y, anchor } }: { label: Label }) {
  const { text } = usePalette();
  return rows.map((row, index) => (
    <Text
      key={index}
      x={x}
      y={y + index * LABEL_ROW_HEIGHT}
      textAnchor={anchor}
      fontFamily={MAP_FONT}
      fontSize={LABEL_SIZE}
      fill={text}
    >
      {row}
    </Text>
  ));
}

export function Labels({ labels }: { labels: Label[] }) {
  return labels.map((label) => <StationLabel key={label.stationId} label={label} />);
}
