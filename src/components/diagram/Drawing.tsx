import { useFonts } from 'expo-font';
import { Circle, G, Rect } from 'react-native-svg';
import { overlaps, squareAround, type RouteShape } from '../../core/diagram/geometry';
import { LABEL_SIZE, LINE_WIDTH, ZONE_LABEL_SIZE } from '../../core/diagram/metrics';
import type { Box, Diagram } from '../../core/diagram/types';
import type { Lookup } from '../../core/network/lookup';
import { FONT_FILES } from '../../theme/fonts';
import { usePalette } from '../../theme/usePalette';
import { Labels, Markers, Tracks, Walks, ZoneNumbers, Zones } from './layers';
import { RouteEnds } from './RouteEnds';

/** Below this many points, labels are specks that cost more to draw than they tell. */
const SMALLEST_LABEL = 4.5;
/** Below this zoom, a route's ends get labels of their own, large enough to read. */
const READABLE_ZOOM = 0.75;

export type Scene = { route?: RouteShape; selectedStationId?: string };

/** Everything within `area` of the map, for a surface drawn at `zoom`. */
export function Drawing({
  diagram,
  lookup,
  scene: { route, selectedStationId },
  area,
  zoom,
}: {
  diagram: Diagram;
  lookup: Lookup;
  scene: Scene;
  area: Box;
  zoom: number;
}) {
  const palette = usePalette();
  // A phone does not redraw SVG text when its font arrives, so the labels are keyed by this.
  const [hasFont] = useFonts(FONT_FILES);
  const { lines } = lookup;
  const isDetailed = zoom * LABEL_SIZE >= SMALLEST_LABEL;
  const labels = isDetailed ? diagram.labels.filter(({ box }) => overlaps(box, area)) : [];
  // Dimmed behind a route, what is small cannot be seen at all.
  const isSketch = route !== undefined && zoom < READABLE_ZOOM;
  const zoneLabels =
    isSketch || zoom * ZONE_LABEL_SIZE < SMALLEST_LABEL
      ? []
      : diagram.zoneLabels.filter(({ x, y }) =>
          overlaps(squareAround([x, y], ZONE_LABEL_SIZE), area),
        );
  const isOnRoute = ({ stationId }: { stationId: string }): boolean =>
    route?.stationIds.includes(stationId) ?? false;
  const selected = selectedStationId ? lookup.station(selectedStationId) : null;
  const ground = {
    x: area.left,
    y: area.top,
    width: area.right - area.left,
    height: area.bottom - area.top,
    fill: palette.map.ground,
  };

  return (
    <>
      <Rect {...ground} />
      <Zones zones={diagram.zones} />
      <ZoneNumbers key={`zones ${hasFont}`} labels={zoneLabels} />
      {selected ? (
        <Circle
          cx={selected.mapX}
          cy={selected.mapY}
          r={Math.max(20, 14 / zoom)}
          fill={palette.text}
          opacity={0.2}
        />
      ) : null}
      <Tracks
        tracks={diagram.tracks}
        lines={lines}
        width={Math.max(LINE_WIDTH, 1 / zoom)}
        isDetailed={isDetailed && !isSketch}
      />
      {isSketch ? null : (
        <>
          <Walks walks={diagram.walks} width={2} />
          <Markers markers={diagram.markers} lines={lines} />
          <Labels key={String(hasFont)} labels={labels} />
        </>
      )}
      {route ? (
        <G testID="diagram-route">
          <Rect {...ground} opacity={0.82} />
          <Tracks
            tracks={route.tracks}
            lines={lines}
            width={Math.max(LINE_WIDTH, LINE_WIDTH / zoom)}
            isDetailed={!isSketch}
          />
          <Walks walks={route.walks} width={Math.max(2, 2 / zoom)} />
          <Markers markers={diagram.markers.filter(isOnRoute)} lines={lines} />
          {isSketch ? (
            <RouteEnds route={route} lookup={lookup} zoom={zoom} />
          ) : (
            <Labels labels={labels.filter(isOnRoute)} />
          )}
        </G>
      ) : null}
      {selected ? (
        <Circle
          cx={selected.mapX}
          cy={selected.mapY}
          r={Math.max(5, 5 / zoom)}
          fill={palette.text}
          stroke={palette.map.ringFill}
          strokeWidth={Math.max(1.5, 1.5 / zoom)}
        />
      ) : null}
    </>
  );
}
