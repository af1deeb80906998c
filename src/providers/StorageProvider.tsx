import { createContext, useState, useSyncExternalStore, type ReactNode } from 'react';
import type { RecordStore, StoreState } from '../core/storage/RecordStore';
import { openRecordStore } from '../lib/storage';
import { useProvided } from './internal/useProvided';

const StorageContext = createContext<RecordStore | null>(null);

export function StorageProvider({ children }: { children: ReactNode }) {
  const [store] = useState(openRecordStore);
  return <StorageContext value={store}>{children}</StorageContext>;
}

export function useRecordStore(): RecordStore {
  return useProvided(StorageContext, 'StorageProvider');
}

/** `select` must return a part of the state as it stands, not a new object. */
export function useStored<T>(select: (state: StoreState) => T): T {
  const store = useRecordStore();
  return useSyncExternalStore(store.subscribe, () => select(store.getState()));
}
