import { router, usePathname } from 'expo-router';
import { useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DiagramView } from '../components/diagram/DiagramView';
import { boxOfStations, routeShape } from '../core/diagram/geometry';
import { openingViewport } from '../core/diagram/openingViewport';
import type { Viewport } from '../core/diagram/types';
import { useIsWide } from '../hooks/useIsWide';
import { useMapScene, useSetMapScene } from '../providers/MapSceneProvider';
import { useNetwork } from '../providers/NetworkProvider';
import { useRecordStore } from '../providers/ServicesProvider';
import { SHEET_SHARE } from '../theme/sizes';
import { usePalette } from '../theme/usePalette';
import { MapControls } from './MapControls';

/** The root screen on a phone, and beside the panel on a wide screen. */
export function MainMap() {
  const palette = usePalette();
  const { lookup, diagram } = useNetwork();
  const store = useRecordStore();
  const isWide = useIsWide();
  const isCardOpen = usePathname() === '/station';
  const { top, right, bottom, left: windowLeft } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  // The panel or the card is painted first, and the map follows.
  const scene = useDeferredValue(useMapScene());
  const { steps, stationId, isFramed } = scene;
  const setScene = useSetMapScene();
  const [covered, setCovered] = useState({ top, bottom });

  // On a narrow screen, a route's own screen covers this map.
  const route = useMemo(
    () => (isWide && steps ? routeShape(diagram, steps) : undefined),
    [diagram, isWide, steps],
  );
  // The panel covers the left safe area on a wide screen, and the sheet the foot of a narrow one.
  const left = isWide ? 0 : windowLeft;
  const foot = isWide ? covered.bottom : height * SHEET_SHARE;
  const focus = useMemo(() => {
    const stationIds = route?.stationIds ?? (stationId && [stationId]);
    if (!stationIds || isFramed) return null;
    const insets = { top: covered.top, right, bottom: foot, left };
    return { box: boxOfStations(diagram, stationIds), insets };
  }, [diagram, route, stationId, isFramed, covered.top, right, foot, left]);

  function remember(viewport: Viewport): void {
    void store.update('viewport', () => viewport);
    if (focus) setScene((latest) => (latest === scene ? { ...scene, isFramed: true } : latest));
  }

  function openStation(id: string): void {
    if (isCardOpen) router.setParams({ id });
    else router.push({ pathname: '/station', params: { id } });
  }

  // Beside the panel, the status bar's strip carries on the panel's band.
  const strip = { height: top, backgroundColor: isWide ? palette.band : palette.page };
  return (
    <View style={styles.fill}>
      <DiagramView
        diagram={diagram}
        lookup={lookup}
        scene={{ route, selectedStationId: stationId }}
        initialViewport={openingViewport(store.getState().records.viewport, lookup)}
        focus={focus}
        onSettle={remember}
        onStationPress={openStation}
      />
      <View style={[styles.statusBar, strip]} />
      <MapControls
        safeArea={{ top, right, bottom, left }}
        onCover={(edge, points) => setCovered((last) => ({ ...last, [edge]: points }))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  statusBar: { position: 'absolute', top: 0, left: 0, right: 0 },
});
