import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { inkOn } from '../../theme/lineColours';
import { usePalette } from '../../theme/usePalette';
import { Icon, type IconName } from '../Icon';

/** Content beside a marker, with a rail from the marker down to the next row. */
export function TimelineRow({
  marker,
  colour,
  rail = 'solid',
  children,
}: {
  /** A filled icon marks where the traveller is. */
  marker: 'ring' | 'dot' | { icon: IconName; isFilled?: boolean };
  colour: string;
  rail?: 'solid' | 'thin' | 'none';
  children: ReactNode;
}) {
  const { card, outline } = usePalette();
  return (
    <View style={styles.row}>
      <View style={styles.gutter}>
        {rail === 'solid' ? <View style={[styles.rail, { backgroundColor: colour }]} /> : null}
        {rail === 'thin' ? <View style={[styles.thinRail, { backgroundColor: outline }]} /> : null}
        {typeof marker === 'string' ? (
          <View style={[styles[marker], { borderColor: colour, backgroundColor: card }]} />
        ) : (
          <View style={marker.isFilled && [styles.disc, { backgroundColor: colour }]}>
            <Icon name={marker.icon} size={22} colour={marker.isFilled ? inkOn(colour) : colour} />
          </View>
        )}
      </View>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12 },
  gutter: { width: 24, alignItems: 'center' },
  rail: { position: 'absolute', top: 10, bottom: -10, width: 5 },
  thinRail: { position: 'absolute', top: 26, bottom: 4, width: 2 },
  ring: { width: 18, height: 18, borderRadius: 9, borderWidth: 3, marginTop: 2 },
  disc: {
    width: 38,
    height: 38,
    borderRadius: 19,
    marginTop: -7,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dot: { width: 11, height: 11, borderRadius: 6, borderWidth: 2, marginTop: 4 },
  content: { flex: 1, gap: 6, paddingBottom: 16 },
});
