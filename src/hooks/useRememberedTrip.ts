import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect } from 'react';
import { withRecentTrip } from '../core/places/recents';
import { useRecordStore } from '../providers/ServicesProvider';
import type { TripEnds } from './useTripLink';

/** Keeps the trip on show as the last one, from which the next trip's origin is chosen. */
export function useLastTrip(ends: TripEnds | null): void {
  const store = useRecordStore();
  const [fromId, toId] = [ends?.from?.id, ends?.to?.id];
  useFocusEffect(
    useCallback(() => {
      if (!fromId || !toId) return;
      void store.update('lastFromStationId', () => fromId);
      void store.update('lastToStationId', () => toId);
    }, [store, fromId, toId]),
  );
}

/** Puts the trip at the top of Recents, once for each time that it is opened. */
export function useRecentTrip(ends: TripEnds | null): void {
  const store = useRecordStore();
  const [fromStationId, toStationId] = [ends?.from?.id, ends?.to?.id];
  useEffect(() => {
    if (!fromStationId || !toStationId) return;
    const now = new Date();
    void store.update('recentTrips', (trips) =>
      withRecentTrip(trips, { fromStationId, toStationId }, now),
    );
  }, [store, fromStationId, toStationId]);
}
