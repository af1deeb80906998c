import type { Condition } from '../../core/status/types';
import type { Tone } from '../../theme/palettes';

export const CONDITION_TONES: Record<Condition, Tone> = {
  stopped: 'severe',
  closed: 'severe',
  degraded: 'warning',
  notice: 'warning',
  good: 'good',
};
