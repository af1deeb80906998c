import type { RefObject } from 'react';
import type { ViewInstance } from 'react-native';
import type { Point } from '../../core/diagram/types';

/** Phones have no wheel; see the web sibling. */
export function useWheel(
  _view: RefObject<ViewInstance | null>,
  _onZoom: (factor: number, at: Point) => void,
  _onEnd: () => void,
): void {}
