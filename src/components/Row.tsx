import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { Copy } from './Copy';
import { Tappable } from './Tappable';

/** A row of a group that can be tapped: a label over a caption, and its children at the right. */
export function Row({
  label,
  caption,
  children,
  style,
  ...props
}: ComponentProps<typeof Tappable> & { label: string; caption?: string }) {
  return (
    <Tappable
      aria-label={caption ? `${label}, ${caption}` : label}
      {...props}
      style={[styles.row, style]}
    >
      <View style={styles.words}>
        <Copy size="strong">{label}</Copy>
        {caption ? (
          <Copy size="caption" ink="secondary">
            {caption}
          </Copy>
        ) : null}
      </View>
      {children}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    minHeight: 56,
    paddingHorizontal: 16,
    paddingVertical: 10,
  },
  words: { flex: 1, gap: 2, paddingRight: 6 },
});
