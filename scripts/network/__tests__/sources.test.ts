import { existsSync, readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';
import { describe, expect, it } from 'vitest';
import { planTrip } from '../../../src/core/planning/planTrip';
import { buildGraph } from '../../../src/core/routing/graph';
import { toSearchKey } from '../../../src/core/search/searchKey';
import { NETWORK } from '../../../src/data/network';

// TfL's own files are not ours to ship, so these run only where a copy lies beside the project.
const SHARED = '../shared';

describe.skipIf(!existsSync(SHARED))("against TfL's data", () => {
  it("gives times close to TfL's Journey Planner", () => {
    const graph = buildGraph(NETWORK);
    const journeys: { from: string; to: string; minutes: number }[] = JSON.parse(
      readFileSync(`${SHARED}/samples/tfl-journeys.json`, 'utf8'),
    );
    const errors = journeys.map(({ from, to, minutes }) =>
      Math.abs(planTrip(graph, { fromStationId: from, toStationId: to })[0].totalMinutes - minutes),
    );
    const mean = errors.reduce((sum, error) => sum + error) / errors.length;
    const withinThree = errors.filter((error) => error <= 3).length / errors.length;
    console.log({ mean, withinThree, worst: Math.max(...errors) });
    expect(mean).toBeLessThanOrEqual(1.3);
    expect(withinThree).toBeGreaterThanOrEqual(0.95);
    expect(Math.max(...errors)).toBeLessThanOrEqual(8);
  });

  it("has TfL's platform numbers and directions, apart from the documented rulings", () => {
    const table = (file: string) =>
      parse<Record<string, string>>(readFileSync(`${SHARED}/sources/network/${file}.csv`), {
        columns: true,
        bom: true,
        trim: true,
      });
    const byId = (file: string) => new Map(table(file).map((row) => [row.UniqueId, row]));
    const [platforms, stations] = [byId('platforms/Platforms'), byId('stations/Stations')];
    const sign = (name: string, ...rest: string[]) =>
      [toSearchKey(name.replace(/ for .*| \(.*/, '')), ...rest].join(' ');
    const signs = new Set(
      table('platforms/PlatformServices').flatMap(({ PlatformUniqueId, Line }) => {
        const { StationUniqueId, PlatformNumber, CardinalDirection } =
          platforms.get(PlatformUniqueId)!;
        const { Name } = stations.get(StationUniqueId)!;
        return [
          sign(Name, Line, CardinalDirection, PlatformNumber),
          sign(Name, Line, CardinalDirection, ''),
        ];
      }),
    );
    const differing = NETWORK.platforms.flatMap(
      ({ stationId, lineId, direction, platformLabel }) => {
        const { name } = NETWORK.stations.find(({ id }) => id === stationId)!;
        return (platformLabel ?? '')
          .split(' or ')
          .map((label) => sign(name, lineId, direction, label))
          .filter((each) => !signs.has(each));
      },
    );
    expect(differing).toEqual([
      'chalfont and latimer metropolitan Northbound 1',
      'chalfont and latimer metropolitan Southbound 2',
      'heathrow terminal 4 elizabeth Eastbound 1',
      'heathrow terminal 4 elizabeth Eastbound 2',
      'upminster liberty Westbound 6',
      'white city central Eastbound 2',
      'white city central Eastbound 3',
    ]);
  });
});
