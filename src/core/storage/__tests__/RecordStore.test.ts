import { expect, it } from 'vitest';
import { LOOKUP } from '../../../data/directory';
import { followable } from '../../journey/activeJourney';
import { withRecentStation } from '../../places/recents';
import { EMPTY_RECORDS } from '../records';
import { RecordStore } from '../RecordStore';
import STORED from './storedFormat1.json';

const RECENT = 'tunnelwise.recentStationIds';
const ORIGIN = 'tunnelwise.lastFromStationId';
// As the first release writes them: every later release must still open these.
const VERSION_1 = Object.fromEntries(
  Object.entries(STORED).map(([key, record]) => [key, JSON.stringify(record)]),
);

function device(items: Record<string, string>) {
  const self = {
    items: { ...items },
    failsToRead: false,
    failsToWrite: false,
    async getItem(key: string) {
      if (self.failsToRead) throw new Error('busy');
      return self.items[key] ?? null;
    },
    async setItem(key: string, value: string) {
      if (self.failsToWrite) throw new Error('full');
      self.items[key] = value;
    },
  };
  return self;
}

async function open(disk: ReturnType<typeof device>) {
  const store = new RecordStore(disk);
  await expect.poll(() => store.getState().isLoaded).toBe(true);
  return store;
}
const visit = (store: RecordStore, id: string) =>
  store.update('recentStationIds', (ids) => withRecentStation(ids, id));
const saved = async (disk: ReturnType<typeof device>) => (await open(disk)).getState().records;

it('opens the first stored format', async () => {
  const { records, problem } = (await open(device(VERSION_1))).getState();
  expect(problem).toBeNull();
  for (const [name, value] of Object.entries(records))
    expect(value).toEqual(STORED[`tunnelwise.${name}`].value);
  expect(followable(records.activeJourney, LOOKUP)).toBe(records.activeJourney);
});

it('keeps quick changes made before the first read, and what was there', async () => {
  const disk = device(VERSION_1);
  const store = new RecordStore(disk);
  await Promise.all(['a', 'b', 'a'].map((id) => visit(store, id)));
  expect((await saved(disk)).recentStationIds).toEqual(['a', 'b', 'HUBBAN']);
});

it.each(['{"vers', 'null', '{"version":1,"value":7}', '{"version":2,"value":"HUBBRX"}'])(
  'sets aside the record %s and keeps the others',
  async (text) => {
    const disk = device({ ...VERSION_1, [ORIGIN]: text });
    expect((await open(disk)).getState()).toMatchObject({
      problem: 'damaged',
      records: { recentStationIds: ['HUBBAN'], lastFromStationId: null },
    });
    expect(disk.items[`${ORIGIN}.damaged`]).toBe(text);
    expect((await open(disk)).getState().problem).toBeNull();
  },
);

it('drops a damaged entry alone', async () => {
  const disk = device({ [RECENT]: '{"version":1,"value":["a",7,"b"]}' });
  expect((await saved(disk)).recentStationIds).toEqual(['a', 'b']);
  expect(disk.items[`${RECENT}.damaged`]).toContain('7');
});

it('keeps Work when Home is damaged, but no part of a damaged status', async () => {
  const spoil = (key: string) => ({ [key]: VERSION_1[key].replace('"2027', '"x') });
  const records = await saved(
    device({ ...spoil('tunnelwise.savedPlaces'), ...spoil('tunnelwise.lineStatuses') }),
  );
  expect(records.savedPlaces.map(({ kind }) => kind)).toEqual(['work']);
  expect(records.lineStatuses).toEqual([]);
});

it('sets aside a journey that has no such step', async () => {
  const key = 'tunnelwise.activeJourney';
  const disk = device({ [key]: VERSION_1[key].replace('"stepIndex":1', '"stepIndex":9') });
  expect((await open(disk)).getState()).toMatchObject({
    problem: 'damaged',
    records: { activeJourney: null },
  });
});

it('overwrites nothing that it could not read, and catches up once it can', async () => {
  const disk = Object.assign(device(VERSION_1), { failsToRead: true });
  const store = await open(disk);
  await visit(store, 'a');
  expect(store.getState().problem).toBe('unreadable');
  expect(disk.items).toEqual(VERSION_1);
  disk.failsToRead = false;
  await visit(store, 'b');
  expect((await saved(disk)).recentStationIds).toEqual(['b', 'a', 'HUBBAN']);
});

it('reports a failed write, and retries it with the next', async () => {
  const disk = Object.assign(device({}), { failsToWrite: true });
  const store = await open(disk);
  await visit(store, 'a');
  expect(store.getState().problem).toBe('unsaved');
  disk.failsToWrite = false;
  await store.update('lastFromStationId', () => 'b');
  expect(await saved(disk)).toEqual({
    ...EMPTY_RECORDS,
    recentStationIds: ['a'],
    lastFromStationId: 'b',
  });
});
