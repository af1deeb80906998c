import { createContext, type ReactNode } from 'react';
import { toReports } from '../core/status/reports';
import type { StatusBoard } from '../core/status/types';
import { useIsOffline } from '../lib/connectivity';
import { useNow } from '../lib/useNow';
import { useStatusQuery } from '../query/useStatusQuery';
import { useProvided } from './internal/useProvided';
import { useServices } from './ServicesProvider';

type StatusValue = {
  /** Null until a status has been fetched. */
  board: StatusBoard | null;
  isFetching: boolean;
  refresh: () => void;
};

const StatusContext = createContext<StatusValue | null>(null);

export function StatusProvider({ children }: { children: ReactNode }) {
  const { statusSource, store } = useServices();
  const { data, isStale, isError, isFetching, refetch } = useStatusQuery(statusSource, store);
  const isCurrent = !useIsOffline() && !isStale && !isError;
  const today = new Date(useNow(60_000)).toDateString();
  const board = data
    ? {
        reports: toReports(data),
        fetchedAt: new Date(data[0].fetchedAt),
        isFromToday: new Date(data[0].fetchedAt).toDateString() === today,
        isCurrent,
      }
    : null;
  const refresh = (): void => void refetch({ cancelRefetch: false });
  return <StatusContext value={{ board, isFetching, refresh }}>{children}</StatusContext>;
}

export const useStatus = (): StatusValue => useProvided(StatusContext, 'StatusProvider');
