import { useMemo } from 'react';
import type { JourneyOption } from '../core/planning/types';
import { useNetwork } from '../providers/NetworkProvider';
import type { TripEnds } from './useTripLink';

export function useOptions({ from, to }: TripEnds): JourneyOption[] {
  const { plan } = useNetwork();
  return useMemo(
    () => (from && to ? plan({ fromStationId: from.id, toStationId: to.id }) : []),
    [plan, from, to],
  );
}
