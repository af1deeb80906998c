import { useState } from 'react';
import type { Station } from '../core/network/types';
import { searchStations } from '../core/search/searchStations';
import { useNetwork } from '../providers/NetworkProvider';
import { useStored } from '../providers/ServicesProvider';

/** More than a screenful. One more letter is quicker than scrolling, and a short list draws fast. */
const MAX_RESULTS = 20;

/** Matches for what is typed, or the recent stations while nothing is. */
export function useStationSearch(): {
  query: string;
  setQuery: (query: string) => void;
  isBlank: boolean;
  stations: Station[];
} {
  const { lookup } = useNetwork();
  const recentIds = useStored((state) => state.records.recentStationIds);
  const [query, setQuery] = useState('');
  const isBlank = query.trim() === '';
  const stations = isBlank
    ? recentIds.flatMap((id) => lookup.findStation(id) ?? [])
    : searchStations(lookup.stations, query).slice(0, MAX_RESULTS);
  return { query, setQuery, isBlank, stations };
}
