import type { Href } from 'expo-router';
import { openingViewport } from '../core/diagram/openingViewport';
import type { Station } from '../core/network/types';
import { savedStation, withoutPlace, withPlace, type PlaceKind } from '../core/places/savedPlaces';
import { shortcutOrigin } from '../core/places/shortcutOrigin';
import { useNetwork } from '../providers/NetworkProvider';
import { useRecordStore, useStored } from '../providers/ServicesProvider';
import { toParams } from './useTripLink';

export function useSavedPlaces(): {
  stationOf: (kind: PlaceKind) => Station | null;
  save: (kind: PlaceKind, station: Station) => void;
  clear: (kind: PlaceKind) => void;
  /** The planner, with both ends filled. */
  linkTo: (station: Station) => Href;
} {
  const { lookup } = useNetwork();
  const store = useRecordStore();
  const places = useStored((state) => state.records.savedPlaces);
  return {
    stationOf: (kind) => savedStation(places, kind, lookup),
    save(kind, { id }) {
      const place = { kind, stationId: id, updatedAt: new Date().toISOString() };
      void store.update('savedPlaces', (saved) => withPlace(saved, place));
    },
    clear: (kind) => void store.update('savedPlaces', (saved) => withoutPlace(saved, kind)),
    linkTo(to) {
      const { records } = store.getState();
      const { centre } = openingViewport(records.viewport, lookup);
      const { origin, isGuess } = shortcutOrigin(to, records, centre, lookup);
      const params = { ...toParams({ from: origin, to }), ...(isGuess && { guess: origin.id }) };
      return { pathname: '/planner', params };
    },
  };
}
