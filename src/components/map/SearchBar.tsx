import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { floatingCard } from '../../theme/floatingCard';
import { usePalette } from '../../theme/usePalette';
import { Copy } from '../Copy';
import { Icon } from '../Icon';
import { Tappable } from '../Tappable';

export function SearchBar({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <Tappable
      aria-label={t('search.station')}
      onPress={onPress}
      style={[styles.bar, floatingCard(palette)]}
    >
      <Icon name="search-outline" colour={palette.accent} />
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
    paddingHorizontal: 14,
  },
});
