import { AVOID_CHANGES, CostsToGo } from './CostsToGo';
import { directRides } from './directRides';
import { MINUTE, type Graph } from './graph';
import { legsOf, routesInOrder, type Judge, type Leg } from './routesInOrder';

export const shownMinutes = (cost: number): number => Math.round(cost / MINUTE);

/** How much dearer than `cost` a route can be and still show as `minutes`. */
export const slackUpTo = (minutes: number, cost: number): number =>
  minutes * MINUTE + MINUTE / 2 - 1 - cost;

const byPlaceAndChanges: Judge = ({ end, changes, ride }) =>
  (end.index * 32 + changes) * 2 + (ride ? 1 : 0);

/** Whether a ride follows the train just left, which goes there too and cannot be overtaken. */
function takesTrainBehind({ ride, previous: change, end }: Leg): boolean {
  if (!ride || !change || change.start !== change.end) return false;
  for (let call = change.previous!.ride!.alight.next; call; call = call.next)
    if (call.node === end) return true;
  return false;
}

const withoutOvertaking: Judge = (leg) =>
  takesTrainBehind(leg)
    ? null
    : `${byPlaceAndChanges(leg)} ${(leg.ride ?? leg.previous?.ride)?.board.run.id}`;

function fewestChangesWithin(costs: CostsToGo, minutes: number, judge: Judge): Leg | undefined {
  let best: Leg | undefined;
  for (const route of routesInOrder(costs, slackUpTo(minutes, costs.best), judge)) {
    if (!best || route.changes < best.changes) best = route;
  }
  return best;
}

/** Of the routes that show the least minutes, the one with the fewest changes. */
export function fastestRoute(costs: CostsToGo): Leg {
  const least = shownMinutes(costs.best);
  const onPaper = fewestChangesWithin(costs, least, byPlaceAndChanges);
  if (!onPaper) throw new Error(`No route from ${costs.origin.id} to ${costs.destination.id}`);
  if (!legsOf(onPaper).some(takesTrainBehind)) return onPaper;
  // Rare, so only now are the trains told apart, which is slower.
  for (let minutes = least; ; minutes++) {
    const route = fewestChangesWithin(costs, minutes, withoutOvertaking);
    if (route) return route;
  }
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
