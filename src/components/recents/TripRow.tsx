import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { usePalette } from '../../theme/usePalette';
import { Copy } from '../Copy';
import { Row } from '../Row';

const DELETE_WIDTH = 120;

/** Swiping it left deletes it, as does a screen reader's action. */
export function TripRow({
  label,
  caption,
  onOpen,
  onDelete,
}: {
  label: string;
  caption: string;
  onOpen: () => void;
  onDelete: () => void;
}) {
  const { t } = useTranslation();
  const { card, tones } = usePalette();
  // A browser ends a swipe with a click.
  const [isSwiping, setIsSwiping] = useState(false);
  return (
    <Swipeable
      rightThreshold={DELETE_WIDTH * 0.75}
      containerStyle={isSwiping && { backgroundColor: tones.severe.fill }}
      childrenContainerStyle={{ backgroundColor: card }}
      renderRightActions={() => (
        <View aria-hidden style={styles.behind}>
          <Copy size="strong" isCapped style={{ color: tones.severe.text }}>
            {t('recents.delete')}
          </Copy>
        </View>
      )}
      onSwipeableOpenStartDrag={() => setIsSwiping(true)}
      onSwipeableClose={() => setIsSwiping(false)}
      onSwipeableWillOpen={onDelete}
    >
      <Row
        label={label}
        caption={caption}
        accessibilityActions={[{ name: 'delete', label: t('recents.delete') }]}
        onAccessibilityAction={({ nativeEvent }) =>
          nativeEvent.actionName === 'delete' && onDelete()
        }
        onPress={() => isSwiping || onOpen()}
      />
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  behind: { width: DELETE_WIDTH, alignItems: 'center', justifyContent: 'center' },
});
