import type { Network } from '../core/network/types';

/** At each platform, the services just left there, with the cost of being ready for the next. */
type Waiting = Map<string, [service: string, cost: number][]>;

/**
 * For each number of changes, the least minutes from one station to every other. It shares no code
 * with the router: it sweeps the raw edges and footpaths once for each further change.
 */
export function referenceSearch(network: Network, fromStationId: string): Map<string, number>[] {
  const stationOf = new Map(network.platforms.map(({ id, stationId }) => [id, stationId]));
  const footpaths = [...network.transfers, ...network.walks];
  const stopsOf = new Map(network.services.map(({ id }) => [id, new Set<string>()]));
  for (const edge of network.edges) stopsOf.get(edge.branchId)!.add(edge.toPlatformId);
  const improve = (best: Map<string, number>, key: string, cost: number): void => {
    if (cost < (best.get(key) ?? Infinity)) best.set(key, cost);
  };

  let ready = new Map(
    [...stationOf].filter(([, id]) => id === fromStationId).map(([id]) => [id, 0]),
  );
  let waiting: Waiting = new Map();
  const rounds: Map<string, number>[] = [];
  for (let changes = 0; changes < 10; changes++) {
    const arrived = new Map(changes === 0 ? [[fromStationId, 0]] : []);
    const gotOff: Waiting = new Map();
    let aboard = Infinity;
    let aboardAfter = new Map<string, number>();
    network.edges.forEach(({ branchId, fromPlatformId, toPlatformId, runMinutes }, index) => {
      if (branchId !== network.edges[index - 1]?.branchId)
        [aboard, aboardAfter] = [Infinity, new Map()];
      const run = Math.round(runMinutes * 100);
      aboard = Math.min(aboard, ready.get(fromPlatformId) ?? Infinity) + run;
      for (const [left, cost] of waiting.get(fromPlatformId) ?? [])
        improve(aboardAfter, left, cost);
      // Nobody may get off where the train that they left would have taken them.
      let least = aboard;
      for (const [left, cost] of aboardAfter) {
        aboardAfter.set(left, cost + run);
        if (!stopsOf.get(left)!.has(toPlatformId)) least = Math.min(least, cost + run);
      }
      improve(arrived, toPlatformId, least);
      gotOff.set(toPlatformId, [...(gotOff.get(toPlatformId) ?? []), [branchId, least]]);
    });

    const reached = new Map<string, number>();
    for (const [id, cost] of arrived) improve(reached, stationOf.get(id) ?? id, cost / 100);
    for (const [id, cost] of ready) if (!stationOf.has(id)) improve(reached, id, cost / 100);
    rounds.push(reached);

    [ready, waiting] = [new Map(), new Map()];
    for (const { fromPlatformIds, toPlatformIds, walkMinutes } of footpaths) {
      for (const from of fromPlatformIds) {
        for (const to of toPlatformIds) {
          const penalty = stationOf.has(from) && stationOf.has(to) ? 3 : 0;
          const added = (walkMinutes + penalty) * 100;
          if (from !== to) improve(ready, to, (arrived.get(from) ?? Infinity) + added);
          else waiting.set(to, gotOff.get(from)?.map(([left, cost]) => [left, cost + added]) ?? []);
        }
      }
    }
  }
  return rounds;
}
