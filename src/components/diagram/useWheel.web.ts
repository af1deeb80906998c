import { useEffect, useEffectEvent, type RefObject } from 'react';
import type { ViewInstance } from 'react-native';
import type { Point } from '../../core/diagram/types';

const REST_MS = 150;

export function useWheel(
  view: RefObject<ViewInstance | null>,
  onZoom: (factor: number, at: Point) => void,
  onEnd: () => void,
): void {
  const zoom = useEffectEvent(onZoom);
  const end = useEffectEvent(onEnd);
  useEffect(() => {
    const element = view.current as unknown as HTMLElement;
    let timer: number | undefined;
    function turn(event: WheelEvent): void {
      event.preventDefault();
      const { left, top } = element.getBoundingClientRect();
      zoom(Math.exp(-event.deltaY / 400), [event.clientX - left, event.clientY - top]);
      window.clearTimeout(timer);
      timer = window.setTimeout(() => end(), REST_MS);
    }
    element.addEventListener('wheel', turn, { passive: false });
    return () => {
      window.clearTimeout(timer);
      element.removeEventListener('wheel', turn);
    };
  }, [view]);
}
