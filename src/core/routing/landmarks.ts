import type { StationNode } from './graph';

const LANDMARK_COUNT = 10;

/** A direct connection, whichever way and on whatever line. */
type Neighbours = Map<StationNode, number>;

/**
 * Gives each station its distance from a few far-flung ones, as if changes were free. Two stations
 * are at least as far apart as their distances differ, which steers the search towards its goal.
 */
export function measureLandmarks(stations: StationNode[]): void {
  const neighbours = stations.map((): Neighbours => new Map());
  function connect(a: StationNode, b: StationNode, cost: number): void {
    if (a === b || cost >= (neighbours[a.index].get(b) ?? Infinity)) return;
    neighbours[a.index].set(b, cost);
    neighbours[b.index].set(a, cost);
  }
  for (const station of stations) {
    for (const node of station.nodes) {
      for (const { next, time } of node.routedDepartures)
        connect(station, next!.node.station, next!.time - time);
      for (const { to, cost } of node.linksOut) connect(station, to.station, cost);
    }
  }

  let landmark = stations[0];
  const nearest = stations.map(() => Infinity);
  for (let count = 0; count < LANDMARK_COUNT; count++) {
    const distances = distancesFrom(landmark, neighbours);
    distances.forEach((distance, index) => {
      stations[index].landmarkCosts.push(distance);
      nearest[index] = Math.min(nearest[index], distance);
    });
    landmark = stations[nearest.indexOf(Math.max(...nearest))];
  }
}

function distancesFrom(landmark: StationNode, neighbours: Neighbours[]): number[] {
  const distances = neighbours.map(() => 2 ** 29);
  distances[landmark.index] = 0;
  const improved = new Set([landmark]);
  for (const station of improved) {
    improved.delete(station);
    neighbours[station.index].forEach((cost, next) => {
      if (distances[station.index] + cost >= distances[next.index]) return;
      distances[next.index] = distances[station.index] + cost;
      improved.add(next);
    });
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
