import { useEffect, useEffectEvent, useRef } from 'react';
import { Platform, StyleSheet, View, type ViewInstance } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { stationNear, wayBack } from '../../core/diagram/geometry';
import type { Box, Diagram, Point, Viewport } from '../../core/diagram/types';
import {
  areaInView,
  clampViewport,
  framing,
  OVERSCAN,
  toMapPoint,
  zoomedAt,
  type Size,
} from '../../core/diagram/viewport';
import type { Lookup } from '../../core/network/lookup';
import { TOUCH_TARGET } from '../../theme/sizes';
import { DiagramFrame } from './DiagramFrame';
import { Drawing, type Scene } from './Drawing';
import { Surface } from './Surface';
import { Underlay } from './Underlay';
import { useCamera } from './useCamera';
import { useMapGestures } from './useMapGestures';
import { useWheel } from './useWheel';

const GLIDE_MS = 260;

/** A part of the map to bring into view, clear of the insets. */
export type Focus = { box: Box; insets: Box };

type Props = {
  diagram: Diagram;
  lookup: Lookup;
  scene: Scene;
  /** Read once. */
  initialViewport: Viewport;
  focus: Focus | null;
  onSettle: (viewport: Viewport) => void;
  onStationPress: (stationId: string) => void;
};

/** The map that can be dragged, pinched and tapped. */
export function DiagramView(props: Props) {
  return (
    <DiagramFrame hasRoute={props.scene.route !== undefined}>
      {(size) => <Canvas {...props} size={size} />}
    </DiagramFrame>
  );
}

function Canvas({
  diagram,
  lookup,
  scene,
  initialViewport,
  focus,
  size,
  onSettle,
  onStationPress,
}: Props & { size: Size }) {
  const { bounds } = diagram;
  const framed = ({ box, insets }: Focus): Viewport =>
    clampViewport(framing(box, size, insets), bounds, size);
  const camera = useCamera(() => clampViewport(initialViewport, bounds, size));
  const { live, drawn, rested, glideTo, settle } = camera;

  const rest = useEffectEvent((viewport: Viewport) => {
    const back = wayBack(diagram, viewport, size);
    if (back) glideTo(back, GLIDE_MS);
    else onSettle(viewport);
  });
  useEffect(() => {
    if (rested) rest(rested);
  }, [rested]);

  const show = useEffectEvent((wanted: Focus) => glideTo(framed(wanted), GLIDE_MS));
  useEffect(() => {
    if (focus) show(focus);
  }, [focus]);

  const zoomed = (factor: number, at: Point): Viewport =>
    zoomedAt(live.get(), factor, at, bounds, size);
  const gesture = useMapGestures({
    camera,
    bounds,
    size,
    onDoubleTap: (at) => glideTo(zoomed(2, at), GLIDE_MS),
    onTap: (at) => {
      const viewport = live.get();
      const stationId = stationNear(
        diagram,
        toMapPoint(viewport, size, at),
        TOUCH_TARGET / 2 / viewport.zoom,
      );
      if (stationId) onStationPress(stationId);
    },
  });
  const wheelTarget = useRef<ViewInstance>(null);
  useWheel(wheelTarget, (factor, at) => live.set(zoomed(factor, at)), settle);

  const cameraStyle = useAnimatedStyle(() => {
    const { centre, zoom } = live.get();
    return {
      transform: [
        { translateX: -centre.x * zoom },
        { translateY: -centre.y * zoom },
        { scale: zoom },
      ],
    };
  });
  const area = areaInView(drawn, size, OVERSCAN);

  return (
    <View ref={wheelTarget} style={styles.frame}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.frame}>
          <Animated.View style={[styles.camera, cameraStyle]}>
            <Underlay
              diagram={diagram}
              tracks={scene.route?.tracks ?? diagram.tracks}
              lines={lookup.lines}
            />
            {/* A browser keeps a layer's first resolution and alignment, so each rest gets a new one. */}
            <Surface
              key={Platform.OS === 'web' ? JSON.stringify(rested) : undefined}
              area={area}
              zoom={drawn.zoom}
              testID={camera.isMoving ? 'diagram-moving' : 'diagram'}
            >
              <Drawing
                diagram={diagram}
                lookup={lookup}
                scene={scene}
                area={area}
                zoom={drawn.zoom}
              />
            </Surface>
          </Animated.View>
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  camera: {
    position: 'absolute',
    left: '50%',
    top: '50%',
    width: 0,
    height: 0,
    pointerEvents: 'none',
  },
});
