import FlatQueue from 'flatqueue';
import { AVOID_CHANGES, type CostsToGo } from './CostsToGo';
import type { Call, Link, Node } from './graph';

// Tie-breaks stay below one unit of cost, and the one for few trains outweighs the other.
const FEW_TRAINS_PER_HOUR = 8;
const FEW_TRAINS_TIE_BREAK = 0.05;
const EARLY_CHANGE_SCALE = 1e7;

export type Ride = { board: Call; alight: Call };

/** A route so far, named by its last leg: a ride, or a change on foot. */
export type Leg = {
  previous: Leg | null;
  ride: Ride | null;
  link: Link | null;
  start: Node;
  end: Node;
  /** From the origin to `end`, without any change weight. */
  cost: number;
  changes: number;
  /** Under one unit of cost in all, so it orders only routes that cost the same. */
  tieBreak: number;
};

/** Routes so far that get the same key are alike, and only the cheapest goes on. Null ends one. */
export type Judge = (leg: Leg) => number | string | null;

export function legsOf(route: Leg): Leg[] {
  const legs: Leg[] = [];
  for (let leg: Leg | null = route; leg; leg = leg.previous) legs.unshift(leg);
  return legs;
}

/**
 * Whole routes, cheapest first, up to `slack` dearer than the best. The costs to go are exact,
 * so it never explores a leg that cannot finish within that.
 */
export function* routesInOrder(costs: CostsToGo, slack: number, judge: Judge): Generator<Leg> {
  costs.settle(slack);
  const { origin, destination, changeWeight, onArrival, onBoarding } = costs;
  const limit = costs.best + slack;
  const queue = new FlatQueue<Leg>();

  function rideFrom(start: Node, previous: Leg | null): void {
    const changes = previous?.changes ?? 0;
    const before = previous?.cost ?? 0;
    const weight = changes * changeWeight;
    if (before + weight + onBoarding[start.index] > limit) return;
    const tieBreak = (previous?.tieBreak ?? 0) + platformTieBreak(start, onBoarding[start.index]);
    for (const board of start.routedDepartures) {
      for (let alight = board.next; alight !== null; alight = alight.next) {
        const end = alight.node;
        const cost = before + alight.time - board.time;
        const total = cost + weight + onArrival[end.index];
        if (total <= limit) {
          const ride = { board, alight };
          const leg = { previous, ride, link: null, start, end, cost, changes, tieBreak };
          queue.push(leg, total + tieBreak);
        }
        // Staying aboard cannot beat the best train from here.
        if (cost + weight + onBoarding[end.index] > limit) break;
      }
    }
  }

  function walkFrom(start: Node, previous: Leg | null): void {
    const changes = (previous?.changes ?? 0) + 1;
    const tieBreak = previous?.tieBreak ?? 0;
    for (const link of start.linksOut) {
      const cost = (previous?.cost ?? 0) + link.cost;
      const total = cost + changes * changeWeight + onBoarding[link.to.index];
      if (total > limit) continue;
      const leg = { previous, ride: null, link, start, end: link.to, cost, changes, tieBreak };
      queue.push(leg, total + tieBreak);
    }
  }

  for (const node of origin.nodes) (node.platform ? rideFrom : walkFrom)(node, null);

  const seen = new Set<number | string>();
  for (let leg = queue.pop(); leg; leg = queue.pop()) {
    const key = judge(leg);
    if (key === null || seen.has(key)) continue;
    seen.add(key);
    if (leg.end.station === destination && (leg.ride || !leg.end.platform)) yield leg;
    else (leg.ride ? walkFrom : rideFrom)(leg.end, leg);
  }
}

/** Prefers the platform with more trains, and then to change late along a shared track. */
function platformTieBreak(node: Node, costToGo: number): number {
  let trainsPerHour = 1;
  for (const call of node.departures) trainsPerHour += call.run.trainsPerHour;
  const timeToGo = costToGo % AVOID_CHANGES;
  return (
    (trainsPerHour < FEW_TRAINS_PER_HOUR ? FEW_TRAINS_TIE_BREAK : 0) + timeToGo / EARLY_CHANGE_SCALE
  );
}
