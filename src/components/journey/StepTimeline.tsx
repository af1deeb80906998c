import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Lookup } from '../../core/network/lookup';
import type { ChangeStep, Step } from '../../core/planning/types';
import { usePalette } from '../../theme/usePalette';
import { changeText } from '../../wording/stepText';
import { Copy } from '../Copy';
import { RideRows } from './RideRows';
import { TimelineRow } from './TimelineRow';

export function StepTimeline({ steps, lookup }: { steps: Step[]; lookup: Lookup }) {
  const { t } = useTranslation();
  const { text } = usePalette();
  const last = steps[steps.length - 1];
  return (
    <View>
      {steps.map((step, index) =>
        step.kind === 'ride' ? (
          <RideRows key={index} step={step} lookup={lookup} isLast={step === last} />
        ) : (
          <ChangeRow key={index} step={step} lookup={lookup} />
        ),
      )}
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

function ChangeRow({ step, lookup }: { step: ChangeStep; lookup: Lookup }) {
  const { secondary } = usePalette();
  const { title, way, time } = changeText(step, lookup);
  const icon = step.changeKind === 'samePlatform' ? 'time-outline' : 'walk';
  return (
    <TimelineRow marker={{ icon }} colour={secondary} rail="thin">
      <Copy>{title}</Copy>
      <Copy size="subtitle" ink="secondary">
        {way}
      </Copy>
      <Copy size="subtitle" ink="secondary">
        {time}
      </Copy>
    </TimelineRow>
  );
}
