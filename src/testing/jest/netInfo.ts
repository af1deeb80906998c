import { useSyncExternalStore } from 'react';

// Takes NetInfo's place. Its own mock never calls a listener.

let state = { isConnected: true };
const listeners = new Set();

export const configure = jest.fn();

export function addEventListener(listener) {
  listeners.add(listener);
  listener(state);
  return () => listeners.delete(listener);
}

export const useNetInfo = () => useSyncExternalStore(addEventListener, () => state);

export function setConnected(isConnected) {
  state = { isConnected };
  listeners.forEach((listener) => listener(state));
}
