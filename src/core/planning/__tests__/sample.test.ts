import { expect, it } from 'vitest';
import { NETWORK } from '../../../data/network';
import { planChecker } from '../../../testing/planChecks';
import { seededTrips } from '../../../testing/seededTrips';
import { buildGraph } from '../../routing/graph';
import { planTrip } from '../planTrip';

const graph = buildGraph(NETWORK);
const check = planChecker(NETWORK);
const trips = seededTrips(NETWORK.stations, 1500, 7).sort((a, b) =>
  a.fromStationId.localeCompare(b.fromStationId),
);
const plans = trips.map((trip) => planTrip(graph, trip));

it('keeps every rule, and agrees with the reference search', () => {
  const faults = trips.flatMap((trip, index) =>
    check(trip, plans[index]).map((rule) => ({ ...trip, rule })),
  );
  expect(faults).toEqual([]);
});

it('is checked by something that can fail', () => {
  const [fastest, ...others] = plans[0];
  const slower = { ...fastest, totalMinutes: fastest.totalMinutes + 1 };
  expect(check(trips[0], [slower, ...others])).toContain('Fastest is first and unbeaten');
});

it('offers a choice on nine in ten trips that need a change', () => {
  const needChange = plans.filter((options) => options.every(({ changes }) => changes > 0));
  expect(needChange.filter(({ length }) => length > 1).length).toBeGreaterThan(
    needChange.length * 0.9,
  );
});

it('gives the same answer to the same question', () => {
  expect(planTrip(buildGraph(NETWORK), trips[0])).toEqual(plans[0]);
});
