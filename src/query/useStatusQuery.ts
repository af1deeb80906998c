import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { LineStatus, StatusSource } from '../core/status/types';
import type { RecordStore } from '../core/storage/RecordStore';

const FRESH_MS = 2 * 60_000;

/** Starts from the stored status, and stores each new one. A failure leaves the last in place. */
export function useStatusQuery(
  source: StatusSource,
  store: RecordStore,
): UseQueryResult<LineStatus[]> {
  const stored = (): LineStatus[] => store.getState().records.lineStatuses;
  return useQuery({
    queryKey: ['lineStatus'],
    async queryFn() {
      const statuses = await source.fetch();
      void store.update('lineStatuses', () => statuses);
      return statuses;
    },
    staleTime: FRESH_MS,
    initialData: () => (stored().length > 0 ? stored() : undefined),
    initialDataUpdatedAt() {
      const fetchedAt = Date.parse(stored()[0].fetchedAt);
      // After the clock is put back, a time in the future would pass for fresh.
      return fetchedAt <= Date.now() ? fetchedAt : 0;
    },
  });
}
