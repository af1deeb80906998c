import AsyncStorage from '@react-native-async-storage/async-storage';
import { JourneyGuide } from '../core/journey/JourneyGuide';
import type { LiveDisplay } from '../core/journey/liveDisplay';
import type { StatusSource } from '../core/status/types';
import { RecordStore } from '../core/storage/RecordStore';
import { LOOKUP } from '../data/directory';
import { liveFrame } from '../wording/liveFrame';
import './i18n';

/** What lives as long as the app's process, with or without a screen. */
export type Services = { store: RecordStore; statusSource: StatusSource; guide: JourneyGuide };

export function createServices(statusSource: StatusSource, display: LiveDisplay): Services {
  const store = new RecordStore(AsyncStorage);
  const guide = new JourneyGuide({
    store,
    display,
    lookup: LOOKUP,
    toFrame: liveFrame,
    now: () => Date.now(),
  });
  return { store, statusSource, guide };
}
