import { planTrip } from '../core/planning/planTrip';
import type { JourneyOption } from '../core/planning/types';
import { buildGraph } from '../core/routing/graph';
import { NETWORK } from '../data/network';

const graph = buildGraph(NETWORK);

export const idOf = (name: string): string =>
  NETWORK.stations.find((station) => station.name === name)!.id;

export const optionsBetween = (from: string, to: string): JourneyOption[] =>
  planTrip(graph, { fromStationId: idOf(from), toStationId: idOf(to) });
