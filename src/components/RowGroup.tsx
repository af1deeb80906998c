import { Children, isValidElement, useDeferredValue, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { usePalette } from '../theme/usePalette';
import { Copy } from './Copy';

/** As many as show above a keyboard. */
const FIRST_ROWS = 6;

/** Rows on one card, with a rule between each two, under a title if given one. */
export function RowGroup({
  title,
  role,
  contentKey,
  children,
}: {
  title?: string;
  role?: ViewProps['role'];
  /** A new value marks the rows as a new list. */
  contentKey?: unknown;
  children: ReactNode;
}) {
  const { card, divider } = usePalette();
  const rows = Children.toArray(children).filter(isValidElement);
  // A new list paints its first rows at once, and the others follow.
  const isWhole = useDeferredValue(contentKey, null) === contentKey;
  return (
    <View style={styles.section}>
      {title ? (
        <Copy role="heading" aria-level={2} size="badge" ink="secondary" style={styles.title}>
          {title}
        </Copy>
      ) : null}
      <View
        role={role}
        aria-label={role && title}
        style={[styles.group, { backgroundColor: card }]}
      >
        {(isWhole ? rows : rows.slice(0, FIRST_ROWS)).map((row, index) => (
          <View key={row.key} style={index > 0 && [styles.ruled, { borderColor: divider }]}>
            {row}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 8 },
  title: { paddingHorizontal: 16 },
  group: { borderRadius: 16, overflow: 'hidden' },
  ruled: { borderTopWidth: 1 },
});
