import type { Station } from '../network/types';
import { toSearchKey } from './searchKey';

/** Longer than any station's name. A longer query matches nothing. */
export const MAX_QUERY_LENGTH = 100;

const NO_MATCH = 9;
const STATION_SUFFIX = / (?:(?:underground|overground|tube|dlr|rail|train) )?(?:station|stn)$/;
const joined = (key: string): string => key.replaceAll(' ', '');

/** Whole name, start of the name, start of a later word, anywhere, then each word's start. */
function rank(key: string, query: string, words: string[]): number {
  const position = key.indexOf(query);
  if (position === 0) return key.length === query.length ? 0 : 1;
  if (position > 0) return key.includes(` ${query}`) ? 2 : 3;
  if (words.length < 2) return NO_MATCH;
  return words.every((word) => key.startsWith(word) || key.includes(` ${word}`)) ? 4 : NO_MATCH;
}

function match(stations: Station[], query: string): Station[] {
  const words = query.split(' ');
  const found: { station: Station; rank: number }[] = [];
  for (const station of stations) {
    let best = rank(station.searchKey, query, words);
    for (const key of station.otherKeys) {
      // Another name comes after every real name, unless it is typed whole.
      if (best === NO_MATCH && rank(key, query, words) < NO_MATCH) best = 5;
      if (key === query) best = Math.min(best, 0.5);
    }
    if (best < NO_MATCH) found.push({ station, rank: best });
  }
  // Among equals, the busier station is the likelier one; the list is otherwise in name order.
  return found
    .sort((a, b) => a.rank - b.rank || b.station.lineIds.length - a.station.lineIds.length)
    .map(({ station }) => station);
}

/** The stations that match what was typed, best first. */
export function searchStations(stations: Station[], typed: string): Station[] {
  const query = typed.length > MAX_QUERY_LENGTH ? '' : toSearchKey(typed);
  if (query === '') return [];
  const asTyped = match(stations, query);
  if (asTyped.length > 0) return asTyped;

  const name = query.replace(STATION_SUFFIX, '').replace(/ st$/, ' street');
  const shortened = name === query ? [] : match(stations, name);
  if (shortened.length > 0) return shortened;
  // "kingscross", "white chapel"
  const letters = joined(name);
  return stations.filter((station) => joined(station.searchKey).startsWith(letters));
}
