import type { Platform } from '../../src/core/network/types';
import type { Description, PlatformRow, StationRow } from './readDescription';
import { DescriptionError } from './table';

/** A platform, with the description's row that it came from. */
export type SourcedPlatform = { platform: Platform; row: PlatformRow };

export type PlatformIndex = Map<StationRow, SourcedPlatform[]>;

/** One platform for each line that uses a physical platform, grouped by station. */
export function buildPlatforms({ stations, platforms }: Description): PlatformIndex {
  const index: PlatformIndex = new Map(stations.map((station) => [station, []]));
  let count = 0;
  platforms.forEach((row, placeId) => {
    for (const lineId of row.lines) {
      if (!row.station.lines.includes(lineId)) {
        throw new DescriptionError(row.where, `${row.station.name} is not on line "${lineId}"`);
      }
      const platform: Platform = {
        id: `p${count++}`,
        stationId: row.station.id,
        lineId,
        direction: row.direction,
        platformLabel: row.platform,
        placeId,
        building: row.building,
      };
      index.get(row.station)!.push({ platform, row });
    }
  });
  return index;
}

/** Whether every word names one of the platform's lines, or its direction, tag or building. */
export function isNamedBy(row: PlatformRow, words: string[]): boolean {
  const names = [...row.lines, row.direction.toLowerCase(), row.tag, row.building];
  return words.every((word) => names.includes(word));
}
