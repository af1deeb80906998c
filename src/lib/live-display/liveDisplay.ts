import type { LiveDisplay } from '../../core/journey/liveDisplay';
import { noDisplay } from './noDisplay';

export const liveDisplay: LiveDisplay = noDisplay;
