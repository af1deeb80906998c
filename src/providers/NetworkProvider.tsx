import { createContext, useState, type ReactNode } from 'react';
import type { Diagram } from '../core/diagram/types';
import type { Lookup } from '../core/network/lookup';
import { planTrip } from '../core/planning/planTrip';
import type { JourneyOption, Trip } from '../core/planning/types';
import { buildGraph, type Graph } from '../core/routing/graph';
import { DIAGRAM } from '../data/diagramData';
import { LOOKUP } from '../data/directory';
import { NETWORK } from '../data/network';
import { useProvided } from './internal/useProvided';

type NetworkValue = {
  lookup: Lookup;
  diagram: Diagram;
  plan: (trip: Trip) => JourneyOption[];
  /** Plans any trip, so that the traveller's first one has no data or code to wait for. */
  prepareToPlan: () => void;
};

const NetworkContext = createContext<NetworkValue | null>(null);

function loadNetwork(): NetworkValue {
  let graph: Graph | undefined;
  const loadGraph = (): Graph => (graph ??= buildGraph(NETWORK));
  // A journey's screen asks again for the trip that the planner has just planned.
  let last: (Trip & { options: JourneyOption[] }) | undefined;
  return {
    lookup: LOOKUP,
    diagram: DIAGRAM,
    prepareToPlan() {
      const [from, to] = LOOKUP.stations;
      planTrip(loadGraph(), { fromStationId: from.id, toStationId: to.id });
    },
    plan(trip) {
      if (last?.fromStationId !== trip.fromStationId || last.toStationId !== trip.toStationId)
        last = { ...trip, options: planTrip(loadGraph(), trip) };
      return last.options;
    },
  };
}

export function NetworkProvider({ children }: { children: ReactNode }) {
  const [network] = useState(loadNetwork);
  return <NetworkContext value={network}>{children}</NetworkContext>;
}

export function useNetwork(): NetworkValue {
  return useProvided(NetworkContext, 'NetworkProvider');
}
