import type { Lookup } from '../../core/network/lookup';
import type { Step } from '../../core/planning/types';
import { warningsFor } from '../../core/status/reports';
import type { StatusBoard } from '../../core/status/types';
import { warningText } from '../../wording/statusText';
import { Notice } from '../Notice';
import { CONDITION_TONES } from './tones';

/** A notice for each line of these steps that has no good service. */
export function LineWarnings({
  steps,
  board,
  lookup,
  hasReasons = false,
}: {
  steps: Step[];
  board: StatusBoard | null;
  lookup: Lookup;
  hasReasons?: boolean;
}) {
  if (!board) return null;
  return warningsFor(steps, board).map((report) => (
    <Notice
      key={report.lineId}
      tone={CONDITION_TONES[report.condition]}
      title={warningText(report, board, lookup)}
      text={hasReasons ? report.reasons.join('\n') : ''}
    />
  ));
}
