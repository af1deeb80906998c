import type { Condition } from './types';

const ANY_OTHER = -1;

/** The feed's severity codes, worst first. Code 20 is a line shut for the night or the weekend. */
const CODES: [Condition, number[]][] = [
  ['stopped', [1, 2, 16]],
  ['closed', [20]],
  ['stopped', [4, 3, 11, 5]],
  ['degraded', [6, 8, 7, 0, 15, 14, 9, 17, ANY_OTHER]],
  ['notice', [12, 13, 19]],
  ['good', [18, 10]],
];

export type Grade = { condition: Condition; rank: number };

const GRADES = new Map<number, Grade>(
  CODES.flatMap(([condition, codes]) => codes.map((code) => ({ code, condition }))).map(
    ({ code, condition }, rank) => [code, { condition, rank }],
  ),
);

/** A lower rank is worse. */
export const gradeOf = (severity: number): Grade => GRADES.get(severity) ?? GRADES.get(ANY_OTHER)!;
