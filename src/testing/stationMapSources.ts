import type { StationMapSource } from '../core/streets/streetMap';

const IMAGE = 'data:image/gif;base64,R0lGODlhAQABAAAAACw=';

export const fixedStationMap: StationMapSource = {
  tilesAround: () => [{ url: IMAGE, left: 0, top: 0 }],
};

export const offlineStationMap: StationMapSource = {
  tilesAround() {
    throw new Error('Offline');
  },
};
