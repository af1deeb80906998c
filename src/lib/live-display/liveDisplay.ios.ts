import { requireOptionalNativeModule } from 'expo';
import type { LiveDisplay } from '../../core/journey/liveDisplay';
import { noDisplay } from './noDisplay';

export const liveDisplay: LiveDisplay = requireOptionalNativeModule('ExpoWidgets')
  ? // eslint-disable-next-line @typescript-eslint/no-require-imports -- it throws without its native half
    require('./ios/activityDisplay').activityDisplay
  : noDisplay;
