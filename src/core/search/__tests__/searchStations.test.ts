import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { NETWORK } from '../../../data/network';
import { searchStations } from '../searchStations';

const names = (query: string) => searchStations(NETWORK.stations, query).map(({ name }) => name);
const KINGS_CROSS = "King's Cross St Pancras";

it.each([
  ['kings cross', KINGS_CROSS],
  ['King’s Cross St Pancras', KINGS_CROSS],
  ["King's Cross St. Pancras", KINGS_CROSS],
  ['st pancras', KINGS_CROSS],
  ['kingscross', KINGS_CROSS],
  ['elephant and castle', 'Elephant & Castle'],
  ['earls court', "Earl's Court"],
  ['st. james', "St James's Park"],
  ['saint pauls', "St Paul's"],
  ['harrow on the hill', 'Harrow-on-the-Hill'],
  ['heathrow 5', 'Heathrow Terminal 5'],
  ['heathrow terminal 3', 'Heathrow Terminals 2 & 3'],
  ['bank station', 'Bank'],
  ['Bank Underground Station', 'Bank'],
  ['battersea power station', 'Battersea Power Station'],
  ['  ÁNGEL  ', 'Angel'],
  ['liverpool st', 'Liverpool Street'],
  ['tottenham court rd', 'Tottenham Court Road'],
  ['high st kensington', 'High Street Kensington'],
])('puts the expected station first for "%s"', (query, name) => {
  expect(names(query)[0]).toBe(name);
});

it('ranks the whole name, its start, a later word, then anywhere', () => {
  expect(names('ealing')[0]).toBe('Ealing Broadway');
  expect(names('bank')).toEqual(['Bank', 'Embankment']);
  const hams = names('ham');
  expect(hams.indexOf('Hampstead')).toBeLessThan(hams.indexOf('East Ham'));
  expect(hams.indexOf('East Ham')).toBeLessThan(hams.indexOf('Balham'));
});

it('finds every station by its own name', () => {
  for (const { name } of NETWORK.stations) expect(names(name)[0]).toBe(name);
});

it.each(['', ' ', '?!', 'zzz', 'Addington Village', 'bank '.repeat(1000)])(
  'finds nothing for input %#',
  (query) => expect(names(query)).toEqual([]),
);

it('ignores case and stray spaces, whatever is typed', () => {
  fc.assert(
    fc.property(fc.string({ maxLength: 12 }), (typed) => {
      expect(names(` ${typed.toUpperCase()}  `)).toEqual(names(typed));
    }),
    { seed: 1 },
  );
});
