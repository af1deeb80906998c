import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Lookup } from '../../core/network/lookup';
import type { Station } from '../../core/network/types';
import { lineColour } from '../../theme/lineColours';
import { usePalette } from '../../theme/usePalette';
import { Row } from '../Row';
import { RowGroup } from '../RowGroup';

type Choosing = { lookup: Lookup; onSelect: (station: Station) => void };

export function StationList({ stations, lookup, onSelect }: Choosing & { stations: Station[] }) {
  return (
    <RowGroup>
      {stations.map((station) => (
        <StationRow key={station.id} station={station} lookup={lookup} onSelect={onSelect} />
      ))}
    </RowGroup>
  );
}

function StationRow({ station, lookup, onSelect }: Choosing & { station: Station }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const lines = station.lineIds.map(lookup.line);
  const lineNames = lines.map((line) => line.name).join(', ');
  return (
    <Row
      aria-label={t('search.row', { station: station.name, lines: lineNames })}
      label={station.name}
      caption={lineNames}
      onPress={() => onSelect(station)}
    >
      {lines.map((line) => (
        <View key={line.id} style={[styles.dot, { backgroundColor: lineColour(line, palette) }]} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  dot: { width: 12, height: 12, borderRadius: 6 },
});
