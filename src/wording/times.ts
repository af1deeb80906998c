import { t } from './translations';

/** "14:32", by the phone's clock. */
export const clockTime = (at: Date): string => at.toTimeString().slice(0, 5);

/** "14:32 on Mon 4 Jan". */
export function timeAndDay(at: Date): string {
  const day = at.toLocaleDateString('en-GB', { weekday: 'short', day: 'numeric', month: 'short' });
  return t('common.timeAndDay', { time: clockTime(at), day });
}

/** "8 September 2026", from "2026-09-08". */
export function longDate(isoDate: string): string {
  return new Date(isoDate).toLocaleDateString('en-GB', {
    day: 'numeric',
    month: 'long',
    year: 'numeric',
    timeZone: 'UTC',
  });
}

/** "4:05", and "Arriving" at zero. */
export function countdownText(seconds: number): string {
  if (seconds === 0) return t('active.arriving');
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
