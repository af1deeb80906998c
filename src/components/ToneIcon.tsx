import type { Tone } from '../theme/palettes';
import { usePalette } from '../theme/usePalette';
import { Icon, type IconName } from './Icon';

const ICONS: Record<Tone, IconName> = {
  good: 'checkmark-circle-outline',
  info: 'information-circle-outline',
  warning: 'warning-outline',
  severe: 'warning-outline',
};

export function ToneIcon({ tone }: { tone: Tone }) {
  return (
    <Icon
      name={ICONS[tone]}
      size={18}
      testID={`${tone}-icon`}
      colour={usePalette().tones[tone].text}
    />
  );
}
