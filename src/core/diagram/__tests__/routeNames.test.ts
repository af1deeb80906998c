import { expect, it } from 'vitest';
import { overlaps } from '../geometry';
import { placeNames, type Stop } from '../routeNames';

const ZOOM = 0.1;
const stops: Stop[] = [
  { name: 'Heathrow Terminal 4', at: [0, 0] },
  { name: 'Beckton', at: [3000, 0] },
  { name: 'Custom House', at: [2850, 0] },
];
const names = placeNames(stops, [stops.map(({ at }) => at)], ZOOM);

it('names close stops clear of each other and of the route', () => {
  expect(names.map(({ name }) => name)).toEqual(stops.map(({ name }) => name));
  expect(overlaps(names[1].box, names[2].box)).toBe(false);
  const route = { left: 0, top: 0, right: 3000, bottom: 0 };
  expect(names.filter(({ box }) => overlaps(box, route))).toEqual([]);
});

it('turns the names at the ends inwards, to stay in the frame', () => {
  expect(names[0].box.left * ZOOM).toBeGreaterThan(-20);
  expect((names[1].box.right - 3000) * ZOOM).toBeLessThan(20);
});

it('leaves out the later names when there is no room', () => {
  const crowd = [...'ABCDEFGHIJ'].map((letter): Stop => ({ name: letter.repeat(9), at: [0, 0] }));
  const placed = placeNames(crowd, [], ZOOM).map(({ name }) => name);
  expect(placed.length).toBeLessThan(crowd.length);
  expect(placed.slice(0, 2)).toEqual([crowd[0].name, crowd[1].name]);
});
