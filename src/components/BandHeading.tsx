import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../theme/usePalette';
import { Copy } from './Copy';
import { IconButton } from './IconButton';

export function BandHeading({
  title,
  subtitle,
  onBack,
  children,
}: {
  title: string;
  subtitle?: string | null;
  onBack?: () => void;
  children?: ReactNode;
}) {
  const { t } = useTranslation();
  const { onBand } = usePalette();
  return (
    <View style={styles.row}>
      {onBack ? (
        <IconButton icon="arrow-back" label={t('common.back')} colour={onBand} onPress={onBack} />
      ) : null}
      <View style={styles.words}>
        <Copy role="heading" size="minutes" isCapped ink="onBand">
          {title}
        </Copy>
        {subtitle ? (
          <Copy size="subtitle" isCapped ink="onBand">
            {subtitle}
          </Copy>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  words: { flex: 1, gap: 4 },
});
