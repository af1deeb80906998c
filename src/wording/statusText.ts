import type { Lookup } from '../core/network/lookup';
import type { Overview } from '../core/status/reports';
import type { LineReport, StatusBoard } from '../core/status/types';
import { lineName } from './phrases';
import { clockTime, timeAndDay } from './times';
import { t } from './translations';

export function fetchedTime({ fetchedAt, isFromToday }: StatusBoard): string {
  return isFromToday ? clockTime(fetchedAt) : timeAndDay(fetchedAt);
}

export function overviewText(overview: Overview, board: StatusBoard): string {
  const time = fetchedTime(board);
  if ('count' in overview) return t(`status.${overview.kind}`, { count: overview.count, time });
  return t(`status.${overview.kind}`, { time });
}

/** "Part suspended, severe delays", and when that was, unless it is current. */
export function conditionText({ descriptions, condition }: LineReport, board: StatusBoard): string {
  const words = descriptions.filter(Boolean).join(', ') || t(`status.condition.${condition}`);
  const text = words[0].toUpperCase() + words.slice(1).toLowerCase();
  return board.isCurrent ? text : t('status.asOf', { text, time: fetchedTime(board) });
}

/** "Victoria line: Minor delays". */
export function warningText(report: LineReport, board: StatusBoard, lookup: Lookup): string {
  return `${lineName(lookup.line(report.lineId))}: ${conditionText(report, board)}`;
}
