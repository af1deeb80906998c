import { addEventListener, configure, useNetInfo } from '@react-native-community/netinfo';

// Left on, NetInfo polls a Google address to test the connection.
configure({ reachabilityShouldRun: () => false });

export function useIsOffline(): boolean {
  return useNetInfo().isConnected === false;
}

/** Calls `listener` once the state is known, and at each change. Returns the way to stop. */
export function watchConnection(listener: (isOnline: boolean) => void): () => void {
  return addEventListener(({ isConnected }) => listener(isConnected !== false));
}
