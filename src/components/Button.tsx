import { StyleSheet } from 'react-native';
import { usePalette } from '../theme/usePalette';
import { Copy } from './Copy';
import { Tappable } from './Tappable';

export function Button({ label, onPress }: { label: string; onPress: () => void }) {
  const { accent } = usePalette();
  return (
    <Tappable onPress={onPress} style={[styles.button, { backgroundColor: accent }]}>
      <Copy size="strong" ink="onAccent">
        {label}
      </Copy>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: 8, padding: 12 },
});
