import { v5 as uuidFromName } from 'uuid';
import { alternativeRoute } from '../routing/alternativeRoute';
import { fastestRoute, fewestChangesRoute, shownMinutes } from '../routing/bestRoutes';
import { CostsToGo } from '../routing/CostsToGo';
import type { Graph } from '../routing/graph';
import type { Leg } from '../routing/routesInOrder';
import { toSteps } from './toSteps';
import type { JourneyOption, OptionLabel, Trip } from './types';

/** The same for the same trip and label, so that the same question always gets the same answer. */
export function tripUuid({ fromStationId, toStationId }: Trip, label = ''): string {
  return uuidFromName(`tunnelwise://${fromStationId}/${toStationId}/${label}`, uuidFromName.URL);
}

/** Up to three options, Fastest first. None where the ends are the same or not both stations. */
export function planTrip(graph: Graph, trip: Trip): JourneyOption[] {
  const origin = graph.stations.get(trip.fromStationId);
  const destination = graph.stations.get(trip.toStationId);
  if (!origin || !destination || origin === destination) return [];

  const costs = new CostsToGo(graph, origin, destination, 0);
  const fastest = fastestRoute(costs);
  const fewest = fewestChangesRoute(graph, costs, fastest);

  const cards = new Map<Leg, OptionLabel[]>();
  const award = (route: Leg, label: OptionLabel): void => {
    cards.set(route, [...(cards.get(route) ?? []), label]);
  };
  award(fastest, 'fastest');
  award(fewest, 'fewestChanges');
  if (fewest.changes === 0) award(fewest, 'noChange');
  const alternative = alternativeRoute(costs, [...cards.keys()]);
  if (alternative) award(alternative, 'alternative');

  return [...cards].map(([route, labels]) => ({
    id: tripUuid(trip, labels[0]),
    labels,
    totalMinutes: shownMinutes(route.cost),
    changes: route.changes,
    steps: toSteps(route),
  }));
}
