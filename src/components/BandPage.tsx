import type { Key, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
  type ScrollViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN } from '../theme/sizes';
import { usePalette } from '../theme/usePalette';

/** A coloured band over a tray. Without children, the band fills the page. */
export function BandPage({
  band,
  footer,
  refreshControl,
  contentKey,
  children,
}: {
  band: ReactNode;
  /** Stays in reach while the rest scrolls. */
  footer?: ReactNode;
  refreshControl?: ScrollViewProps['refreshControl'];
  /** A new value starts the page again from its top. */
  contentKey?: Key;
  children?: ReactNode;
}) {
  const palette = usePalette();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const sides = { paddingLeft: left + 12, paddingRight: right + 12 };
  return (
    <KeyboardAvoidingView
      role="main"
      behavior="padding"
      style={[styles.page, { backgroundColor: palette.band, paddingTop: top }]}
    >
      {/* The band scrolls too, so that large text or a short screen leaves room for the tray. */}
      <ScrollView
        key={contentKey}
        contentContainerStyle={styles.grow}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        refreshControl={refreshControl}
      >
        <View style={[sides, !children && styles.grow]}>
          <View style={[COLUMN, styles.band, !children && styles.grow]}>{band}</View>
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
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  grow: { flexGrow: 1 },
  band: { gap: 12, paddingTop: 14, paddingBottom: 18 },
  tray: { flexGrow: 1, borderTopLeftRadius: 32, borderTopRightRadius: 32 },
  footer: { borderTopWidth: 1, paddingTop: 12 },
  trayContent: { gap: 14, paddingHorizontal: 6, paddingTop: 22, paddingBottom: 24 },
});
