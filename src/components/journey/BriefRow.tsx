import { useTranslation } from 'react-i18next';
import type { Lookup } from '../../core/network/lookup';
import type { Step } from '../../core/planning/types';
import type { StatusBoard } from '../../core/status/types';
import { lineColour } from '../../theme/lineColours';
import { usePalette } from '../../theme/usePalette';
import { lineName } from '../../wording/phrases';
import { changeText } from '../../wording/stepText';
import { Copy } from '../Copy';
import { LineWarnings } from '../status/LineWarnings';
import { TimelineRow } from './TimelineRow';

/** A step in one line, before or after the current one. */
export function BriefRow({
  step,
  lookup,
  board,
  isLast,
  isPassed,
}: {
  step: Step;
  lookup: Lookup;
  board: StatusBoard | null;
  isLast: boolean;
  isPassed: boolean;
}) {
  const { t } = useTranslation();
  const palette = usePalette();
  const text =
    step.kind === 'ride'
      ? t('active.ride', {
          line: lineName(lookup.line(step.lineId)),
          station: lookup.station(step.toStationId).name,
        })
      : changeText(step, lookup).title;

  if (isPassed) {
    return (
      <TimelineRow marker={{ icon: 'checkmark' }} colour={palette.secondary} rail="thin">
        <Copy aria-label={t('active.passed', { text })} size="subtitle" ink="secondary">
          {text}
        </Copy>
      </TimelineRow>
    );
  }
  const isRide = step.kind === 'ride';
  return (
    <TimelineRow
      marker={isRide ? 'ring' : { icon: 'walk' }}
      colour={isRide ? lineColour(lookup.line(step.lineId), palette) : palette.secondary}
      rail={isRide && isLast ? 'none' : 'thin'}
    >
      <Copy>{text}</Copy>
      <LineWarnings steps={[step]} board={board} lookup={lookup} />
    </TimelineRow>
  );
}
