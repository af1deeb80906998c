import type { Directory, Line, Station } from './types';

/** The lines and stations by id. `line` and `station` are for ids known to exist. */
export type Lookup = Directory & {
  line: (id: string) => Line;
  station: (id: string) => Station;
  /** For an id from outside: a link, or storage. */
  findStation: (id?: string | null) => Station | null;
};

export function createLookup({ lines, stations }: Directory): Lookup {
  const lineById = new Map(lines.map((line) => [line.id, line]));
  const stationById = new Map(stations.map((station) => [station.id, station]));
  return {
    lines,
    stations,
    line: (id) => lineById.get(id)!,
    station: (id) => stationById.get(id)!,
    findStation: (id) => stationById.get(id ?? '') ?? null,
  };
}
