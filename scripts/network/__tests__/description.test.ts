import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { NETWORK } from '../../../src/data/network';
import { buildAssets, toJsonText } from '../buildAssets';
import { buildPlatforms } from '../buildPlatforms';
import { readDescription } from '../readDescription';

function edited(file: string, before: string, after: string) {
  const folder = mkdtempSync(join(tmpdir(), 'network-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  cpSync('network', folder, { recursive: true });
  const text = readFileSync(join(folder, file), 'utf8');
  writeFileSync(join(folder, file), text.replace(before, after));
  const line = text.slice(0, text.indexOf(before)).split('\n').length;
  return { line, folder, build: () => buildAssets(readDescription(folder)) };
}
const station = (name: string) => NETWORK.stations.find((each) => each.name === name)!;

it('matches the bundled JSON; if not, run `npm run build:data`', () => {
  for (const [name, asset] of Object.entries(buildAssets(readDescription()))) {
    expect(readFileSync(`src/data/${name}.json`, 'utf8') === `${toJsonText(asset)}\n`, name).toBe(
      true,
    );
  }
}, 400_000);

it('takes a correction from one line', () => {
  const { folder } = edited(
    'platforms.csv',
    'Angel,northern,Southbound,1',
    'Angel,northern,Southbound,9',
  );
  const platforms = [...buildPlatforms(readDescription(folder)).values()]
    .flat()
    .map(({ platform }) => platform);
  expect(platforms).toContainEqual(
    expect.objectContaining({ stationId: station('Angel').id, platformLabel: '9' }),
  );
});

it.each([
  ['links.csv', 'victoria,Brixton,Stockwell,', 'victoria,Brixtn,Stockwell,', 'Brixtn'],
  ['links.csv', 'victoria,Brixton,Stockwell,', 'victoria,Brixton,Stockwell,x', 'minutes'],
  ['platforms.csv', 'Angel,northern', 'Angel,victoria', 'not on line'],
  ['services.csv', 'Brixton; Stockwell; ', 'Brixton; ', 'links.csv lacks'],
  ['changes.csv', 'Holborn,central', 'Holborn,jubilee', 'no platform is'],
])('names the line of a mistake in %s', (file, before, after, problem) => {
  const { line, build } = edited(file, before, after);
  expect(build).toThrow(new RegExp(`^network/${file}:${line}: .*${problem}`));
});

it('holds 19 lines and 420 stations, each with its own name', () => {
  expect(new Set(NETWORK.stations.map(({ name }) => name)).size).toBe(420);
  expect(
    NETWORK.lines.map(
      ({ id }) => NETWORK.stations.filter(({ lineIds }) => lineIds.includes(id)).length,
    ),
  ).toEqual([25, 49, 35, 60, 29, 27, 34, 52, 53, 16, 2, 41, 45, 3, 19, 28, 13, 25, 29]);
  expect(station('Nine Elms').zones).toEqual([1]);
});

it('has a compass word for every Underground departure, and a platform for 95%', () => {
  const tube = NETWORK.lines.filter(({ mode }) => mode === 'tube').map(({ id }) => id);
  const platforms = NETWORK.platforms.filter(({ lineId }) => tube.includes(lineId));
  const labelled = platforms.filter(({ platformLabel }) => platformLabel !== null);
  console.log(`${labelled.length} of ${platforms.length} Underground departures have a platform`);
  expect(platforms.filter(({ direction }) => !direction.endsWith('bound'))).toEqual([]);
  expect(labelled.length / platforms.length).toBeGreaterThanOrEqual(0.95);
});

it('routes over no rare train', () => {
  const linesAt = (name: string) =>
    new Set(
      NETWORK.edges
        .filter((edge) => edge.fromStationId === station(name).id)
        .map(({ lineId }) => lineId),
    );
  expect(linesAt('Turnham Green')).toEqual(new Set(['district']));
  expect(linesAt('Kensington (Olympia)')).toEqual(new Set(['mildmay']));
});
