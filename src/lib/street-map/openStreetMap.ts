import { TILE_SIZE, type StationMapSource, type Tile } from '../../core/streets/streetMap';

export const TILE_ORIGIN = 'https://tile.openstreetmap.org';
export const CREDIT_URL = 'https://www.openstreetmap.org/copyright';

const ZOOM = 16;
const WORLD = TILE_SIZE * 2 ** ZOOM;

/** Asks only for the tiles on view, as OpenStreetMap's tile policy requires. */
export const openStreetMap: StationMapSource = {
  tilesAround({ lat, lon }, { width, height }) {
    const x = Math.round(((lon + 180) / 360) * WORLD);
    const y = Math.round(
      (0.5 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / (2 * Math.PI)) * WORLD,
    );
    const tiles: Tile[] = [];
    for (
      let row = Math.floor((y - height / 2) / TILE_SIZE);
      row * TILE_SIZE < y + height / 2;
      row++
    ) {
      for (
        let column = Math.floor((x - width / 2) / TILE_SIZE);
        column * TILE_SIZE < x + width / 2;
        column++
      ) {
        tiles.push({
          url: `${TILE_ORIGIN}/${ZOOM}/${column}/${row}.png`,
          left: column * TILE_SIZE - x,
          top: row * TILE_SIZE - y,
        });
      }
    }
    return tiles;
  },
};
