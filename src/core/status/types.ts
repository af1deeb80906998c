/** One status of one line. A line can have several at once, or none. */
export type LineStatus = {
  lineId: string;
  /** A label, not a scale: see `severity.ts`. */
  severity: number;
  description: string;
  reason: string | null;
  fetchedAt: string;
};

export interface StatusSource {
  /** At least one status, or a rejection. */
  fetch(): Promise<LineStatus[]>;
}

export type Condition = 'stopped' | 'closed' | 'degraded' | 'notice' | 'good';

/** All that is known of one line, worst first and without repeats. */
export type LineReport = {
  lineId: string;
  condition: Condition;
  isDisrupted: boolean;
  descriptions: string[];
  reasons: string[];
};

/** The last status fetched. A line without a report is unknown, not good. */
export type StatusBoard = {
  reports: Map<string, LineReport>;
  fetchedAt: Date;
  isFromToday: boolean;
  /** False once it is old, or the phone is offline, or a newer fetch has failed. */
  isCurrent: boolean;
};
