import { BarlowSemiCondensed_500Medium } from '@expo-google-fonts/barlow-semi-condensed/500Medium';

export const MAP_FONT = 'MapLabels';

export const FONT_FILES = { [MAP_FONT]: BarlowSemiCondensed_500Medium };
