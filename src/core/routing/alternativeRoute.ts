import { shownMinutes, slackUpTo } from './bestRoutes';
import type { CostsToGo } from './CostsToGo';
import { directRides, rideCost, stationsAlong } from './directRides';
import { MINUTE, type StationNode } from './graph';
import { routesInOrder, type Leg } from './routesInOrder';

const MOST_EXTRA_MINUTES = 20;
/** A change has to save more than this to be worth the trouble. */
const WORTHWHILE_SAVING = 2 * MINUTE;
/** On the same lines, a route is another way only if it leaves the track for this many stations. */
const DETOUR_STATIONS = 3;

/** Where a route goes, whichever trains it takes. */
type Course = {
  stations: StationNode[];
  /** Sums a high power of each station's number, to tell courses apart cheaply. */
  checksum: number;
  lines: number;
  /** Each set of lines that share some of its track. */
  tracks: number[];
};

/** The quickest route that is really different from each card and not much slower, if any. */
export function alternativeRoute(costs: CostsToGo, cards: Leg[]): Leg | null {
  const fastest = shownMinutes(cards[0].cost);
  const longest = Math.floor(Math.min(fastest * 1.5 + 5, fastest + MOST_EXTRA_MINUTES));

  const courses = new Map<Leg, Course>();
  const start: Course = { stations: [costs.origin], checksum: 0, lines: 0, tracks: [] };
  function courseOf(leg: Leg | null): Course {
    if (!leg) return start;
    let course = courses.get(leg);
    if (!course) courses.set(leg, (course = extend(courseOf(leg.previous), leg)));
    return course;
  }

  function judge(leg: Leg): string | null {
    const before = courseOf(leg.previous).stations;
    if (turnsBack(leg, before) || isNeedless(leg, costs)) return null;
    const { stations, checksum, lines } = courseOf(leg);
    for (let i = before.length; i < stations.length; i++) {
      if (before.includes(stations[i])) return null;
      // Going past the destination means doubling back to it.
      if (stations[i] === costs.destination && i < stations.length - 1) return null;
    }
    return `${leg.ride ? 'off' : 'on'} ${leg.end.index} ${checksum} ${lines}`;
  }

  for (const route of routesInOrder(costs, slackUpTo(longest, costs.best), judge)) {
    const course = courseOf(route);
    const differs = (card: Course): boolean => strays(course, card) || strays(card, course);
    if (cards.map(courseOf).every(differs)) return route;
  }
  return null;
}

/** Whether a change leads only to trains that go straight back, which spares trying each. */
function turnsBack({ link, end }: Leg, visited: StationNode[]): boolean {
  return (
    link !== null &&
    end.platform !== null &&
    end.routedDepartures.every(({ next, passes }) =>
      visited.includes(passes[0] ?? next!.node.station),
    )
  );
}

function extend(course: Course, { ride, start, end }: Leg): Course {
  if (start.station === end.station && !ride) return course;
  const added = ride ? stationsAlong(ride, true) : [end.station];
  const tracks = [...course.tracks];
  for (let call = ride?.board; call && call !== ride?.alight; call = call.next!) {
    if (!tracks.includes(call.trackLines)) tracks.push(call.trackLines);
  }
  return {
    stations: course.stations.concat(added),
    checksum: added.reduce((sum, { index }) => sum + (index + 1) ** 5, course.checksum),
    lines: course.lines | (ride?.board.run.lineBit ?? 0),
    tracks,
  };
}

/** Whether a course uses track that none of the other's lines run on, or takes a real detour. */
function strays(course: Course, other: Course): boolean {
  return (
    course.tracks.some((lines) => (lines & other.lines) === 0) ||
    course.stations.filter((station) => !other.stations.includes(station)).length >= DETOUR_STATIONS
  );
}

/** Whether the legs up to `leg` hold a change that saves too little, or are bound to lead to one. */
function isNeedless(leg: Leg, { destination, onArrival }: CostsToGo): boolean {
  const to = leg.end.station;
  if (leg.start.station === to) return false;
  const lines = leg.ride?.board.trackLines ?? 0;
  if (hasShortcut(leg.previous, to, leg.cost, lines)) return true;
  const goesOn = leg.ride !== null && to !== destination;
  return goesOn && hasShortcut(leg, destination, leg.cost + onArrival[leg.end.index], 0);
}

/** Whether one walk, or one train of a line in use, gets from the start of some leg to `to` in time. */
function hasShortcut(
  last: Leg | null,
  to: StationNode,
  arrival: number,
  laterLines: number,
): boolean {
  let lines = laterLines;
  for (let leg = last; leg; leg = leg.previous) {
    lines |= leg.ride?.board.trackLines ?? 0;
    const from = leg.start.station;
    if (from === leg.end.station) continue;
    const limit = arrival - (leg.previous?.cost ?? 0) + WORTHWHILE_SAVING;
    const exists =
      directRides(from, to).some(
        (ride) => ride.board.run.lineBit & lines && rideCost(ride) <= limit,
      ) || from.nodes[0].linksOut.some((link) => link.to === to.nodes[0] && link.cost <= limit);
    if (exists) return true;
  }
  return false;
}
