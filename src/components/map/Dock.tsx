import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { floatingCard } from '../../theme/floatingCard';
import { usePalette } from '../../theme/usePalette';
import { Copy } from '../Copy';
import { Icon, type IconName } from '../Icon';
import { Tappable } from '../Tappable';

export type Shortcut = { icon: IconName; label: string; onPress: () => void };

/** The card at the foot of the map: its children, then a row of shortcuts. */
export function Dock({ shortcuts, children }: { shortcuts: Shortcut[]; children: ReactNode }) {
  const palette = usePalette();
  return (
    <View style={[styles.dock, floatingCard(palette)]}>
      {children}
      <View style={styles.shortcuts}>
        {shortcuts.map(({ icon, label, onPress }) => (
          <Tappable key={label} aria-label={label} onPress={onPress} style={styles.shortcut}>
            <Icon name={icon} size={22} colour={palette.accent} />
            <Copy size="caption" isCapped>
              {label}
            </Copy>
          </Tappable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dock: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, padding: 8 },
  shortcuts: { flexDirection: 'row', flexGrow: 1, flexBasis: 240 },
  shortcut: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
});
