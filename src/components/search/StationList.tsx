import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Lookup } from '../../core/network/lookup';
import type { Station } from '../../core/network/types';
import { lineColour } from '../../theme/lineColours';
import { usePalette } from '../../theme/usePalette';
import { Copy } from '../Copy';
import { Tappable } from '../Tappable';

type Choosing = { lookup: Lookup; onSelect: (station: Station) => void };

export function StationList({ stations, lookup, onSelect }: Choosing & { stations: Station[] }) {
  const { card } = usePalette();
  return (
    <View style={[styles.group, { backgroundColor: card }]}>
      {stations.map((station) => (
        <StationRow key={station.id} station={station} lookup={lookup} onSelect={onSelect} />
      ))}
    </View>
  );
}

function StationRow({ station, lookup, onSelect }: Choosing & { station: Station }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const lines = station.lineIds.map(lookup.line);
  const lineNames = lines.map((line) => line.name).join(', ');
  return (
    <Tappable
      aria-label={t('search.row', { station: station.name, lines: lineNames })}
      onPress={() => onSelect(station)}
      style={[styles.row, { borderColor: palette.divider }]}
    >
      <View style={styles.words}>
        <Copy size="strong">{station.name}</Copy>
        <Copy size="caption" ink="secondary">
          {lineNames}
        </Copy>
      </View>
      {lines.map((line) => (
        <View key={line.id} style={[styles.dot, { backgroundColor: lineColour(line, palette) }]} />
      ))}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  group: { borderRadius: 16, overflow: 'hidden' },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    paddingHorizontal: 16,
    paddingVertical: 10,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  words: { flex: 1, gap: 2, paddingRight: 6 },
  dot: { width: 12, height: 12, borderRadius: 6 },
});
