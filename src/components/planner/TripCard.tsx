import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Station } from '../../core/network/types';
import type { TripEnd } from '../../core/planning/types';
import { usePalette } from '../../theme/usePalette';
import { Copy } from '../Copy';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Tappable } from '../Tappable';

export function TripCard({
  ends,
  onChoose,
  onSwap,
}: {
  ends: Record<TripEnd, Station | null>;
  onChoose: (end: TripEnd) => void;
  onSwap: () => void;
}) {
  const { t } = useTranslation();
  const { card, accent } = usePalette();

  function field(end: TripEnd) {
    const label = t(`planner.${end}`);
    const station = ends[end]?.name ?? t('planner.choose');
    return (
      <Tappable
        aria-label={t('planner.field', { field: label, station })}
        onPress={() => onChoose(end)}
        style={styles.field}
      >
        <View style={styles.icon}>
          <Icon name={end === 'from' ? 'locate-outline' : 'location-outline'} colour={accent} />
        </View>
        <View style={styles.grow}>
          <Copy size="caption" ink="secondary">
            {label}
          </Copy>
          <Copy size="field" isCapped ink={ends[end] ? 'text' : 'secondary'}>
            {station}
          </Copy>
        </View>
      </Tappable>
    );
  }

  return (
    <View style={[styles.card, { backgroundColor: card }]}>
      <View style={styles.grow}>
        {field('from')}
        <View style={styles.between}>
          <View style={[styles.icon, styles.dots]}>
            <Icon name="ellipsis-vertical" size={14} colour={accent} />
          </View>
          <View style={[styles.rule, { backgroundColor: accent }]} />
        </View>
        {field('to')}
      </View>
      <IconButton icon="swap-vertical" label={t('planner.swap')} colour={accent} onPress={onSwap} />
    </View>
  );
}

const styles = StyleSheet.create({
  // The margins centre it on a band that has no tray.
  card: {
    marginVertical: 'auto',
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: 15,
    padding: 4,
  },
  grow: { flex: 1 },
  field: { flexDirection: 'row', alignItems: 'center', minHeight: 56, paddingVertical: 6 },
  icon: { width: 50, alignItems: 'center' },
  between: { flexDirection: 'row', alignItems: 'center', height: 1, pointerEvents: 'none' },
  dots: { height: 16, justifyContent: 'center' },
  rule: { flex: 1, height: 1 },
});
