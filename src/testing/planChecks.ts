import type { Edge, Network } from '../core/network/types';
import type { JourneyOption, OptionLabel, RideStep, Step, Trip } from '../core/planning/types';
import { referenceSearch } from './referenceSearch';

const failed = (rules: Record<string, boolean>): string[] =>
  Object.keys(rules).filter((rule) => !rules[rule]);

/** Makes a function that names every rule that a plan breaks. Quickest with trips sorted by origin. */
export function planChecker(network: Network): (trip: Trip, options: JourneyOption[]) => string[] {
  const services = new Map<string, Edge[]>();
  for (const edge of network.edges)
    services.set(edge.branchId, [...(services.get(edge.branchId) ?? []), edge]);
  let reference = { origin: '', rounds: [] as Map<string, number>[] };

  function isRealRide(ride: RideStep): boolean {
    const edges = services.get(ride.branchId) ?? [];
    const calls = [...ride.stopStationIds, ride.toStationId].join();
    return edges.some((first, index) => {
      if (first.fromStationId !== ride.fromStationId) return false;
      const hops = edges.slice(index, index + ride.stops);
      return (
        first.lineId === ride.lineId &&
        first.headsignStationId === ride.headsignStationId &&
        first.direction === ride.direction &&
        hops.map((hop) => hop.toStationId).join() === calls &&
        Math.abs(hops.reduce((sum, hop) => sum + hop.runMinutes, 0) - ride.minutes) < 1
      );
    });
  }

  function optionFaults(trip: Trip, { steps, changes, totalMinutes }: JourneyOption): string[] {
    const isAtEnd = (index: number): boolean => index === 0 || index === steps.length - 1;
    return failed({
      'steps join up':
        [...steps.map((step) => step.fromStationId), trip.toStationId].join() ===
        [trip.fromStationId, ...steps.map((step) => step.toStationId)].join(),
      'rides and changes alternate': steps.every((step, i) => step.kind !== steps[i - 1]?.kind),
      'changes are counted': changes === steps.filter((step) => step.kind === 'change').length,
      'minutes add up': totalMinutes === steps.reduce((sum, step) => sum + step.minutes, 0),
      'each ride is one service, each change its walk plus 3': steps.every((step, index) =>
        step.kind === 'ride'
          ? step.minutes >= 1 && isRealRide(step)
          : step.minutes === step.walkMinutes + (isAtEnd(index) ? 0 : 3),
      ),
    });
  }

  return (trip, options) => {
    if (options.length === 0) return ['has a route'];
    if (reference.origin !== trip.fromStationId) {
      reference = {
        origin: trip.fromStationId,
        rounds: referenceSearch(network, trip.fromStationId),
      };
    }
    const minutes = reference.rounds.map((round) =>
      Math.round(round.get(trip.toStationId) ?? Infinity),
    );
    const least = Math.min(...minutes);
    const labelled = (label: OptionLabel): JourneyOption | undefined =>
      options.find(({ labels }) => labels.includes(label));
    const matches = (option: JourneyOption | undefined, changes: number): boolean =>
      option?.changes === changes && option.totalMinutes === minutes[changes];
    const alternative = labelled('alternative');
    const visited = alternative?.steps.flatMap(stationsAfterStart) ?? [];

    return [
      ...options.flatMap((option) => optionFaults(trip, option)),
      ...failed({
        'Fastest is first and unbeaten':
          options[0] === labelled('fastest') && matches(options[0], minutes.indexOf(least)),
        'Fewest changes is unbeaten': matches(
          labelled('fewestChanges'),
          minutes.findIndex(Number.isFinite),
        ),
        'No change is there when a train is': Number.isFinite(minutes[0])
          ? matches(labelled('noChange'), 0)
          : !labelled('noChange'),
        'at most three cards, all different':
          options.length <= 3 &&
          new Set(options.map(({ steps }) => JSON.stringify(steps))).size === options.length,
        'the Alternative is not too slow':
          (alternative?.totalMinutes ?? 0) <= Math.min(least * 1.5 + 5, least + 20),
        'the Alternative never doubles back':
          new Set([trip.fromStationId, ...visited]).size === visited.length + 1,
      }),
    ];
  };
}

function stationsAfterStart(step: Step): string[] {
  if (step.kind === 'ride') return step.pathStationIds.slice(1);
  return step.fromStationId === step.toStationId ? [] : [step.toStationId];
}
