import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../components/Button';
import { DeadEnd } from '../components/DeadEnd';
import { StationSummary } from '../components/station/StationSummary';
import { useIsWide } from '../hooks/useIsWide';
import { useShowOnMap } from '../hooks/useShowOnMap';
import { goBack } from '../hooks/useTripLink';
import { useNetwork } from '../providers/NetworkProvider';
import { SHEET_SHARE } from '../theme/sizes';
import { usePalette } from '../theme/usePalette';
import { StreetMap } from './StreetMap';

/** A sheet over the map on a phone, and the whole panel on a wide screen. */
export function StationScreen() {
  const { t } = useTranslation();
  const { card, scrim } = usePalette();
  const { lookup } = useNetwork();
  const isWide = useIsWide();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const { id } = useLocalSearchParams<{ id: string }>();
  const station = lookup.hasStation(id) ? lookup.station(id) : null;
  useShowOnMap({ stationId: station?.id });

  if (!station)
    return (
      <DeadEnd title={t('failure.stationTitle')} hint={t('failure.stationHint')} onLeave={goBack} />
    );
  return (
    <View role="main" style={styles.fill}>
      {isWide ? null : (
        <Pressable aria-hidden focusable={false} style={styles.fill} onPress={goBack} />
      )}
      <ScrollView
        testID="station-card"
        style={[
          isWide ? { paddingTop: top } : [styles.sheet, { boxShadow: `0 0 12px ${scrim}` }],
          { backgroundColor: card, paddingLeft: left, paddingRight: right },
        ]}
        contentContainerStyle={[styles.content, { paddingBottom: bottom + 8 }]}
      >
        <StationSummary
          station={station}
          lines={station.lineIds.map(lookup.line)}
          onClose={goBack}
        />
        <Button
          label={t('station.route')}
          onPress={() => router.replace({ pathname: '/planner', params: { to: id } })}
        />
        <StreetMap station={station} />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sheet: {
    flexGrow: 0,
    maxHeight: `${SHEET_SHARE * 100}%`,
    borderTopLeftRadius: 16,
    borderTopRightRadius: 16,
  },
  content: { gap: 14, padding: 20 },
});
