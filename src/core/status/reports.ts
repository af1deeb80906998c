import type { Step } from '../planning/types';
import { gradeOf } from './severity';
import type { LineReport, LineStatus, StatusBoard } from './types';

const distinct = <T>(items: T[]): T[] => [...new Set(items)];

function reportOn(lineId: string, statuses: LineStatus[]): LineReport {
  const worstFirst = statuses
    .filter((status) => status.lineId === lineId)
    .map((status) => ({ ...status, ...gradeOf(status.severity) }))
    .sort((a, b) => a.rank - b.rank);
  const [{ condition }] = worstFirst;
  // "Good service" beside a fault would contradict it.
  const told = worstFirst.filter((status) => status.condition !== 'good' || condition === 'good');
  return {
    lineId,
    condition,
    isDisrupted: told.some((status) => ['stopped', 'degraded'].includes(status.condition)),
    descriptions: distinct(told.map((status) => status.description)),
    reasons: distinct(told.flatMap((status) => status.reason ?? [])),
  };
}

export function toReports(statuses: LineStatus[]): Map<string, LineReport> {
  const lineIds = distinct(statuses.map(({ lineId }) => lineId));
  return new Map(lineIds.map((lineId) => [lineId, reportOn(lineId, statuses)]));
}

/** The lines ridden in these steps that are known not to have a good service. */
export function warningsFor(steps: Step[], board: StatusBoard | null): LineReport[] {
  return distinct(steps.flatMap((step) => (step.kind === 'ride' ? step.lineId : [])))
    .flatMap((lineId) => board?.reports.get(lineId) ?? [])
    .filter(({ condition }) => condition !== 'good');
}

export type Overview =
  | { kind: 'disrupted' | 'closed'; count: number }
  /** `dated` is a status that can vouch for nothing but its time. */
  | { kind: 'good' | 'dated' };

export function overviewOf(board: StatusBoard, lineCount: number): Overview {
  if (!board.isCurrent && !board.isFromToday) return { kind: 'dated' };
  const reports = [...board.reports.values()];
  const disrupted = reports.filter(({ isDisrupted }) => isDisrupted).length;
  if (disrupted > 0) return { kind: 'disrupted', count: disrupted };
  const closed = reports.filter(({ condition }) => condition === 'closed').length;
  if (closed > 0) return { kind: 'closed', count: closed };
  return { kind: board.isCurrent && reports.length === lineCount ? 'good' : 'dated' };
}
