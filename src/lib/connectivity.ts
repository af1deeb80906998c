import { configure, useNetInfo } from '@react-native-community/netinfo';

// Left on, NetInfo polls a Google address to test the connection.
configure({ reachabilityShouldRun: () => false });

export function useIsOffline(): boolean {
  return useNetInfo().isConnected === false;
}
