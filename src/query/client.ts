import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import { watchConnection } from '../lib/connectivity';
import { watchForeground } from '../lib/foreground';

export function createQueryClient(): QueryClient {
  // Offline until NetInfo answers, so that a launch in a tunnel makes no doomed call.
  onlineManager.setOnline(false);
  onlineManager.setEventListener(watchConnection);
  focusManager.setEventListener(watchForeground);
  return new QueryClient({ defaultOptions: { queries: { retry: false, gcTime: Infinity } } });
}
