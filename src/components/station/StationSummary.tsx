import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Line, Station } from '../../core/network/types';
import { usePalette } from '../../theme/usePalette';
import { lineName, listOf } from '../../wording/phrases';
import { Copy } from '../Copy';
import { IconButton } from '../IconButton';
import { LineBadge } from '../LineBadge';
import { Notice } from '../Notice';

export function StationSummary({
  station: { name, zones, rareLineIds },
  lines,
  onClose,
}: {
  station: Station;
  lines: Line[];
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const { secondary } = usePalette();
  return (
    <>
      <View style={styles.heading}>
        <View style={styles.words}>
          <Copy role="heading" size="minutes">
            {name}
          </Copy>
          <Copy ink="secondary">
            {zones.length === 0
              ? t('station.noZone')
              : t('station.zones', {
                  count: zones.length,
                  zones: listOf(zones.map(String), 'and'),
                })}
          </Copy>
        </View>
        <IconButton icon="close" label={t('common.close')} colour={secondary} onPress={onClose} />
      </View>
      <View style={styles.badges}>
        {lines.map((line) => (
          <LineBadge key={line.id} line={line} />
        ))}
      </View>
      {lines
        .filter(({ id }) => rareLineIds?.includes(id))
        .map((line) => (
          <Notice key={line.id} text={t('station.rare', { line: lineName(line) })} />
        ))}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'flex-start' },
  words: { flex: 1, gap: 2 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
