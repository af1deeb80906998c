import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { LOOKUP } from '../../../data/directory';
import { idOf } from '../../../testing/plannedTrips';
import { withRecentTrip } from '../recents';
import { withPlace } from '../savedPlaces';
import { shortcutOrigin } from '../shortcutOrigin';

const place = (kind, name) => ({ kind, stationId: idOf(name), updatedAt: '' });

describe('a one-tap trip home to Brixton', () => {
  const home = LOOKUP.station(idOf('Brixton'));
  function start(
    from,
    to,
    savedPlaces = [place('home', 'Brixton'), place('work', 'Bank')],
    middle = home,
  ) {
    const history = { lastFromStationId: from, lastToStationId: to, savedPlaces };
    const { origin, isGuess } = shortcutOrigin(
      home,
      history,
      { x: middle.mapX + 3, y: middle.mapY },
      LOOKUP,
    );
    return [origin.name, isGuess];
  }

  it('starts at the last origin', () => {
    expect(start(idOf('Angel'), idOf('Oval'))).toEqual(['Angel', false]);
  });

  it('starts at the last destination when the last origin is home, or unknown', () => {
    expect(start(home.id, idOf('Oval'))).toEqual(['Oval', false]);
    expect(start('gone', idOf('Oval'))).toEqual(['Oval', false]);
  });

  it('starts at the other saved place with no trip to go by', () => {
    expect(start(null, home.id)).toEqual(['Bank', false]);
  });

  it("guesses the nearest other station to the map's centre as a last resort", () => {
    const places = [place('home', 'Brixton'), place('work', 'Brixton')];
    expect(start(null, null, places, LOOKUP.station(idOf('Angel')))).toEqual(['Angel', true]);
    expect(start(null, null, places, home)).toEqual([expect.not.stringMatching('Brixton'), true]);
  });
});

it('keeps one place of each kind', () => {
  const places = [place('home', 'Brixton'), place('work', 'Bank')];
  expect(withPlace(places, place('home', 'Oval'))).toEqual([places[1], place('home', 'Oval')]);
});

it('keeps the last 20 different trips, newest first', () => {
  const id = fc.constantFrom(...'abcdef');
  fc.assert(
    fc.property(fc.array(fc.tuple(id, id), { maxLength: 80, size: 'max' }), (pairs) => {
      const trips = pairs.reduce(
        (kept, [fromStationId, toStationId]) =>
          withRecentTrip(kept, { fromStationId, toStationId }, new Date(0)),
        [],
      );
      expect(trips.map((trip) => trip.fromStationId + trip.toStationId)).toEqual(
        [...new Set(pairs.map((pair) => pair.join('')).reverse())].slice(0, 20),
      );
    }),
    { seed: 1, numRuns: 50 },
  );
});
