import type { Line } from '../core/network/types';
import type { Palette } from './palettes';

// These lines' own colours vanish on a dark ground, so they are drawn lighter there.
const ON_DARK: Record<string, string> = {
  northern: '#e8e4e1',
  piccadilly: '#5673ff',
  metropolitan: '#d6368f',
  elizabeth: '#9a72dd',
  district: '#15994a',
  weaver: '#b5648f',
  liberty: '#8e9294',
  mildmay: '#1c8cc2',
};

/** The colour in which to draw a line, as a stroke, a dot or a badge. */
export function lineColour(line: Pick<Line, 'id' | 'colour'>, palette: Palette): string {
  return (palette.isDark ? ON_DARK[line.id] : undefined) ?? line.colour;
}
