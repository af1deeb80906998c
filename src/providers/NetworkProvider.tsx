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

type NetworkValue = { lookup: Lookup; diagram: Diagram; plan: (trip: Trip) => JourneyOption[] };

const NetworkContext = createContext<NetworkValue | null>(null);

function loadNetwork(): NetworkValue {
  // Built at the first plan, to keep it out of start-up.
  let graph: Graph | undefined;
  return {
    lookup: LOOKUP,
    diagram: DIAGRAM,
    plan: (trip) => planTrip((graph ??= buildGraph(NETWORK)), trip),
  };
}

export function NetworkProvider({ children }: { children: ReactNode }) {
  const [network] = useState(loadNetwork);
  return <NetworkContext value={network}>{children}</NetworkContext>;
}

export function useNetwork(): NetworkValue {
  return useProvided(NetworkContext, 'NetworkProvider');
}
