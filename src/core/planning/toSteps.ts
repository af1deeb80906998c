import { shownMinutes } from '../routing/bestRoutes';
import { rideCost } from '../routing/directRides';
import { MINUTE } from '../routing/graph';
import { legsOf, type Leg, type Ride } from '../routing/routesInOrder';
import { rideStep } from './rideStep';
import type { Step } from './types';

/** Whole minutes that add up to the rides' rounded sum: the largest fractions are rounded up. */
function shareMinutes(rides: Ride[]): Map<Ride, number> {
  const whole = (ride: Ride): number => Math.floor(rideCost(ride) / MINUTE);
  const fraction = (ride: Ride): number => rideCost(ride) % MINUTE;
  const spare = shownMinutes(rides.reduce((sum, ride) => sum + fraction(ride), 0));
  const ranked = [...rides].sort((a, b) => fraction(b) - fraction(a));
  return new Map(ranked.map((ride, rank) => [ride, whole(ride) + (rank < spare ? 1 : 0)]));
}

export function toSteps(route: Leg): Step[] {
  const legs = legsOf(route);
  const minutes = shareMinutes(legs.flatMap(({ ride }) => ride ?? []));
  const rides = legs.map(
    (leg) =>
      leg.ride &&
      rideStep(leg.ride, {
        minutes: minutes.get(leg.ride)!,
        cameFrom: leg.previous?.start ?? null,
        isLast: leg === route,
      }),
  );
  return legs.map(
    ({ link, start, end }, index) =>
      rides[index] ?? {
        kind: 'change',
        fromStationId: start.station.id,
        toStationId: end.station.id,
        fromLineId: rides[index - 1]?.lineId ?? null,
        toLineId: rides[index + 1]?.lineId ?? null,
        changeKind: link!.footpath.kind,
        walkMinutes: link!.footpath.walkMinutes,
        minutes: link!.cost / MINUTE,
      },
  );
}
