import type { LineStatus, StatusSource } from '../core/status/types';
import { LOOKUP } from '../data/directory';

export type Fault = Pick<LineStatus, 'lineId' | 'severity' | 'description' | 'reason'>;

export const VICTORIA_DELAYS: Fault = {
  lineId: 'victoria',
  severity: 9,
  description: 'Minor Delays',
  reason: 'A faulty train at Pimlico',
};

/** A good service on every line but those with a fault. */
export function cannedStatuses(faults: Fault[] = []): LineStatus[] {
  const fetchedAt = new Date().toISOString();
  const good = LOOKUP.lines
    .filter(({ id }) => !faults.some(({ lineId }) => lineId === id))
    .map(({ id }) => ({ lineId: id, severity: 10, description: 'Good Service', reason: null }));
  return [...faults, ...good].map((status) => ({ ...status, fetchedAt }));
}

/** Change its fields to change its next answer. */
export class StandInStatusSource implements StatusSource {
  faults: Fault[] = [];
  delayMs = 0;
  isFailing = false;
  calls = 0;

  async fetch(): Promise<LineStatus[]> {
    this.calls++;
    if (this.delayMs > 0) await new Promise((resolve) => setTimeout(resolve, this.delayMs));
    if (this.isFailing) throw new Error('The stand-in is set to fail');
    return cannedStatuses(this.faults);
  }
}
