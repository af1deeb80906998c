import type { Lookup } from '../network/lookup';
import type { Station } from '../network/types';

export const PLACE_KINDS = ['home', 'work'] as const;

export type PlaceKind = (typeof PLACE_KINDS)[number];

export type SavedPlace = { kind: PlaceKind; stationId: string; updatedAt: string };

export function withoutPlace(places: SavedPlace[], kind: PlaceKind): SavedPlace[] {
  return places.filter((place) => place.kind !== kind);
}

export function withPlace(places: SavedPlace[], place: SavedPlace): SavedPlace[] {
  return [...withoutPlace(places, place.kind), place];
}

export function savedStation(
  places: SavedPlace[],
  kind: PlaceKind,
  lookup: Lookup,
): Station | null {
  return lookup.findStation(places.find((place) => place.kind === kind)?.stationId);
}
