import type { Platform } from '../network/types';
import { directRides, stationsAlong } from '../routing/directRides';
import type { Call, Node, StationNode } from '../routing/graph';
import type { Ride } from '../routing/routesInOrder';
import type { RideStep, Train } from './types';

/** A service between the same two stations as the routed ride. */
type Candidate = Ride & { stops: StationNode[] };

const platformOf = (call: Call): Platform => call.node.platform!;
const samePlace = (a: Call, b: Call): boolean => platformOf(a).placeId === platformOf(b).placeId;
const sameList = <T>(a: T[], b: T[]): boolean =>
  a.length === b.length && a.every((item, index) => item === b[index]);
const frequency = (rides: Ride[]): number =>
  rides.reduce((sum, ride) => sum + ride.board.run.trainsPerHour, 0);

function trainOf({ edge }: Call): Train {
  const { lineId, headsignStationId, viaStationId = null } = edge!;
  return { lineId, headsignStationId, viaStationId };
}

const looksLike = (a: Train, b: Train): boolean =>
  a.lineId === b.lineId &&
  a.headsignStationId === b.headsignStationId &&
  a.viaStationId === b.viaStationId;

/**
 * Describes a ride by the train that a traveller is likeliest to see, with the others that will do.
 * `cameFrom` is the platform that they changed from; `isLast` frees the platform that they reach.
 */
export function rideStep(
  ride: Ride,
  { minutes, cameFrom, isLast }: { minutes: number; cameFrom: Node | null; isLast: boolean },
): RideStep {
  const from = ride.board.node.station;
  const to = ride.alight.node.station;
  const path = stationsAlong(ride, true);
  const stops = stationsAlong(ride, false);

  const sameWay = directRides(from, to)
    .filter((other) => other.board.run.lineBit & ride.board.trackLines)
    .filter((other) => sameList(stationsAlong(other, true), path))
    .map((other): Candidate => ({ ...other, stops: stationsAlong(other, false) }))
    .sort(
      ({ board: { run: a } }, { board: { run: b } }) =>
        b.trainsPerHour - a.trainsPerHour || b.length - a.length,
    );
  const willDo = sameWay.filter(
    (other) =>
      samePlace(other.board, ride.board) && (isLast || samePlace(other.alight, ride.alight)),
  );
  const { board } = likeliest(willDo.filter((other) => sameList(other.stops, stops)));

  const trains = [trainOf(board)];
  for (const other of willDo) {
    const train = trainOf(other.board);
    if (!trains.some((named) => looksLike(named, train))) trains.push(train);
  }
  const platform = platformOf(board);
  return {
    kind: 'ride',
    ...trains[0],
    branchId: board.run.id,
    fromStationId: from.id,
    toStationId: to.id,
    direction: platform.direction,
    platformLabel: platform.platformLabel,
    stops: stops.length,
    minutes,
    stopStationIds: stops.slice(0, -1).map(({ id }) => id),
    pathStationIds: [from, ...path].map(({ id }) => id),
    otherTrains: trains.slice(1),
    trainsPerHour: frequency(sameWay),
    stopsVary: willDo.some((other) => other.stops.length !== stops.length),
    // With no platform number to go by, a train at any of the station's platforms could be taken.
    someSkip: (platform.platformLabel === null ? from.calls : board.node.departures).some(
      (call) =>
        call.edge !== null &&
        !to.calls.some(({ run }) => run === call.run) &&
        trains.some((named) => looksLike(named, trainOf(call))),
    ),
    buildingLineIds: buildingToFind(board.node, cameFrom),
  };
}

/** The first of the line with the most trains. On a tie, a line that does not loop reads better. */
function likeliest(rides: Candidate[]): Candidate {
  const score = ({ board: { run } }: Ride): number =>
    frequency(rides.filter((other) => other.board.run.lineId === run.lineId));
  const hasVia = ({ board }: Ride): boolean => board.edge!.viaStationId !== undefined;
  return rides.reduce((best, ride) => {
    if (ride.board.run.lineId === best.board.run.lineId) return best;
    const lead = score(ride) - score(best);
    return lead > 0 || (lead === 0 && hasVia(best) && !hasVia(ride)) ? ride : best;
  });
}

function buildingToFind({ station, platform }: Node, cameFrom: Node | null): string[] {
  const { building } = platform!;
  const isInside = cameFrom?.station === station && cameFrom.platform?.building === building;
  if (building === null || isInside) return [];
  const inBuilding = station.nodes.filter((node) => node.platform?.building === building);
  return [...new Set(inBuilding.map((node) => node.platform!.lineId))];
}
