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

/** "4 min 5 s", since "11:05 to Bank" reads as a departure time. "Arriving" at zero. */
export function countdownText(seconds: number): string {
  if (seconds === 0) return t('active.arriving');
  const left = { minutes: Math.floor(seconds / 60), seconds: seconds % 60 };
  return t(left.minutes > 0 ? 'active.minutesLeft' : 'active.secondsLeft', left);
}
