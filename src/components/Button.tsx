import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { usePalette } from '../theme/usePalette';
import { Copy } from './Copy';
import { Tappable } from './Tappable';

export function Button({
  label,
  isSecondary = false,
  isDisabled = false,
  style,
  onPress,
}: {
  label: string;
  isSecondary?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
}) {
  const { accent, card, outline } = usePalette();
  const colours = isSecondary
    ? { backgroundColor: isDisabled ? undefined : card, borderColor: outline }
    : { backgroundColor: accent, borderColor: accent };
  const ink = isDisabled ? 'secondary' : isSecondary ? 'accent' : 'onAccent';
  return (
    <Tappable disabled={isDisabled} onPress={onPress} style={[styles.button, colours, style]}>
      <Copy isCapped size="strong" ink={ink} style={styles.label}>
        {label}
      </Copy>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: 'center', borderRadius: 8, borderWidth: 1, padding: 11 },
  label: { textAlign: 'center' },
});
