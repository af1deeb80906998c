import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../components/Button';
import { ButtonRow, SHARE_ROW } from '../components/ButtonRow';
import { DeadEnd } from '../components/DeadEnd';
import { StationSummary } from '../components/station/StationSummary';
import { StatusAge } from '../components/status/StatusAge';
import { StatusList } from '../components/status/StatusList';
import { PLACE_KINDS } from '../core/places/savedPlaces';
import { useIsWide } from '../hooks/useIsWide';
import { useSavedPlaces } from '../hooks/useSavedPlaces';
import { useShowOnMap } from '../hooks/useShowOnMap';
import { goBack } from '../lib/goBack';
import { useNetwork } from '../providers/NetworkProvider';
import { useStatus } from '../providers/StatusProvider';
import { SHEET_SHARE } from '../theme/sizes';
import { usePalette } from '../theme/usePalette';
import { StreetMap } from './StreetMap';

/** A sheet over the map on a phone, and the whole panel on a wide screen. */
export function StationScreen() {
  const { t } = useTranslation();
  const { band, tray, scrim } = usePalette();
  const { lookup } = useNetwork();
  const isWide = useIsWide();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const { id } = useLocalSearchParams<{ id: string }>();
  const station = lookup.findStation(id);
  const { board, isFetching } = useStatus();
  const { stationOf, save } = useSavedPlaces();
  useShowOnMap({ stationId: station?.id });

  if (!station)
    return (
      <DeadEnd title={t('failure.stationTitle')} hint={t('failure.stationHint')} onLeave={goBack} />
    );
  const lines = station.lineIds.map(lookup.line);
  return (
    <View role="main" style={styles.fill}>
      {isWide ? (
        <View style={{ height: top, backgroundColor: band }} />
      ) : (
        <Pressable aria-hidden focusable={false} style={styles.fill} onPress={goBack} />
      )}
      <ScrollView
        testID="station-card"
        style={[
          !isWide && [styles.sheet, { boxShadow: `0 0 12px ${scrim}` }],
          { backgroundColor: tray, paddingLeft: left, paddingRight: right },
        ]}
        contentContainerStyle={[styles.content, { paddingBottom: bottom + 8 }]}
      >
        <StationSummary station={station} lines={lines} onClose={goBack} />
        <Button
          label={t('station.route')}
          onPress={() => router.replace({ pathname: '/planner', params: { to: id } })}
        />
        <ButtonRow>
          {PLACE_KINDS.map((kind) => {
            const isSet = stationOf(kind) === station;
            return (
              <Button
                key={kind}
                label={t(isSet ? 'place.isSet' : 'place.setAs', { place: t(`place.${kind}`) })}
                isSecondary
                isDisabled={isSet}
                style={SHARE_ROW}
                onPress={() => save(kind, station)}
              />
            );
          })}
        </ButtonRow>
        <StatusAge board={board} isFetching={isFetching} />
        {board ? <StatusList lines={lines} board={board} /> : null}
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
