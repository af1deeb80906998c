export type Tone = 'good' | 'warning' | 'severe' | 'info';

export type Palette = {
  isDark: boolean;
  band: string;
  onBand: string;
  accent: string;
  onAccent: string;
  page: string;
  tray: string;
  card: string;
  text: string;
  secondary: string;
  divider: string;
  outline: string;
  scrim: string;
  shadow: string;
  tones: Record<Tone, { fill: string; border: string; text: string }>;
  map: { ground: string; zoneEven: string; zoneOdd: string; zoneLabel: string; ringFill: string };
};

export const LIGHT: Palette = {
  isDark: false,
  band: '#911f27',
  onBand: '#ffffff',
  accent: '#630a10',
  onAccent: '#ffffff',
  page: '#f6f2ee',
  tray: '#faf8f6',
  card: '#ffffff',
  text: '#111111',
  secondary: '#70625c',
  divider: '#ece7e3',
  outline: '#d6d6d6',
  scrim: '#323232c4',
  shadow: '#a6adc947',
  tones: {
    good: { fill: '#dcfce7', border: '#86efac', text: '#166534' },
    warning: { fill: '#fff7d6', border: '#e7d79d', text: '#5b4a08' },
    severe: { fill: '#fee2e2', border: '#fca5a5', text: '#991b1b' },
    info: { fill: '#dbeafe', border: '#93c5fd', text: '#1e3a8a' },
  },
  map: {
    ground: '#f6f2ee',
    zoneEven: '#efebe7',
    zoneOdd: '#ffffff',
    zoneLabel: '#70625c',
    ringFill: '#ffffff',
  },
};

export const DARK: Palette = {
  isDark: true,
  band: '#4a1217',
  onBand: '#f3eeea',
  accent: '#f0a3a8',
  onAccent: '#2b0609',
  page: '#151211',
  tray: '#1b1716',
  card: '#262120',
  text: '#f3eeea',
  secondary: '#b5a9a2',
  divider: '#38312e',
  outline: '#574d49',
  scrim: '#00000099',
  shadow: '#00000066',
  tones: {
    good: { fill: '#12291b', border: '#24623a', text: '#9be8b4' },
    warning: { fill: '#332a0b', border: '#6b5a1c', text: '#f5df91' },
    severe: { fill: '#3a1515', border: '#7d2b2b', text: '#fcb9b9' },
    info: { fill: '#15233d', border: '#2d4a80', text: '#b7d3fd' },
  },
  map: {
    ground: '#151211',
    zoneEven: '#231f1d',
    zoneOdd: '#181514',
    zoneLabel: '#9a8e87',
    ringFill: '#151211',
  },
};
