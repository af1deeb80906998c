import {
  cornersOf,
  seededRandom,
  stepTowards,
  type Corridor,
  type Schematic,
  type Spot,
} from './schematic';

const MOVES = 4_000_000;
/** The occupancy grid has half cells, so that diagonals are seen to cross. */
const SIDE = 600;
const COST = {
  onStation: 400,
  sharedTrack: 80,
  crossing: 5,
  bend: 3.5,
  crowding: 1.2,
  stray: 0.06,
  skew: 9,
  stretch: 0.22,
  trackBeside: 1.5,
};
/** By the eighths of a circle that a line turns at a station. */
const TURN_COST = [0, 2.5, 9, 25, 60];

const at = (x: number, y: number): number =>
  Math.round((2 * y + SIDE / 2) * SIDE + 2 * x + SIDE / 2);

/** The half cells to either side of a station, where its label would go. */
const BESIDE = [-4, -2, 2, 4];

const EIGHTHS = [5, 6, 7, 4, 0, 0, 3, 2, 1];

/** The eighth of the circle by which a corridor leaves one of its ends. */
function eighthFrom(spot: Spot, { a, b, isDiagonalFirst }: Corridor): number {
  const other = spot === a ? b : a;
  let dx = other.cell[0] - spot.cell[0];
  let dy = other.cell[1] - spot.cell[1];
  if (isDiagonalFirst !== (spot === a)) {
    if (Math.abs(dx) > Math.abs(dy)) dy = 0;
    else if (Math.abs(dy) > Math.abs(dx)) dx = 0;
  }
  return EIGHTHS[(Math.sign(dy) + 1) * 3 + Math.sign(dx) + 1];
}

/** At a junction, each arm need only run smoothly into one other of its line. */
function turnCost(spot: Spot, onward: Corridor[][]): number {
  let cost = 0;
  for (let i = 0; i < onward.length; i++) {
    const eighth = eighthFrom(spot, spot.corridors[i]);
    let least = onward[i].length > 0 ? Infinity : 0;
    for (const other of onward[i])
      least = Math.min(least, TURN_COST[Math.abs(4 - Math.abs(eighth - eighthFrom(spot, other)))]);
    cost += least / 2;
    // Stratford has nine arms. The two that must leave together had better be of one line.
    for (let j = 0; j < i && onward.length > 8; j++) {
      const other = spot.corridors[j];
      if (eighthFrom(spot, other) === eighth && !onward[i].includes(other))
        cost += COST.sharedTrack;
    }
  }
  return cost;
}

const onwardArms = ({ corridors }: Spot): Corridor[][] =>
  corridors.map((arm) =>
    corridors.filter(
      (other) => other !== arm && other.lines.some((line) => arm.lines.includes(line)),
    ),
  );

/** For pointing another way than the real track, and for being longer or shorter than its share. */
function shapeCost({ a, b }: Corridor): number {
  const [x, y] = [b.cell[0] - a.cell[0], b.cell[1] - a.cell[1]];
  const [homeX, homeY] = [b.home[0] - a.home[0], b.home[1] - a.home[1]];
  const length = Math.sqrt(x * x + y * y) || 1;
  const homeLength = Math.sqrt(homeX * homeX + homeY * homeY);
  const cosine = (x * homeX + y * homeY) / (length * homeLength);
  return (
    COST.skew * (1 - cosine) + (COST.stretch * 9 * (length - homeLength) ** 2) / (homeLength + 1)
  );
}

function flip(corridors: Corridor[]): void {
  for (const corridor of corridors) corridor.isDiagonalFirst = !corridor.isDiagonalFirst;
}

/** Puts each station on a grid cell by simulated annealing, for straight lines that keep apart. */
export function placeStations({ spots, corridors }: Schematic): void {
  const stationsAt = new Int8Array(SIDE * SIDE);
  const tracksAt = new Int8Array(SIDE * SIDE * 4);

  const arms = new Map(spots.map((spot) => [spot, onwardArms(spot)]));
  const turnsAt = (spot: Spot): number => turnCost(spot, arms.get(spot)!);

  // Each of these adds a thing to the grid (1) or takes it off (-1), and returns what it costs there.
  function markSpot({ cell: [x, y], home }: Spot, change: number): number {
    const here = at(x, y);
    if (change < 0) stationsAt[here]--;
    let cost =
      COST.stray * ((x - home[0]) ** 2 + (y - home[1]) ** 2) + COST.onStation * stationsAt[here];
    for (let axis = 0; axis < 4; axis++) cost += COST.onStation * tracksAt[here * 4 + axis];
    // Labels need room, sideways most of all.
    for (let dy = -1; dy <= 1; dy++) {
      for (let dx = -2; dx <= 2; dx++)
        cost +=
          COST.crowding *
          (dy === 0 && Math.abs(dx) === 1 ? 12 : 1) *
          stationsAt[at(x + dx, y + dy)];
    }
    for (let axis = 1; axis < 4; axis++)
      for (const side of BESIDE) cost += COST.trackBeside * tracksAt[(here + side) * 4 + axis];
    if (change > 0) stationsAt[here]++;
    return cost;
  }

  function markTrack(place: number, axis: number, change: number): number {
    if (change < 0) tracksAt[place * 4 + axis]--;
    let cost = COST.onStation * stationsAt[place];
    for (let other = 0; other < 4; other++)
      cost += (other === axis ? COST.sharedTrack : COST.crossing) * tracksAt[place * 4 + other];
    if (axis > 0) for (const side of BESIDE) cost += COST.trackBeside * stationsAt[place + side];
    if (change > 0) tracksAt[place * 4 + axis]++;
    return cost;
  }

  /** A line that crosses another at its bend seems to join it, so a bend takes every axis. */
  function markBend(place: number, change: number): number {
    let cost = -6 * COST.crossing;
    for (let axis = 0; axis < 4; axis++) cost += markTrack(place, axis, change);
    return cost;
  }

  function markCorridor(corridor: Corridor, change: number): number {
    const corners = cornersOf(corridor);
    const end = at(corridor.b.cell[0], corridor.b.cell[1]);
    let cost = (corners.length - 2) * COST.bend + shapeCost(corridor);
    let halves = 0;
    for (let i = 1; i < corners.length; i++) {
      const step = stepTowards(corners[i - 1], corners[i]);
      const axis = EIGHTHS[(step[1] + 1) * 3 + step[0] + 1] % 4;
      for (
        let place = at(corners[i - 1][0], corners[i - 1][1]),
          last = at(corners[i][0], corners[i][1]);
        place !== last;
        halves++
      ) {
        place += step[1] * SIDE + step[0];
        if (place === end) continue;
        if (place !== last) cost += markTrack(place, axis, change);
        else cost += markBend(place, change);
      }
    }
    return cost + (corridor.lines.length > 0 ? 0 : 0.6) * halves;
  }

  function mark(spot: Spot, change: number): number {
    let cost = turnsAt(spot) + (change > 0 ? markSpot(spot, change) : 0);
    for (const corridor of spot.corridors)
      cost +=
        markCorridor(corridor, change) + turnsAt(corridor.a === spot ? corridor.b : corridor.a);
    return cost + (change < 0 ? markSpot(spot, change) : 0);
  }

  for (const spot of spots) {
    spot.cell = [Math.round(spot.home[0]), Math.round(spot.home[1])];
    markSpot(spot, 1);
  }
  for (const corridor of corridors) markCorridor(corridor, 1);

  const random = seededRandom();
  const pick = <T>(items: T[]): T => items[Math.floor(random() * items.length)];
  const nudges = [-2, -1, -1, 0, 0, 1, 1, 2];
  for (let move = 0; move < MOVES; move++) {
    const spot = pick(spots);
    const { cell } = spot;
    const flipped = spot.corridors.filter(() => random() < 0.3);
    const before = mark(spot, -1);
    spot.cell = [cell[0] + pick(nudges), cell[1] + pick(nudges)];
    flip(flipped);
    const temperature = 0.3 + 6 * (1 - move / MOVES) ** 2;
    if (random() < Math.exp((before - mark(spot, 1)) / temperature)) continue;
    mark(spot, -1);
    spot.cell = cell;
    flip(flipped);
    mark(spot, 1);
  }
}
