import type { Station } from '../network/types';

export const TILE_SIZE = 256;

/** An image, placed by its top left corner's distance from the station. */
export type Tile = { url: string; left: number; top: number };

export interface StationMapSource {
  /** The images that fill a view of this size around the station. Throws where there are none. */
  tilesAround(station: Station, size: { width: number; height: number }): Tile[];
}
