import { StyleSheet, type ViewStyle } from 'react-native';

export const TOUCH_TARGET = 44;

/** Keeps content readable on a wide screen. */
export const COLUMN: ViewStyle = { width: '100%', maxWidth: 640, alignSelf: 'center' };

export const TYPE = StyleSheet.create({
  countdown: { fontSize: 28, fontWeight: '800' },
  minutes: { fontSize: 21, fontWeight: '700' },
  field: { fontSize: 20 },
  stop: { fontSize: 18, fontWeight: '700' },
  body: { fontSize: 16 },
  strong: { fontSize: 16, fontWeight: '700' },
  subtitle: { fontSize: 14 },
  badge: { fontSize: 14, fontWeight: '700' },
  caption: { fontSize: 12 },
});

/** The most of the screen's height that a sheet covers. */
export const SHEET_SHARE = 0.55;
