import type { StationNode } from './graph';

const LANDMARK_COUNT = 10;

/** A direct connection, whichever way and on whatever line. */
type Hop = { to: number; cost: number };

/**
 * Gives each station its distance from a few far-flung ones, as if changes were free. Two stations
 * are at least as far apart as their distances differ, which steers the search towards its goal.
 */
export function measureLandmarks(stations: StationNode[]): void {
  const neighbours = stations.map(() => new Map<number, number>());
  function connect(a: StationNode, b: StationNode, cost: number): void {
    if (a === b || cost >= (neighbours[a.index].get(b.index) ?? Infinity)) return;
    neighbours[a.index].set(b.index, cost);
    neighbours[b.index].set(a.index, cost);
  }
  for (const station of stations) {
    for (const node of station.nodes) {
      for (const { next, time } of node.routedDepartures)
        connect(station, next!.node.station, next!.time - time);
      for (const { to, cost } of node.linksOut) connect(station, to.station, cost);
    }
  }

  const hops = neighbours.map((costs) => Array.from(costs, ([to, cost]) => ({ to, cost })));
  let landmark = 0;
  const nearest = stations.map(() => Infinity);
  for (let count = 0; count < LANDMARK_COUNT; count++) {
    const distances = distancesFrom(landmark, hops);
    distances.forEach((distance, index) => {
      stations[index].landmarkCosts.push(distance);
      nearest[index] = Math.min(nearest[index], distance);
    });
    landmark = nearest.indexOf(Math.max(...nearest));
  }
}

/** The network is nearly a tree, so revisiting the few improved stations beats keeping a heap. */
function distancesFrom(landmark: number, hops: Hop[][]): number[] {
  const distances = hops.map(() => 2 ** 29);
  distances[landmark] = 0;
  const improved = [landmark];
  for (let i = 0; i < improved.length; i++) {
    const from = improved[i];
    for (let j = 0; j < hops[from].length; j++) {
      const { to, cost } = hops[from][j];
      if (distances[from] + cost >= distances[to]) continue;
      distances[to] = distances[from] + cost;
      if (improved.indexOf(to, i + 1) < 0) improved.push(to);
    }
  }
  return distances;
}

/** Never more than the cost of travelling between the two. */
export function leastCostBetween(a: StationNode, b: StationNode): number {
  const fromA = a.landmarkCosts;
  const fromB = b.landmarkCosts;
  let least = 0;
  for (let i = 0; i < LANDMARK_COUNT; i++) {
    const gap = fromA[i] - fromB[i];
    if (gap > least) least = gap;
    else if (-gap > least) least = -gap;
  }
  return least;
}
