import { router, usePathname } from 'expo-router';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../components/Button';
import { Copy } from '../components/Copy';
import { DiagramView } from '../components/diagram/DiagramView';
import { Icon } from '../components/Icon';
import { Tappable } from '../components/Tappable';
import { boxOfStations, routeShape } from '../core/diagram/geometry';
import type { Viewport } from '../core/diagram/types';
import { useIsWide } from '../hooks/useIsWide';
import { useMapScene, useSetMapScene } from '../providers/MapSceneProvider';
import { useNetwork } from '../providers/NetworkProvider';
import { useRecordStore, useStored } from '../providers/StorageProvider';
import { COLUMN, SHEET_SHARE } from '../theme/sizes';
import { usePalette } from '../theme/usePalette';

const OXFORD_CIRCUS = '940GZZLUOXC';
const SEARCH_BAR_HEIGHT = 72;

/** The map and its controls: the root screen on a phone, and beside the panel on a wide screen. */
export function MainMap() {
  const { t } = useTranslation();
  const palette = usePalette();
  const { lookup, diagram } = useNetwork();
  const store = useRecordStore();
  const isLoaded = useStored((state) => state.isLoaded);
  const isWide = useIsWide();
  const pathname = usePathname();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const { steps, stationId, isFramed } = useMapScene();
  const setScene = useSetMapScene();

  const route = useMemo(() => steps && routeShape(diagram, steps), [diagram, steps]);
  // The panel covers the left safe area on a wide screen, and the sheet the foot of a narrow one.
  const clearLeft = isWide ? 0 : left;
  const clearBottom = isWide ? bottom : height * SHEET_SHARE;
  const focus = useMemo(() => {
    const stationIds = route?.stationIds ?? (stationId && [stationId]);
    if (!stationIds || isFramed) return null;
    const insets = { top: top + SEARCH_BAR_HEIGHT, right, bottom: clearBottom, left: clearLeft };
    return { box: boxOfStations(diagram, stationIds), insets };
  }, [diagram, route, stationId, isFramed, top, right, clearBottom, clearLeft]);

  function remember(viewport: Viewport): void {
    void store.update('viewport', () => viewport);
    if (focus) setScene((scene) => ({ ...scene, isFramed: true }));
  }

  function openStation(id: string): void {
    if (pathname === '/station') router.setParams({ id });
    else router.push({ pathname: '/station', params: { id } });
  }

  const { mapX: x, mapY: y } = lookup.station(OXFORD_CIRCUS);
  const sides = { left: clearLeft + 12, right: right + 12 };
  return (
    <View style={styles.fill}>
      {isLoaded ? (
        <DiagramView
          diagram={diagram}
          lookup={lookup}
          scene={{ route, selectedStationId: stationId }}
          initialViewport={store.getState().records.viewport ?? { centre: { x, y }, zoom: 1 }}
          focus={focus}
          onSettle={remember}
          onStationPress={openStation}
        />
      ) : null}
      <View style={[styles.statusBar, { height: top, backgroundColor: palette.band }]} />
      <View style={[styles.controls, sides, { top: top + 12 }]}>
        <Tappable
          aria-label={t('search.station')}
          onPress={() => router.navigate('/search')}
          style={[
            COLUMN,
            styles.search,
            { backgroundColor: palette.card, boxShadow: `0 3px 10px ${palette.scrim}` },
          ]}
        >
          <Icon name="search-outline" colour={palette.accent} />
          <Copy ink="secondary">{t('search.station')}</Copy>
        </Tappable>
      </View>
      {isWide ? null : (
        <View style={[styles.controls, sides, { bottom: bottom + 16 }]}>
          <Button label={t('common.planTrip')} onPress={() => router.push('/planner')} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  statusBar: { position: 'absolute', top: 0, left: 0, right: 0 },
  controls: { position: 'absolute', pointerEvents: 'box-none' },
  search: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 48,
    borderRadius: 15,
    paddingHorizontal: 14,
  },
});
