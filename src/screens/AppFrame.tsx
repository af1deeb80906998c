import { useFonts } from 'expo-font';
import { Stack, usePathname } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../components/IconButton';
import { Notice } from '../components/Notice';
import { useIsWide } from '../hooks/useIsWide';
import { useUpkeep } from '../hooks/useUpkeep';
import { useRecordStore, useStored } from '../providers/ServicesProvider';
import { FONT_FILES } from '../theme/fonts';
import { COLUMN } from '../theme/sizes';
import { usePalette } from '../theme/usePalette';
import { MainMap } from './MainMap';

const PANEL_WIDTH = 380;
const STATION_SHEET = {
  presentation: 'containedTransparentModal',
  animation: 'fade',
  contentStyle: { backgroundColor: 'transparent' },
} as const;

/** The stack of screens, as a panel beside the map where there is room. */
export function AppFrame() {
  const { t } = useTranslation();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  // Labels draw in the system's font for the moment that this takes.
  useFonts(FONT_FILES);
  useUpkeep();
  const store = useRecordStore();
  const isOverMap = ['/', '/station'].includes(usePathname()) && !isWide;
  const problem = useStored((state) => state.problem);
  return (
    <GestureHandlerRootView style={[styles.frame, { backgroundColor: palette.tray }]}>
      {/* Away from the map it lies on the band, which is dark in both themes. */}
      <StatusBar style={isOverMap && !palette.isDark ? 'dark' : 'light'} />
      {/* The stack keeps its place in the tree across a fold, and so keeps what was open. */}
      <View style={styles.panes}>
        <View style={isWide ? [styles.panel, { width: PANEL_WIDTH + insets.left }] : styles.frame}>
          <SafeAreaInsetsContext value={isWide ? { ...insets, right: 0 } : insets}>
            <Stack
              screenOptions={{
                headerShown: false,
                title: t('app.name'),
                contentStyle: { backgroundColor: palette.tray },
              }}
            >
              <Stack.Screen name="index" />
              <Stack.Screen name="station" options={STATION_SHEET} />
            </Stack>
          </SafeAreaInsetsContext>
        </View>
        {isWide ? <MainMap /> : null}
      </View>
      {problem ? (
        <View style={[COLUMN, styles.notice, { marginBottom: insets.bottom }]}>
          <Notice tone="severe" text={t(`storage.${problem}`)} isAlert>
            <IconButton
              icon="close"
              label={t('common.dismiss')}
              colour={palette.tones.severe.text}
              onPress={store.dismissProblem}
            />
          </Notice>
        </View>
      ) : null}
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  panes: { flex: 1, flexDirection: 'row' },
  panel: { maxWidth: '50%', overflow: 'hidden' },
  notice: { padding: 16 },
});
