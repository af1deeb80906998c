import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Lookup } from '../../core/network/lookup';
import type { Step } from '../../core/planning/types';
import type { StatusBoard } from '../../core/status/types';
import { usePalette } from '../../theme/usePalette';
import { Copy } from '../Copy';
import { BriefRow } from './BriefRow';
import { StepRows } from './StepRows';
import { TimelineRow } from './TimelineRow';

export function StepTimeline({
  steps,
  lookup,
  board,
  currentIndex,
}: {
  steps: Step[];
  lookup: Lookup;
  board: StatusBoard | null;
  /** In a journey under way, the step to show in full. */
  currentIndex?: number;
}) {
  const { t } = useTranslation();
  const { text } = usePalette();
  const last = steps[steps.length - 1];
  return (
    <View>
      {steps.map((step, index) => {
        const row = { step, lookup, board, isLast: step === last };
        if (currentIndex === undefined || index === currentIndex)
          return <StepRows key={index} {...row} isCurrent={index === currentIndex} />;
        // Someone changing needs all of the next train's signs and notes.
        if (index === currentIndex + 1 && step.kind === 'ride')
          return <StepRows key={index} {...row} />;
        return <BriefRow key={index} {...row} isPassed={index < currentIndex} />;
      })}
      {last.kind === 'change' ? (
        <TimelineRow marker={{ icon: 'flag' }} colour={text} rail="none">
          <Copy size="stop">
            {t('journey.arrive', { station: lookup.station(last.toStationId).name })}
          </Copy>
        </TimelineRow>
      ) : null}
    </View>
  );
}
