import {
  useExclusiveGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Box, Point, Viewport } from '../../core/diagram/types';
import { clampViewport, zoomedAt, type Size } from '../../core/diagram/viewport';

/** Moves the camera on the UI thread. React hears only of taps, and of a gesture's end. */
export function useMapGestures({
  camera,
  bounds,
  size,
  onSettle,
  onTap,
  onDoubleTap,
}: {
  camera: SharedValue<Viewport>;
  bounds: Box;
  size: Size;
  onSettle: () => void;
  onTap: (at: Point) => void;
  onDoubleTap: (at: Point) => void;
}) {
  const settle = (): void => {
    'worklet';
    scheduleOnRN(onSettle);
  };
  const pan = usePanGesture({
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      const { centre, zoom } = camera.get();
      const moved = { x: centre.x - changeX / zoom, y: centre.y - changeY / zoom };
      camera.set(clampViewport({ centre: moved, zoom }, bounds, size));
    },
    onDeactivate: settle,
  });
  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      'worklet';
      camera.set(zoomedAt(camera.get(), scaleChange, [focalX, focalY], bounds, size));
    },
    onDeactivate: settle,
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDelay: 220,
    maxDistance: 30,
    onActivate: ({ x, y }) => {
      'worklet';
      scheduleOnRN(onDoubleTap, [x, y] as Point);
    },
  });
  const tap = useTapGesture({
    maxDistance: 10,
    onActivate: ({ x, y }) => {
      'worklet';
      scheduleOnRN(onTap, [x, y] as Point);
    },
  });
  return useSimultaneousGestures(pan, pinch, useExclusiveGestures(doubleTap, tap));
}
