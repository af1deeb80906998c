import {
  useCompetingGestures,
  useExclusiveGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { cancelAnimation, useReducedMotion, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Box, Point } from '../../core/diagram/types';
import { pannedBy, zoomedAt, type Size } from '../../core/diagram/viewport';
import type { Camera } from './useCamera';

/** In points a second. A slower release leaves the map where it is. */
const FLICK_SPEED = 250;
/** A finger that has rested this long has stopped, though a browser still reports its last speed. */
const REST_MS = 100;
const COAST_MS = 750;
/** A cubic ease-out starts at three times its mean speed, so this takes up the finger's speed. */
const COAST_SECONDS_AT_FULL_SPEED = COAST_MS / 3000;

/** Moves the camera on the UI thread. React hears nothing of a gesture's single frames. */
export function useMapGestures({
  camera: { live, isGliding, glideTo, settle },
  bounds,
  size,
  onTap,
  onDoubleTap,
}: {
  camera: Camera;
  bounds: Box;
  size: Size;
  onTap: (at: Point) => void;
  onDoubleTap: (at: Point) => void;
}) {
  const isMotionReduced = useReducedMotion();
  const hasCaughtGlide = useSharedValue(false);
  const movedAt = useSharedValue(0);
  const hasPinched = useSharedValue(false);

  const pan = usePanGesture({
    testID: 'diagram-pan',
    averageTouches: true,
    onBegin: () => {
      'worklet';
      hasPinched.set(false);
      hasCaughtGlide.set(isGliding.get());
      if (!isGliding.get()) return;
      cancelAnimation(live);
      scheduleOnRN(settle);
    },
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      movedAt.set(Date.now());
      live.set(pannedBy(live.get(), [changeX, changeY], bounds, size));
    },
    onDeactivate: ({ velocityX, velocityY, canceled }) => {
      'worklet';
      const isFlick =
        Math.hypot(velocityX, velocityY) > FLICK_SPEED && Date.now() - movedAt.get() < REST_MS;
      if (isFlick && !canceled && !hasPinched.get() && !isMotionReduced) {
        const coast: Point = [
          velocityX * COAST_SECONDS_AT_FULL_SPEED,
          velocityY * COAST_SECONDS_AT_FULL_SPEED,
        ];
        glideTo(pannedBy(live.get(), coast, bounds, size), COAST_MS);
      } else {
        scheduleOnRN(settle);
      }
    },
  });
  const pinch = usePinchGesture({
    testID: 'diagram-pinch',
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      'worklet';
      hasPinched.set(true);
      live.set(zoomedAt(live.get(), scaleChange, [focalX, focalY], bounds, size));
    },
    onDeactivate: () => {
      'worklet';
      scheduleOnRN(settle);
    },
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
    testID: 'diagram-tap',
    maxDistance: 10,
    onActivate: ({ x, y }) => {
      'worklet';
      // A touch that stops the map is not aimed at a station.
      if (!hasCaughtGlide.get()) scheduleOnRN(onTap, [x, y] as Point);
    },
  });
  // They compete because a quick pinch keeps its middle still, and would pass for a tap.
  return useCompetingGestures(
    useSimultaneousGestures(pan, pinch),
    useExclusiveGestures(doubleTap, tap),
  );
}
