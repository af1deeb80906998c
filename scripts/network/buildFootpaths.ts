import type { Footpath, Transfer, Walk } from '../../src/core/network/types';
import { isNamedBy, type PlatformIndex } from './buildPlatforms';
import type { Description, FootpathRow, PlatformRow, StationRow } from './readDescription';
import { DescriptionError } from './table';

type Cost = Pick<Footpath, 'walkMinutes' | 'kind' | 'isEstimate'>;

/** One end of a footpath: a platform, or the station itself (no row) where a trip starts or ends. */
type End = { id: string; lineId?: string; row?: PlatformRow };

const SAME_PLATFORM: Cost = { walkMinutes: 0, kind: 'samePlatform', isEstimate: false };

const fits = ({ row }: End, words: string[]): boolean =>
  row ? isNamedBy(row, words) : words.length === 0;

const describe = ({ row }: End): string =>
  row ? `${row.lines[0]} ${row.direction.toLowerCase()} (${row.where})` : 'the station itself';

/** The cost in the most specific of the rows that fit; `rows` are all those of the same place. */
function costOf(fitting: FootpathRow[], rows: FootpathRow[], from: End, to: End): Cost {
  const words = (row: FootpathRow): number => row.between.length + row.and.length;
  const [best, rival] = fitting.toSorted((a, b) => words(b) - words(a));
  const ends = `${describe(from)} and ${describe(to)}`;
  if (!best) throw new DescriptionError(rows[0].where, `no entry here joins ${ends}`);
  if (rival && words(rival) === words(best) && rival.minutes !== best.minutes) {
    throw new DescriptionError(rival.where, `it disagrees with ${best.where} about ${ends}`);
  }
  return { walkMinutes: best.minutes, kind: best.kind, isEstimate: best.basis === 'estimate' };
}

/** One record for each set of platform pairs that differ in nothing else. */
function merge<T extends Footpath>(paths: T[]): T[] {
  const mergeSide = (list: T[], side: 'fromPlatformIds' | 'toPlatformIds'): T[] => {
    const merged = new Map<string, T>();
    for (const path of list) {
      const key = JSON.stringify({ ...path, [side]: null });
      merged.set(key, { ...path, [side]: [...(merged.get(key)?.[side] ?? []), ...path[side]] });
    }
    return [...merged.values()];
  };
  return mergeSide(mergeSide(paths, 'toPlatformIds'), 'fromPlatformIds');
}

function platformEnds(platforms: PlatformIndex, station: StationRow): Required<End>[] {
  return platforms.get(station)!.map(({ platform: { id, lineId }, row }) => ({ id, lineId, row }));
}

function requireUse(row: FootpathRow, first: End[], second: End[]): void {
  const unused = [
    { words: row.between, ends: first },
    { words: row.and, ends: second },
  ].find(({ words, ends }) => !ends.some((end) => fits(end, words)));
  if (unused) throw new DescriptionError(row.where, `no platform is "${unused.words.join(' ')}"`);
}

/** Trains can be changed at the stations in changes.csv, between every two of their platforms. */
export function buildTransfers(description: Description, platforms: PlatformIndex): Transfer[] {
  const transfers = description.stations.flatMap((station) => {
    const rows = description.changes.filter((row) => row.station === station);
    const ends = platformEnds(platforms, station);
    if (rows.length === 0) {
      if (ends.some((end) => end.lineId !== ends[0].lineId)) {
        throw new DescriptionError(station.where, `network/changes.csv lacks ${station.name}`);
      }
      return [];
    }
    rows.forEach((row) => requireUse(row, ends, ends));
    const joins = (row: FootpathRow, a: End, b: End): boolean =>
      fits(a, row.between) && fits(b, row.and);

    return ends.flatMap((from) =>
      ends.map((to): Transfer => {
        const fitting = rows.filter((row) => joins(row, from, to) || joins(row, to, from));
        return {
          stationId: station.id,
          fromLineId: from.lineId,
          toLineId: to.lineId,
          ...(from.row === to.row ? SAME_PLATFORM : costOf(fitting, rows, from, to)),
          fromPlatformIds: [from.id],
          toPlatformIds: [to.id],
        };
      }),
    );
  });
  return merge(transfers);
}

/** Walks between stations, both ways, from and to each platform and each station itself. */
export function buildWalks({ walks }: Description, platforms: PlatformIndex): Walk[] {
  const endsAt = (station: StationRow): End[] => [
    { id: station.id },
    ...platformEnds(platforms, station),
  ];
  const paths = walks.flatMap((walk) => {
    const { station, otherStation } = walk;
    requireUse(walk, endsAt(station), endsAt(otherStation));
    const rows = walks.filter(
      (row) => row.station === station && row.otherStation === otherStation,
    );
    if (rows[0] !== walk) return [];

    return endsAt(station).flatMap((near) =>
      endsAt(otherStation).flatMap((far): Walk[] => {
        const fitting = rows.filter((row) => fits(near, row.between) && fits(far, row.and));
        const cost = costOf(fitting, rows, near, far);
        const path = (from: StationRow, start: End, to: StationRow, end: End): Walk => ({
          fromStationId: from.id,
          toStationId: to.id,
          ...cost,
          fromPlatformIds: [start.id],
          toPlatformIds: [end.id],
        });
        return [path(station, near, otherStation, far), path(otherStation, far, station, near)];
      }),
    );
  });
  return merge(paths);
}
