import { expect, it } from 'vitest';
import { DIAGRAM } from '../../../data/diagramData';
import { NETWORK } from '../../../data/network';
import { planTrip } from '../../planning/planTrip';
import { buildGraph } from '../../routing/graph';
import { routeShape } from '../geometry';
import { clampViewport, framing, toMapPoint, zoomedAt } from '../viewport';

const size = { width: 800, height: 400 };
const bounds = { left: 0, top: 0, right: 4000, bottom: 2000 };

it('frames a route clear of a side status bar', () => {
  const box = { left: 100, top: 100, right: 1600, bottom: 300 };
  const view = framing(box, size, { left: 0, top: 70, right: 120, bottom: 20 });
  const [left, top] = toMapPoint(view, size, [0, 70]);
  const [right, bottom] = toMapPoint(view, size, [800 - 120, 400 - 20]);
  expect([left < box.left, top < box.top, right > box.right, bottom > box.bottom]).not.toContain(
    false,
  );
});

it('keeps the map still under the fingers, and in sight', () => {
  const view = { centre: { x: 900, y: 900 }, zoom: 1 };
  expect(toMapPoint(zoomedAt(view, 2, [50, 60], bounds, size), size, [50, 60])).toEqual(
    toMapPoint(view, size, [50, 60]),
  );
  expect(clampViewport({ centre: { x: -1e6, y: 1e6 }, zoom: 99 }, bounds, size)).toEqual({
    centre: { x: 0, y: 2000 },
    zoom: 3,
  });
});

it('highlights the track through a station that the train skips', () => {
  const trip = { fromStationId: 'HUBHMS', toStationId: '940GZZLUACT' };
  const { tracks, stationIds } = routeShape(DIAGRAM, planTrip(buildGraph(NETWORK), trip)[0].steps);
  expect(tracks.map(({ lineId }) => lineId)).toEqual(['piccadilly', 'piccadilly']);
  expect(stationIds).toEqual([trip.fromStationId, trip.toStationId]);
});
