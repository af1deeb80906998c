import { beforeEach, expect, it } from 'vitest';
import { LOOKUP } from '../../../data/directory';
import { optionsBetween } from '../../../testing/plannedTrips';
import { RecordingDisplay } from '../../../testing/RecordingDisplay';
import { liveFrame } from '../../../wording/liveFrame';
import { RecordStore } from '../../storage/RecordStore';
import { secondsLeft } from '../activeJourney';
import { JourneyGuide } from '../JourneyGuide';

const [TO_OVAL] = optionsBetween('Brixton', 'Oval');
const [TO_PIMLICO] = optionsBetween('Brixton', 'Pimlico');

let now: number;
let disk: Map<string, string>;
let display: RecordingDisplay;
beforeEach(() => {
  now = new Date(2027, 0, 6, 8, 30).getTime();
  disk = new Map();
  display = new RecordingDisplay();
});

function launch() {
  const store = new RecordStore({
    getItem: async (key) => disk.get(key) ?? null,
    setItem: async (key, value) => void disk.set(key, value),
  });
  const guide = new JourneyGuide({
    store,
    display,
    lookup: LOOKUP,
    toFrame: liveFrame,
    now: () => now,
  });
  return { guide, journey: () => store.getState().records.activeJourney! };
}
const pressNext = () => display.pressNext(display.frame!);

it('shows each step, and finishes after the last', async () => {
  const { guide, journey } = launch();
  await guide.start(TO_OVAL);
  expect(display.frame).toMatchObject({
    title: 'Victoria line',
    direction: 'Northbound train to Walthamstow Central',
    nextChange: 'Change at Stockwell to the Northern line',
    arrival: 'Arrives about 08:32',
    startsAt: now,
    endsAt: now + 120_000,
  });
  now += 150_000;
  await pressNext();
  expect(display.frame).toMatchObject({
    title: 'Northern line',
    platform: 'Platform 2',
    nextChange: 'Change at Stockwell to the Northern line',
    startsAt: now,
  });
  await pressNext();
  expect(display.frame).toMatchObject({ title: 'Northern line', nextChange: 'Get off at Oval' });
  await pressNext();
  expect(journey().state).toBe('finished');
  expect(display.frame).toBeNull();
});

it('says where to get off before a walk, and then to walk', async () => {
  const { guide } = launch();
  await guide.start(
    optionsBetween('Epping', 'Cannon Street').find(({ steps }) => steps.length === 2)!,
  );
  expect(display.frame!.nextChange).toBe('Get off at Bank and walk to Cannon Street');
  await pressNext();
  expect(display.frame).toMatchObject({ title: 'Walk', platform: null });
});

it('counts down from timestamps, and stops at zero', async () => {
  const { guide, journey } = launch();
  await guide.start(TO_OVAL);
  const left = [0, 500, 119_000, 120_000, 9e6].map((ms) => secondsLeft(journey(), now + ms));
  expect(left).toEqual([120, 120, 1, 0, 0]);
});

it('advances once for a repeated press, and not at all for a replaced journey', async () => {
  const { guide, journey } = launch();
  await guide.start(TO_OVAL);
  const first = display.frame!;
  await Promise.all([guide.next(first), guide.next(first)]);
  expect(journey().stepIndex).toBe(1);
  now += 1;
  await guide.start(TO_OVAL);
  await guide.next(first);
  expect(journey().stepIndex).toBe(0);
});

it('replaces a journey, and ends one', async () => {
  const { guide, journey } = launch();
  await Promise.all([guide.start(TO_OVAL), guide.start(TO_PIMLICO)]);
  expect(display.frame!.nextChange).toBe('Get off at Pimlico');
  await Promise.all([guide.start(TO_OVAL), guide.end()]);
  expect([journey(), display.frame]).toEqual([null, null]);
});

it('takes a press that wakes the app before storage has been read', async () => {
  await launch().guide.start(TO_OVAL);
  const { journey } = launch();
  await pressNext();
  expect([journey().stepIndex, display.frame!.stepIndex]).toEqual([1, 1]);
});

it('restores a lost display at launch without asking for permission', async () => {
  await launch().guide.start(TO_OVAL);
  display = new RecordingDisplay();
  launch();
  await expect.poll(() => display.calls).toEqual(['update']);
});

it.each([
  ['is gone', () => disk.clear()],
  [
    'names an unknown station',
    () => disk.forEach((text, key) => disk.set(key, text.replaceAll('HUBBRX', 'gone'))),
  ],
])('ends a display at launch when its journey %s', async (_name, spoil) => {
  await launch().guide.start(TO_OVAL);
  spoil();
  launch();
  await expect.poll(() => display.frame).toBeNull();
});

it('carries on when the display throws', async () => {
  display.start = () => Promise.reject(new Error('busy'));
  const { guide, journey } = launch();
  await guide.start(TO_OVAL);
  expect([journey().state, guide.getState().outcome]).toEqual(['running', 'unsupported']);
  await guide.reconcile();
  expect(guide.getState().outcome).toBe('shown');
});
