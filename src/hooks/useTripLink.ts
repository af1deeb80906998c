import { useLocalSearchParams } from 'expo-router';
import type { Station } from '../core/network/types';
import type { TripEnd } from '../core/planning/types';
import { useNetwork } from '../providers/NetworkProvider';

export type TripEnds = Record<TripEnd, Station | null>;

/** A trip as a link carries it. An empty value is an end left blank on purpose. */
export const toParams = ({ from, to }: TripEnds): Record<TripEnd, string> => ({
  from: from?.id ?? '',
  to: to?.id ?? '',
});

/** The trip in the screen's own link, so that Back, reloading and sharing all keep it. */
export function useTripLink(defaultFromId: string | null = null): {
  ends: TripEnds;
  hasUnknownStation: boolean;
} {
  const { lookup } = useNetwork();
  const { from, to } = useLocalSearchParams<Partial<Record<TripEnd, string>>>();
  const find = lookup.findStation;
  const fromId = from ?? defaultFromId;
  return {
    ends: { from: find(fromId), to: find(to) },
    hasUnknownStation: [from, to].some((id) => id && !find(id)),
  };
}
