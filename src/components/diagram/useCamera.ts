import { useEffect, useState } from 'react';
import {
  cancelAnimation,
  Easing,
  useAnimatedReaction,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Viewport } from '../../core/diagram/types';
import { nearsEdge } from '../../core/diagram/viewport';

const EASE_OUT = Easing.out(Easing.cubic);

export type Camera = {
  /** What is on screen, moved on the UI thread. */
  live: SharedValue<Viewport>;
  isGliding: SharedValue<boolean>;
  /** Where the map was last drawn, which trails `live` during a move. */
  drawn: Viewport;
  /** Whether `drawn` is a place passed on the way. */
  isMoving: boolean;
  /** Where the last move ended, as a new object each time. Null before the first. */
  rested: Viewport | null;
  /** A worklet, so either thread may call it. */
  glideTo: (viewport: Viewport, durationMs: number) => void;
  /** Redraws the map where it is. For the React thread. */
  settle: () => void;
};

export function useCamera(initial: () => Viewport): Camera {
  const [surface, setSurface] = useState(() => ({ drawn: initial(), isMoving: false }));
  const [rested, setRested] = useState<Viewport | null>(null);
  const live = useSharedValue(surface.drawn);
  const isGliding = useSharedValue(false);

  // Null while a redraw is on its way, so that a slow phone is never sent a queue of them.
  const shown = useSharedValue<Viewport | null>(null);
  useEffect(() => shown.set(surface.drawn), [shown, surface]);
  const catchUp = (): void => {
    const drawn = live.get();
    // The move may have ended, and been drawn, since this was asked for.
    setSurface((last) => (nearsEdge(drawn, last.drawn) ? { drawn, isMoving: true } : { ...last }));
  };
  useAnimatedReaction(
    () => live.get(),
    (viewport) => {
      const drawn = shown.get();
      if (!drawn || !nearsEdge(viewport, drawn)) return;
      shown.set(null);
      scheduleOnRN(catchUp);
    },
  );

  const settle = (): void => {
    const drawn = live.get();
    setSurface({ drawn, isMoving: false });
    setRested({ ...drawn });
  };

  const glideTo = (viewport: Viewport, duration: number): void => {
    'worklet';
    cancelAnimation(live);
    isGliding.set(true);
    live.set(
      // Reanimated animates nested objects, though its types allow only flat ones.
      withTiming(viewport as never, { duration, easing: EASE_OUT }, (isFinished) => {
        'worklet';
        isGliding.set(false);
        if (isFinished) scheduleOnRN(settle);
      }),
    );
  };

  return { ...surface, rested, live, isGliding, glideTo, settle };
}
