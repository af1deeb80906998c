import type { LiveDisplay } from '../../core/journey/liveDisplay';

/** For the web, and for a build without the native modules, such as Expo Go. */
export const noDisplay: LiveDisplay = {
  start: async () => 'unsupported',
  update: async () => 'unsupported',
  end: async () => {},
  onNextStep: () => {},
};
