import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN } from '../theme/sizes';
import { usePalette } from '../theme/usePalette';

/** A coloured band over a tray. Without children, the band's content sits in the middle. */
export function BandPage({
  band,
  footer,
  refreshControl,
  children,
}: {
  band: ReactNode;
  /** Stays in reach while the rest scrolls. */
  footer?: ReactNode;
  refreshControl?: ScrollViewProps['refreshControl'];
  children?: ReactNode;
}) {
  const palette = usePalette();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const sides = { paddingLeft: left + 12, paddingRight: right + 12 };
  return (
    <View role="main" style={[styles.page, { backgroundColor: palette.band, paddingTop: top }]}>
      {/* The band scrolls too, so that large text or a short screen leaves room for the tray. */}
      <ScrollView
        contentContainerStyle={[styles.content, !children && styles.centred]}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        automaticallyAdjustKeyboardInsets
        refreshControl={refreshControl}
      >
        <View style={sides}>
          <View style={[COLUMN, styles.band]}>{band}</View>
        </View>
        {children ? (
          <View
            style={[styles.tray, sides, { backgroundColor: palette.tray, paddingBottom: bottom }]}
          >
            <View style={[COLUMN, styles.trayContent]}>{children}</View>
          </View>
        ) : null}
      </ScrollView>
      {footer ? (
        <View
          style={[
            styles.footer,
            sides,
            {
              backgroundColor: palette.card,
              borderColor: palette.divider,
              paddingBottom: bottom + 12,
            },
          ]}
        >
          <View style={COLUMN}>{footer}</View>
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  content: { flexGrow: 1 },
  centred: { justifyContent: 'center' },
  band: { gap: 12, paddingTop: 14, paddingBottom: 18 },
  tray: { flexGrow: 1, borderTopLeftRadius: 32, borderTopRightRadius: 32 },
  footer: { borderTopWidth: 1, paddingTop: 12 },
  trayContent: { gap: 14, paddingHorizontal: 6, paddingTop: 22, paddingBottom: 24 },
});
