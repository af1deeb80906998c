import { describe, expect, it } from 'vitest';
import { optionsBetween } from '../../../testing/plannedTrips';
import { cannedStatuses } from '../../../testing/statusSources';
import { overviewOf, toReports, warningsFor } from '../reports';

const fault = (lineId: string, severity: number, reason: string | null = null) => ({
  lineId,
  severity,
  description: `Code ${severity}`,
  reason,
});
const boardOf = (statuses, changes = {}) => ({
  reports: toReports(statuses),
  fetchedAt: new Date(),
  isFromToday: true,
  isCurrent: true,
  ...changes,
});
const overview = (faults, changes = {}) => overviewOf(boardOf(cannedStatuses(faults), changes), 19);
const [{ steps }] = optionsBetween('Brixton', 'Oval');
const warnedLines = (faults) =>
  warningsFor(steps, boardOf(cannedStatuses(faults))).map(({ lineId }) => lineId);

describe('severity is a label, not a scale', () => {
  it.each([0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 11, 14, 15, 16, 17, 99])('%i disrupts', (code) => {
    expect(overview([fault('victoria', code)])).toEqual({ kind: 'disrupted', count: 1 });
    expect(warnedLines([fault('victoria', code)])).toEqual(['victoria']);
  });

  it.each([
    [20, { kind: 'closed', count: 1 }],
    [12, { kind: 'good' }],
    [13, { kind: 'good' }],
    [19, { kind: 'good' }],
  ])('%i warns but is no disruption', (code, expected) => {
    expect(overview([fault('victoria', code)])).toEqual(expected);
    expect(warnedLines([fault('victoria', code)])).toEqual(['victoria']);
  });

  it.each([10, 18])('%i is good', (code) => {
    expect(overview([fault('victoria', code)])).toEqual({ kind: 'good' });
    expect(warnedLines([fault('victoria', code)])).toEqual([]);
  });
});

it('puts the worst of several statuses first, with each reason once', () => {
  const faults = [
    fault('dlr', 0, 'A'),
    fault('dlr', 10),
    fault('dlr', 3, 'B'),
    fault('dlr', 6, 'B'),
  ];
  expect(toReports(cannedStatuses(faults)).get('dlr')).toMatchObject({
    condition: 'stopped',
    descriptions: ['Code 3', 'Code 6', 'Code 0'],
    reasons: ['B', 'A'],
  });
  expect(overview(faults)).toEqual({ kind: 'disrupted', count: 1 });
});

it('counts a line as disrupted when it is also closed for the night', () => {
  expect(overview([fault('dlr', 20), fault('dlr', 4)])).toEqual({ kind: 'disrupted', count: 1 });
});

it('never calls an old or partial status good', () => {
  expect(overview([], { isCurrent: false })).toEqual({ kind: 'dated' });
  expect(overviewOf(boardOf(cannedStatuses().slice(1)), 19)).toEqual({ kind: 'dated' });
});

it("counts today's disruptions when offline, but not another day's", () => {
  const faults = [fault('dlr', 9)];
  expect(overview(faults, { isCurrent: false }).kind).toBe('disrupted');
  expect(overview(faults, { isCurrent: false, isFromToday: false }).kind).toBe('dated');
});

it('warns only of the lines ridden', () => {
  expect(warnedLines([fault('central', 2), fault('northern', 6)])).toEqual(['northern']);
  expect(warningsFor(steps, null)).toEqual([]);
});
