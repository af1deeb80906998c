import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePalette } from '../theme/usePalette';
import { BandHeading } from './BandHeading';
import { BandPage } from './BandPage';
import { Copy } from './Copy';
import { Notice } from './Notice';
import { Tappable } from './Tappable';

/** The page for a link that leads nowhere. */
export function DeadEnd({
  title,
  hint,
  onLeave,
}: {
  title: string;
  hint: string;
  onLeave: () => void;
}) {
  const { t } = useTranslation();
  const { accent } = usePalette();
  return (
    <BandPage band={<BandHeading title={title} onBack={onLeave} />}>
      <Notice tone="warning" text={hint} isAlert />
      <Tappable onPress={onLeave} style={[styles.button, { backgroundColor: accent }]}>
        <Copy size="strong" ink="onAccent">
          {t('common.planTrip')}
        </Copy>
      </Tappable>
    </BandPage>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: 8, padding: 12 },
});
