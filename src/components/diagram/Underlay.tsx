import { useDeferredValue } from 'react';
import { LINE_WIDTH } from '../../core/diagram/metrics';
import type { Diagram, Track } from '../../core/diagram/types';
import type { Line } from '../../core/network/types';
import { Tracks, Zones } from './layers';
import { Surface } from './Surface';

const WIDTH = 700;

/** A rough whole map, which shows beyond the drawn surface in the middle of a gesture. */
export function Underlay({
  diagram: { bounds, zones },
  tracks,
  lines,
}: {
  diagram: Diagram;
  tracks: Track[];
  lines: Line[];
}) {
  // It is hidden at first, so the first paint does not wait for it.
  const isDue = useDeferredValue(true, false);
  return isDue ? (
    <Surface area={bounds} zoom={WIDTH / (bounds.right - bounds.left)}>
      <Zones zones={zones} />
      <Tracks tracks={tracks} lines={lines} width={LINE_WIDTH} />
    </Surface>
  ) : null;
}
