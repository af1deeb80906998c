import type { StationNode } from './graph';
import type { Ride } from './routesInOrder';

/** Every service that runs from one station to another, to its first call there. */
export function directRides(from: StationNode, to: StationNode): Ride[] {
  const rides: Ride[] = [];
  // Calls are numbered along each service in turn, so one pass over both lists pairs them up.
  let position = 0;
  for (const board of from.calls) {
    while (position < to.calls.length && to.calls[position].index <= board.index) position++;
    if (position === to.calls.length) break;
    const alight = to.calls[position];
    if (alight.run === board.run) rides.push({ board, alight });
  }
  return rides;
}

export const rideCost = ({ board, alight }: Ride): number => alight.time - board.time;

/** The stations along a ride after the first, with or without those that it only passes. */
export function stationsAlong({ board, alight }: Ride, withPassed: boolean): StationNode[] {
  const stations: StationNode[] = [];
  for (let call = board; call !== alight; call = call.next!) {
    if (withPassed && call.passes.length > 0) stations.push(...call.passes);
    stations.push(call.next!.node.station);
  }
  return stations;
}
