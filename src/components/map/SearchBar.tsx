import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePalette } from '../../theme/usePalette';
import { Copy } from '../Copy';
import { Icon } from '../Icon';
import { Tappable } from '../Tappable';

export function SearchBar({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  const { card, accent, scrim } = usePalette();
  return (
    <Tappable
      aria-label={t('search.station')}
      onPress={onPress}
      style={[styles.bar, { backgroundColor: card, boxShadow: `0 2px 8px ${scrim}` }]}
    >
      <Icon name="search-outline" colour={accent} />
      <Copy ink="secondary" isCapped>
        {t('search.station')}
      </Copy>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 48,
    borderRadius: 15,
    paddingHorizontal: 14,
  },
});
