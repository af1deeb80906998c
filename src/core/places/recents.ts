import { tripUuid } from '../planning/planTrip';
import type { Trip } from '../planning/types';

const MAX_RECENT_STATIONS = 10;
const MAX_RECENT_TRIPS = 20;

export type RecentTrip = Trip & { id: string; plannedAt: string };

export function withRecentStation(stationIds: string[], stationId: string): string[] {
  return [stationId, ...stationIds.filter((id) => id !== stationId)].slice(0, MAX_RECENT_STATIONS);
}

export function withoutTrip(trips: RecentTrip[], id: string): RecentTrip[] {
  return trips.filter((trip) => trip.id !== id);
}

/** Newest first. The same two ends have the same id, so a repeat moves to the top. */
export function withRecentTrip(trips: RecentTrip[], trip: Trip, now: Date): RecentTrip[] {
  const id = tripUuid(trip);
  const newest = { id, ...trip, plannedAt: now.toISOString() };
  return [newest, ...withoutTrip(trips, id)].slice(0, MAX_RECENT_TRIPS);
}
