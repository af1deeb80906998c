import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { usePalette } from '../theme/usePalette';
import { Copy } from './Copy';

/** Rows on one card, with a rule between each two, under a title if given one. */
export function RowGroup({
  title,
  role,
  children,
}: {
  title?: string;
  role?: ViewProps['role'];
  children: ReactNode;
}) {
  const { card, divider } = usePalette();
  const rows = Children.toArray(children).filter(isValidElement);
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
        {rows.map((row, index) => (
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
