import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { usePalette } from '../theme/usePalette';
import { Button } from './Button';
import { ButtonRow, SHARE_ROW } from './ButtonRow';
import { Copy } from './Copy';

export function Dialog({
  title,
  text,
  confirmLabel,
  onConfirm,
  onClose,
}: {
  title: string;
  text: string;
  confirmLabel: string;
  onConfirm: () => void;
  /** Follows either answer. */
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const { card, scrim } = usePalette();
  function confirm(): void {
    onClose();
    onConfirm();
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      <ScrollView style={{ backgroundColor: scrim }} contentContainerStyle={styles.scrim}>
        <View style={[styles.card, { backgroundColor: card }]}>
          <Copy role="heading" size="minutes">
            {title}
          </Copy>
          <Copy>{text}</Copy>
          <ButtonRow>
            <Button label={t('common.cancel')} isSecondary style={SHARE_ROW} onPress={onClose} />
            <Button label={confirmLabel} style={SHARE_ROW} onPress={confirm} />
          </ButtonRow>
        </View>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: 20 },
  card: { width: '100%', maxWidth: 380, gap: 14, borderRadius: 16, padding: 20 },
});
