import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Size } from '../../core/diagram/viewport';
import { usePalette } from '../../theme/usePalette';

/** One image to a screen reader. It fills its parent, and draws once it knows its size. */
export function DiagramFrame({
  hasRoute,
  children,
}: {
  hasRoute: boolean;
  children: (size: Size) => ReactNode;
}) {
  const { t } = useTranslation();
  const { map } = usePalette();
  const [size, setSize] = useState<Size | null>(null);
  return (
    <View
      role="img"
      accessible
      aria-label={t(hasRoute ? 'map.routeLabel' : 'map.label')}
      style={[styles.fill, { backgroundColor: map.ground }]}
      // A screen covered by another reports no size, and should keep its last.
      onLayout={({ nativeEvent: { layout } }) => {
        const { width, height } = layout;
        if (width > 0 && height > 0 && (width !== size?.width || height !== size.height))
          setSize({ width, height });
      }}
    >
      <View aria-hidden style={styles.fill}>
        {size ? children(size) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: 'hidden', userSelect: 'none' },
});
