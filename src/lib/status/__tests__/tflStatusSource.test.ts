import { once } from 'node:events';
import { existsSync, readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import axios from 'axios';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { overviewOf, toReports } from '../../../core/status/reports';
import { LOOKUP } from '../../../data/directory';
import { tflStatusSource } from '../tflStatusSource';

const RECORDINGS = '../shared/samples/status';

let answer;
let lastRequest;
const server = createServer((request, response) => {
  lastRequest = request;
  answer(response);
});
beforeAll(async () => {
  vi.stubEnv('no_proxy', '127.0.0.1');
  await once(server.listen(0, '127.0.0.1'), 'listening');
});
afterAll(() => {
  server.closeAllConnections();
  server.close();
});

function fetchFrom(handler, timeoutMs?: number) {
  answer = handler;
  return tflStatusSource({
    lineIds: LOOKUP.lines.map(({ id }) => id),
    userAgent: 'Tunnelwise/1.0.0',
    url: `http://127.0.0.1:${server.address().port}/status`,
    timeoutMs,
  }).fetch();
}
const reply =
  (body: string, code = 200) =>
  (response) =>
    response.writeHead(code, { 'Set-Cookie': 'visitor=1' }).end(body);
const line = (id: string, ...lineStatuses: object[]) => ({ id, lineStatuses, disruptions: [] });
const GOOD = { statusSeverity: 10, statusSeverityDescription: 'Good Service' };
const FEED = JSON.stringify([line('dlr', GOOD)]);

it('keeps every status of our lines, and nothing of the others', async () => {
  const statuses = await fetchFrom(
    reply(
      JSON.stringify([
        line('dlr', GOOD),
        line(
          'central',
          { statusSeverity: 0, statusSeverityDescription: 'Special Service', reason: ' Snow ' },
          { statusSeverity: 5, reason: ' ', validityPeriods: [{ isNow: false }] },
        ),
        line('jubilee'),
        line('victoria', GOOD, { statusSeverity: 'bad' }),
        line('tram', GOOD),
        line('london-overground', GOOD),
        null,
      ]),
    ),
  );
  const fetchedAt = expect.stringMatching(/^\d{4}-.*Z$/);
  expect(statuses).toEqual([
    { lineId: 'dlr', severity: 10, description: 'Good Service', reason: null, fetchedAt },
    { lineId: 'central', severity: 0, description: 'Special Service', reason: 'Snow', fetchedAt },
    { lineId: 'central', severity: 5, description: '', reason: null, fetchedAt },
  ]);
});

it('names the app, waits 10 seconds, and sends no key or cookie', async () => {
  const get = vi.spyOn(axios, 'get');
  await fetchFrom(reply(FEED));
  await fetchFrom(reply(FEED));
  expect(lastRequest.url).toBe('/status');
  expect(lastRequest.headers).toMatchObject({
    accept: 'application/json',
    'user-agent': 'Tunnelwise/1.0.0',
  });
  expect(lastRequest.headers.cookie).toBeUndefined();
  expect(get.mock.lastCall![1]).toMatchObject({ withCredentials: false, timeout: 10_000 });
});

it.each([
  ['403', reply('error code: 1010', 403), /403/],
  ['429', reply('Too many', 429), /429/],
  ['500 with a feed for its body', reply(FEED, 500), /500/],
  ['a sign-in page', reply('<html>Join the station Wi-Fi</html>'), /JSON/],
  ['cut-off JSON', reply(FEED.slice(0, -9)), /JSON/],
  ['an object', reply('{"message":"ok"}'), /array/],
  ['no lines', reply('[]'), /none of our lines/],
  ['a feed over 2 MB', reply(FEED + ' '.repeat(2_000_000)), /too large|canceled/],
])('refuses %s', async (_name, handler, error) => {
  await expect(fetchFrom(handler)).rejects.toThrow(error);
});

it('gives up on a hang', async () => {
  await expect(fetchFrom(() => {}, 200)).rejects.toThrow(/timeout/);
});

it('stops downloading an oversized reply that never ends', async () => {
  const endless = (response) => response.write(' '.repeat(3_000_000));
  await expect(fetchFrom(endless)).rejects.toThrow(/canceled/);
});

describe.skipIf(!existsSync(RECORDINGS))("TfL's recorded replies", () => {
  const play = (name: string) =>
    fetchFrom(reply(readFileSync(`${RECORDINGS}/${name}.json`, 'utf8')));

  it.each([
    ['status-2016-09-all-good', 11, { kind: 'dated' }],
    ['status-2020-06-28-special-and-closed', 11, { kind: 'disrupted', count: 10 }],
    ['status-2024-07-15-legacy-overground', 11, { kind: 'disrupted', count: 2 }],
    ['status-2024-11-26-two-statuses', 19, { kind: 'disrupted', count: 3 }],
    ['status-2026-04-22-strike', 19, { kind: 'disrupted', count: 11 }],
    ['status-2026-04-25-weekend-works', 19, { kind: 'disrupted', count: 5 }],
  ])('reads %s', async (name, lineCount, overview) => {
    const reports = toReports(await play(name));
    expect(reports.size).toBe(lineCount);
    const board = { reports, fetchedAt: new Date(), isCurrent: true, isFromToday: true };
    expect(overviewOf(board, 19)).toEqual(overview);
  });

  it.each(['status-2026-08-22-night-closed-tram', 'meta-severity-2026-08-17'])(
    'refuses %s, which has none of our lines',
    async (name) => {
      await expect(play(name)).rejects.toThrow(/none of our lines/);
    },
  );
});
