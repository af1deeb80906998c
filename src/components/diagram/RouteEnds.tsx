import { Circle } from 'react-native-svg';
import type { RouteShape } from '../../core/diagram/geometry';
import { NAME_SIZE, placeNames, type Stop } from '../../core/diagram/routeNames';
import type { Lookup } from '../../core/network/lookup';
import { usePalette } from '../../theme/usePalette';
import { MapText } from './MapText';

/** Rings and names where a route starts, changes and ends, the same size at any zoom. */
export function RouteEnds({
  route,
  lookup,
  zoom,
}: {
  route: RouteShape;
  lookup: Lookup;
  zoom: number;
}) {
  const { text, map } = usePalette();
  const [start, ...later] = route.endIds
    .map(lookup.station)
    .map(({ name, mapX, mapY }): Stop => ({ name, at: [mapX, mapY] }));
  const stops = [start, ...later.slice(-1), ...later.slice(0, -1)];
  const paths = [...route.tracks, ...route.walks].map(({ points }) => points);
  const names = placeNames(stops, paths, zoom);
  return (
    <>
      {stops.map(({ at: [x, y] }, index) => (
        <Circle
          key={index}
          cx={x}
          cy={y}
          r={4 / zoom}
          fill={map.ringFill}
          stroke={text}
          strokeWidth={2 / zoom}
        />
      ))}
      {names.map(({ name, box }) => (
        <MapText
          key={name}
          x={(box.left + box.right) / 2}
          y={box.bottom - 2 / zoom}
          textAnchor="middle"
          fontSize={NAME_SIZE / zoom}
          isOutlined
        >
          {name}
        </MapText>
      ))}
    </>
  );
}
