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

function luminance(hex: string): number {
  const [red, green, blue] = [1, 3, 5].map((at) => {
    const level = parseInt(hex.slice(at, at + 2), 16) / 255;
    return level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** Black or white, whichever reads better. On any colour, one of them reaches 4.5:1. */
export function inkOn(colour: string): string {
  return luminance(colour) > 0.179 ? '#000000' : '#ffffff';
}
