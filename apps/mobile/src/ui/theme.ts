import type { Tone } from '@health/domain/metrics/ranges';
import { useColorScheme } from 'react-native';

export const space = { none: 0, xs: 4, s: 8, m: 12, l: 16, xl: 24, xxl: 32 } as const;
export const radius = { control: 12, card: 20, round: 999 } as const;
export const MIN_TARGET = 48;

export type Space = keyof typeof space;

const light = {
  ground: '#F1F4F8',
  surface: '#FFFFFF',
  sunken: '#E5EAF1',
  raised: '#FFFFFF',
  text: '#12202F',
  muted: '#4F5E70',
  divider: '#DCE2EA',
  outline: '#7A889A',
  accent: '#0B5CAB',
  accentFill: '#DDEBFA',
  onAccent: '#FFFFFF',
  danger: '#B3261E',
  scrim: '#0B141F99',
  heart: '#BE2A50',
  heartSecond: '#7A3E9D',
  body: '#0A6E8A',
  temperature: '#A64E00',
  activity: '#0B7350',
  sleep: '#4A4FC4',
  food: '#7A6200',
};

export type ColorName = keyof typeof light;

const dark: Record<ColorName, string> = {
  ground: '#0C131C',
  surface: '#17212E',
  sunken: '#222F40',
  raised: '#3A4B62',
  text: '#EDF2F8',
  muted: '#A7B5C6',
  divider: '#2A384A',
  outline: '#7C8CA1',
  accent: '#82BBF7',
  accentFill: '#17324F',
  onAccent: '#06203B',
  danger: '#FF9C94',
  scrim: '#000000B3',
  heart: '#FF8FA8',
  heartSecond: '#CFA5F0',
  body: '#66CBE8',
  temperature: '#FFB26B',
  activity: '#5FD3A5',
  sleep: '#A9ADFF',
  food: '#E2C95C',
};

export interface Theme {
  dark: boolean;
  colors: Record<ColorName, string>;
  tones: Record<Tone, { text: string; fill: string }>;
}

export const themes: Record<'light' | 'dark', Theme> = {
  light: {
    dark: false,
    colors: light,
    tones: {
      neutral: { text: light.muted, fill: light.sunken },
      low: { text: '#14549C', fill: '#E0EDFB' },
      normal: { text: '#14633A', fill: '#DFF3E6' },
      elevated: { text: '#7A4F00', fill: '#FCF0D2' },
      high: { text: '#A3231C', fill: '#FCE6E3' },
    },
  },
  dark: {
    dark: true,
    colors: dark,
    tones: {
      neutral: { text: dark.muted, fill: dark.sunken },
      low: { text: '#9CC9FA', fill: '#1A3350' },
      normal: { text: '#8BDDAB', fill: '#17382D' },
      elevated: { text: '#F3CC72', fill: '#3A331D' },
      high: { text: '#FFA9A1', fill: '#40252B' },
    },
  },
};

export const useTheme = (): Theme => themes[useColorScheme() === 'dark' ? 'dark' : 'light'];
