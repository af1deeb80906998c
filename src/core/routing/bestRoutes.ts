import { AVOID_CHANGES, CostsToGo } from './CostsToGo';
import { directRides } from './directRides';
import { MINUTE, type Graph } from './graph';
import { routesInOrder, type Judge, type Leg } from './routesInOrder';

export const shownMinutes = (cost: number): number => Math.round(cost / MINUTE);

/** How much dearer than `cost` a route can be and still show as `minutes`. */
export const slackUpTo = (minutes: number, cost: number): number =>
  minutes * MINUTE + MINUTE / 2 - 1 - cost;

const byPlaceAndChanges: Judge = ({ end, changes, ride }) =>
  (end.index * 32 + changes) * 2 + (ride ? 1 : 0);

/** Of the routes that show the least minutes, the one with the fewest changes. */
export function fastestRoute(costs: CostsToGo): Leg {
  const slack = slackUpTo(shownMinutes(costs.best), costs.best);
  let fastest: Leg | undefined;
  for (const route of routesInOrder(costs, slack, byPlaceAndChanges)) {
    if (!fastest || route.changes < fastest.changes) fastest = route;
  }
  if (!fastest) throw new Error(`No route from ${costs.origin.id} to ${costs.destination.id}`);
  return fastest;
}

/** The least (changes, minutes): `fastest` itself unless some route has fewer changes. */
export function fewestChangesRoute(graph: Graph, quickest: CostsToGo, fastest: Leg): Leg {
  if (fastest.changes === 0) return fastest;
  const { origin, destination } = quickest;
  if (fastest.changes === 1 && directRides(origin, destination).length === 0) return fastest;
  const costs = new CostsToGo(graph, origin, destination, AVOID_CHANGES);
  if (costs.best >= fastest.changes * AVOID_CHANGES) return fastest;
  const [route] = routesInOrder(costs, 0, byPlaceAndChanges);
  return route;
}
