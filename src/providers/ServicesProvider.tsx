import { createContext, useSyncExternalStore, type ReactNode } from 'react';
import type { RecordStore, StoreState } from '../core/storage/RecordStore';
import type { Services } from '../lib/createServices';
import { useProvided } from './internal/useProvided';

const ServicesContext = createContext<Services | null>(null);

/** Holds its children back until storage has been read, so that none starts in the wrong state. */
export function ServicesProvider({
  services,
  children,
}: {
  services: Services;
  children: ReactNode;
}) {
  const { store } = services;
  const isLoaded = useSyncExternalStore(store.subscribe, () => store.getState().isLoaded);
  return <ServicesContext value={services}>{isLoaded ? children : null}</ServicesContext>;
}

export const useServices = (): Services => useProvided(ServicesContext, 'ServicesProvider');

export const useRecordStore = (): RecordStore => useServices().store;

/** `select` must return a part of the state as it stands, not a new object. */
export function useStored<T>(select: (state: StoreState) => T): T {
  const store = useRecordStore();
  return useSyncExternalStore(store.subscribe, () => select(store.getState()));
}
