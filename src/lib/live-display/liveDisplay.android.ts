import { isRunningInExpoGo } from 'expo';
import type { LiveDisplay } from '../../core/journey/liveDisplay';
import { noDisplay } from './noDisplay';

// Expo Go runs no background task, so its "Next step" would do nothing.
export const liveDisplay: LiveDisplay = isRunningInExpoGo()
  ? noDisplay
  : // eslint-disable-next-line @typescript-eslint/no-require-imports -- `import()` defines the task too late
    require('./android/notificationDisplay').notificationDisplay;
