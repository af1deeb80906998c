import { openURL } from 'expo-linking';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Copy } from '../components/Copy';
import { Icon } from '../components/Icon';
import { Notice } from '../components/Notice';
import { Tappable } from '../components/Tappable';
import type { Station } from '../core/network/types';
import type { StationMapSource, Tile } from '../core/streets/streetMap';
import { useIsOffline } from '../lib/connectivity';
import { CREDIT_URL, openStreetMap } from '../lib/street-map/openStreetMap';
import { TileView } from '../lib/street-map/TileView';
import { LIGHT } from '../theme/palettes';
import { usePalette } from '../theme/usePalette';

const HEIGHT = 180;
const TIMEOUT_MS = 10_000;

type Props = { station: Station; source?: StationMapSource };

/** A station's surroundings. It tries again whenever the connection comes back. */
export function StreetMap(props: Props) {
  const { t } = useTranslation();
  return useIsOffline() ? (
    <Notice text={t('station.needsConnection')} />
  ) : (
    <OnlineMap key={props.station.id} {...props} />
  );
}

function OnlineMap({ station, source = openStreetMap }: Props) {
  const { t } = useTranslation();
  const { divider } = usePalette();
  const [tiles, setTiles] = useState<Tile[] | null>(null);
  const [state, setState] = useState<'loading' | 'loaded' | 'failed'>('loading');
  useEffect(() => {
    if (state !== 'loading') return;
    const timer = setTimeout(() => setState('failed'), TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [state]);

  function fill(width: number): void {
    try {
      setTiles(source.tilesAround(station, { width, height: HEIGHT }));
    } catch {
      setState('failed');
    }
  }

  if (state === 'failed') return <Notice text={t('station.needsConnection')} />;
  return (
    <View>
      <View
        role="img"
        accessible
        aria-label={t('station.streetMap', { station: station.name })}
        onLayout={({ nativeEvent }) => fill(nativeEvent.layout.width)}
        style={[styles.map, { backgroundColor: divider }]}
      >
        {tiles ? (
          <TileView
            tiles={tiles}
            onLoad={() => setState('loaded')}
            onFail={() => setState('failed')}
          />
        ) : null}
        <View style={styles.pin}>
          {/* The tiles are light in both themes. */}
          <Icon name="location" size={32} colour={LIGHT.band} />
        </View>
      </View>
      <Tappable role="link" onPress={() => void openURL(CREDIT_URL)} style={styles.credit}>
        <Copy size="caption" isCapped style={styles.creditText}>
          {t('station.credit')}
        </Copy>
      </Tappable>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { height: HEIGHT, borderRadius: 12, overflow: 'hidden', pointerEvents: 'none' },
  pin: { position: 'absolute', alignSelf: 'center', bottom: '50%' },
  // At the top, which is the first part of the map to scroll into view.
  credit: { position: 'absolute', top: 6, right: 6 },
  creditText: {
    color: LIGHT.text,
    backgroundColor: LIGHT.card,
    paddingHorizontal: 6,
    paddingVertical: 2,
  },
});
