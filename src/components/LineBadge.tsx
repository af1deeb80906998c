import { StyleSheet } from 'react-native';
import type { Line } from '../core/network/types';
import { inkOn, lineColour } from '../theme/lineColours';
import { usePalette } from '../theme/usePalette';
import { Copy } from './Copy';

export function LineBadge({ line, text = line.name }: { line: Line; text?: string }) {
  const colour = lineColour(line, usePalette());
  return (
    <Copy size="badge" style={[styles.badge, { backgroundColor: colour, color: inkOn(colour) }]}>
      {text}
    </Copy>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    overflow: 'hidden',
    borderRadius: 6,
    paddingHorizontal: 8,
    paddingVertical: 4,
  },
});
