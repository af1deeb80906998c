import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import type { Box } from '../../core/diagram/types';

/**
 * An area of the map drawn at one zoom, and placed in map units. The camera above it supplies the
 * live zoom, so a redraw never has to land in the same frame as a gesture.
 */
export function Surface({
  area,
  zoom,
  testID,
  children,
}: {
  area: Box;
  zoom: number;
  testID?: string;
  children: ReactNode;
}) {
  // A phone cuts an SVG's size down to whole points, which would shift the drawing.
  const width = Math.round((area.right - area.left) * zoom);
  const height = Math.round((area.bottom - area.top) * zoom);
  const transform = [{ translateX: area.left }, { translateY: area.top }, { scale: 1 / zoom }];
  return (
    <View style={[styles.origin, { transform }]}>
      <View style={[styles.layer, { width, height }]}>
        <Svg
          testID={testID}
          width={width}
          height={height}
          viewBox={`${area.left} ${area.top} ${width / zoom} ${height / zoom}`}
        >
          {children}
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  origin: { position: 'absolute', width: 0, height: 0 },
  // Without a layer of its own, a browser repaints the drawing on every frame of a pan.
  layer: { position: 'absolute', ...Platform.select<object>({ web: { willChange: 'transform' } }) },
});
