import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../components/IconButton';
import { Notice } from '../components/Notice';
import { useRecordStore, useStored } from '../providers/StorageProvider';
import { COLUMN } from '../theme/sizes';
import { usePalette } from '../theme/usePalette';

/** The stack of screens, with any storage problem shown beneath whichever is open. */
export function AppFrame() {
  const { t } = useTranslation();
  const palette = usePalette();
  const { bottom } = useSafeAreaInsets();
  const store = useRecordStore();
  const problem = useStored((state) => state.problem);
  return (
    <View style={[styles.frame, { backgroundColor: palette.tray }]}>
      {/* Every screen has the dark band under the status bar. */}
      <StatusBar style="light" />
      <Stack screenOptions={{ headerShown: false, title: t('app.name') }} />
      {problem ? (
        <View style={[COLUMN, styles.notice, { marginBottom: bottom }]}>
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
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  notice: { padding: 16 },
});
