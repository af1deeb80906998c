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
    <RowGroup contentKey={stations}>
      {/* Keyed by place, since rewording a row costs far less than building one. */}
      {stations.map((station, index) => (
        <StationRow key={index} station={station} lookup={lookup} onSelect={onSelect} />
      ))}
    </RowGroup>
  );
}

function StationRow({ station, lookup, onSelect }: Choosing & { station: Station }) {
  const palette = usePalette();
  const lines = station.lineIds.map(lookup.line);
  const lineNames = lines.map((line) => line.name).join(', ');
  return (
    <Row label={station.name} caption={lineNames} onPress={() => onSelect(station)}>
      <View style={styles.dots}>
        {lines.map((line, index) => (
          <View key={index} style={[styles.dot, { backgroundColor: lineColour(line, palette) }]} />
        ))}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  dots: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: 3,
    maxWidth: 43,
  },
  dot: { width: 12, height: 12, borderRadius: 6 },
});
