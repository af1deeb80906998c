import type { Lookup } from '../../core/network/lookup';
import type { Step } from '../../core/planning/types';
import type { StatusBoard } from '../../core/status/types';
import { usePalette } from '../../theme/usePalette';
import { changeText } from '../../wording/stepText';
import { Copy } from '../Copy';
import { RideRows } from './RideRows';
import { TimelineRow } from './TimelineRow';

/** One step in full. */
export function StepRows({
  step,
  ...props
}: {
  step: Step;
  lookup: Lookup;
  board: StatusBoard | null;
  isLast: boolean;
  isCurrent?: boolean;
}) {
  const { secondary } = usePalette();
  if (step.kind === 'ride') return <RideRows step={step} {...props} />;
  const { title, way, time } = changeText(step, props.lookup);
  const icon = step.changeKind === 'samePlatform' ? 'time-outline' : 'walk';
  return (
    <TimelineRow marker={{ icon, isFilled: props.isCurrent }} colour={secondary} rail="thin">
      <Copy size={props.isCurrent ? 'stop' : 'body'}>{title}</Copy>
      <Copy size="subtitle" ink="secondary">
        {way}
      </Copy>
      <Copy size="subtitle" ink="secondary">
        {time}
      </Copy>
    </TimelineRow>
  );
}
