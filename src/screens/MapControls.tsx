import { router, usePathname, type Href } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../components/Button';
import { Dialog } from '../components/Dialog';
import { Dock, type Shortcut } from '../components/map/Dock';
import { SearchBar } from '../components/map/SearchBar';
import { StatusChip } from '../components/status/StatusChip';
import type { Box } from '../core/diagram/types';
import type { PlaceKind } from '../core/places/savedPlaces';
import { useActiveJourney } from '../hooks/useActiveJourney';
import { useIsWide } from '../hooks/useIsWide';
import { useSavedPlaces } from '../hooks/useSavedPlaces';
import { useNetwork } from '../providers/NetworkProvider';
import { useStatus } from '../providers/StatusProvider';
import { COLUMN } from '../theme/sizes';

const MARGIN = 12;

/** What floats over the map, inside `safeArea`. `onCover` tells how far in it reaches. */
export function MapControls({
  safeArea,
  onCover,
}: {
  safeArea: Box;
  onCover: (edge: 'top' | 'bottom', points: number) => void;
}) {
  const { t } = useTranslation();
  const { lookup } = useNetwork();
  const { board } = useStatus();
  const { stationOf, linkTo } = useSavedPlaces();
  const { journey, destination } = useActiveJourney();
  const isWide = useIsWide();
  const pathname = usePathname();
  const isCardOpen = pathname === '/station';
  const [unsetPlace, setUnsetPlace] = useState<PlaceKind | null>(null);

  function open(link: Href): void {
    // iOS would present a screen that is pushed over a station's card as a second sheet.
    if (isCardOpen) router.replace(link);
    else router.navigate(link);
  }

  function goTo(kind: PlaceKind): void {
    const station = stationOf(kind);
    if (station) open(linkTo(station));
    else setUnsetPlace(kind);
  }

  const shortcuts: Shortcut[] = [
    { icon: 'home-outline', label: t('place.home'), onPress: () => goTo('home') },
    { icon: 'briefcase-outline', label: t('place.work'), onPress: () => goTo('work') },
    { icon: 'time-outline', label: t('recents.title'), onPress: () => open('/recents') },
    {
      icon: 'settings-outline',
      label: t('settings.title'),
      onPress: () => open('/settings'),
    },
  ];
  const canResume = pathname !== '/active' && journey?.state === 'running';
  const sides = { left: safeArea.left + MARGIN, right: safeArea.right + MARGIN };

  return (
    <>
      <View
        style={[styles.edge, sides, { top: 0, paddingTop: safeArea.top + MARGIN }]}
        onLayout={({ nativeEvent }) => onCover('top', nativeEvent.layout.height)}
      >
        <View style={[COLUMN, styles.stack]}>
          <SearchBar onPress={() => open('/search')} />
          <StatusChip
            board={board}
            lineCount={lookup.lines.length}
            onPress={() => open('/status')}
          />
        </View>
      </View>
      <View
        style={[styles.edge, sides, { bottom: 0, paddingBottom: safeArea.bottom + MARGIN }]}
        onLayout={({ nativeEvent }) => onCover('bottom', nativeEvent.layout.height)}
      >
        <View style={COLUMN}>
          <Dock shortcuts={shortcuts}>
            {canResume ? (
              <Button
                label={t('active.resume', { station: destination?.name })}
                style={styles.action}
                onPress={() => open('/active')}
              />
            ) : null}
            {isWide ? null : (
              <Button
                label={t('common.planTrip')}
                isSecondary={canResume}
                style={styles.action}
                onPress={() => open('/planner')}
              />
            )}
          </Dock>
        </View>
      </View>
      {unsetPlace ? (
        <Dialog
          title={t('place.promptTitle', { place: t(`place.${unsetPlace}`) })}
          text={t('place.promptText')}
          confirmLabel={t('planner.choose')}
          onConfirm={() => open({ pathname: '/search', params: { end: unsetPlace } })}
          onClose={() => setUnsetPlace(null)}
        />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  edge: { position: 'absolute', pointerEvents: 'box-none' },
  stack: { gap: 8, pointerEvents: 'box-none' },
  action: { flexGrow: 1, flexBasis: 240 },
});
