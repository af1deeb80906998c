import { Platform } from 'react-native';
import { LOOKUP } from '../data/directory';
import { USER_AGENT } from './appIdentity';
import { createServices } from './createServices';
import { liveDisplay } from './live-display/liveDisplay';
import { tflStatusSource } from './status/tflStatusSource';

export const services = createServices(
  tflStatusSource({
    lineIds: LOOKUP.lines.map(({ id }) => id),
    userAgent: Platform.OS === 'web' ? null : USER_AGENT,
  }),
  liveDisplay,
);
