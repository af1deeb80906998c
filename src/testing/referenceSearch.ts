import type { Network } from '../core/network/types';

/**
 * For each number of changes, the least minutes from one station to every other. It shares no code
 * with the router: it sweeps the raw edges and footpaths once for each further change.
 */
export function referenceSearch(network: Network, fromStationId: string): Map<string, number>[] {
  const stationOf = new Map(network.platforms.map(({ id, stationId }) => [id, stationId]));
  const footpaths = [...network.transfers, ...network.walks];
  const improve = (best: Map<string, number>, key: string, cost: number): void => {
    if (cost < (best.get(key) ?? Infinity)) best.set(key, cost);
  };

  let ready = new Map(
    [...stationOf].filter(([, id]) => id === fromStationId).map(([id]) => [id, 0]),
  );
  const rounds: Map<string, number>[] = [];
  for (let changes = 0; changes < 10; changes++) {
    const arrived = new Map(changes === 0 ? [[fromStationId, 0]] : []);
    let aboard = Infinity;
    network.edges.forEach((edge, index) => {
      if (edge.branchId !== network.edges[index - 1]?.branchId) aboard = Infinity;
      aboard =
        Math.min(aboard, ready.get(edge.fromPlatformId) ?? Infinity) +
        Math.round(edge.runMinutes * 100);
      improve(arrived, edge.toPlatformId, aboard);
    });

    const reached = new Map<string, number>();
    for (const [id, cost] of arrived) improve(reached, stationOf.get(id) ?? id, cost / 100);
    for (const [id, cost] of ready) if (!stationOf.has(id)) improve(reached, id, cost / 100);
    rounds.push(reached);

    ready = new Map();
    for (const { fromPlatformIds, toPlatformIds, walkMinutes } of footpaths) {
      for (const from of fromPlatformIds) {
        for (const to of toPlatformIds) {
          const penalty = stationOf.has(from) && stationOf.has(to) ? 3 : 0;
          improve(ready, to, (arrived.get(from) ?? Infinity) + (walkMinutes + penalty) * 100);
        }
      }
    }
  }
  return rounds;
}
