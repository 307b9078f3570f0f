import type { GoalColor } from '@Types/entities';

/** One hue in each of its uses. Editors and cards take the tone of their goal. */
export interface Tone {
  ring: string;
  track: string;
  text: string;
  fill: string;
  onFill: string;
  tint: string;
}

export interface Theme {
  isDark: boolean;
  background: string;
  card: string;
  text: string;
  quiet: string;
  danger: string;
  line: string;
  sidebar: string;
  accent: Tone;
  goals: Record<GoalColor, Tone>;
}

/** The same in both themes. */
export const FIXED_COLORS = {
  accent: '#405DF0',
  accentGlow: '0 0 10px rgba(64, 93, 240, 0.8)',
  selection: '#266BEB',
  dangerFill: '#C4282F',
  onFill: '#FFFFFF',
  tabBar: '#3B3B3B',
  tabQuiet: '#B4B6B7',
  toast: '#1C1E1F',
  toastAction: '#9DB0FF',
  scrim: 'rgba(0, 0, 0, 0.55)',
  shadow: '0 8px 30px rgba(0, 0, 0, 0.3)',
  hover: 'inset 0 0 0 999px rgba(128, 132, 140, 0.12)',
} as const;

export const FONTS = {
  medium: 'FamiljenGrotesk-Medium',
  bold: 'FamiljenGrotesk-SemiBold',
} as const;

export const MAX_TEXT_SCALE = 2;

export const RADIUS = { overlay: 20, card: 15, field: 10, pill: 999 } as const;

export const SIZE = {
  /** The smallest thing a thumb is asked to hit. */
  target: 44,
  gutter: 10,
  wideGutter: 24,
  gap: 8,
  tabBar: 60,
  wideFrom: 900,
  sidebar: 220,
  column: 720,
  fullColumn: 1100,
} as const;

const GOAL_HUES: Record<GoalColor, [dark: string, lightRing: string, lightText: string]> = {
  red: ['#FF8D85', '#EE5552', '#C72D31'],
  orange: ['#FF9645', '#D56E00', '#A35300'],
  yellow: ['#F7D22A', '#A28700', '#7C6700'],
  lime: ['#A4E238', '#699700', '#4F7300'],
  green: ['#2FCA6F', '#009F50', '#00793C'],
  teal: ['#3CD9C4', '#009B8B', '#00776A'],
  sky: ['#4BCAFC', '#0095C1', '#007295'],
  blue: ['#86ACFF', '#5784F1', '#3A63CD'],
  violet: ['#C399FF', '#A56FE9', '#844CC4'],
  pink: ['#FF84C7', '#D85EA3', '#B23B81'],
  brown: ['#CBA688', '#A68266', '#846247'],
  slate: ['#AEB9C4', '#808A95', '#606A74'],
};

const toneOf = (ring: string, text: string, onFill: string): Tone => ({
  ring,
  track: `${ring}38`,
  tint: `${ring}1F`,
  text,
  fill: text,
  onFill,
});

const goalTones = (isDark: boolean): Record<GoalColor, Tone> =>
  Object.fromEntries(
    Object.entries(GOAL_HUES).map(([color, [dark, ring, text]]) => [
      color,
      isDark ? toneOf(dark, dark, '#151616') : toneOf(ring, text, FIXED_COLORS.onFill),
    ]),
  ) as Record<GoalColor, Tone>;

const accentTone = (text: string): Tone => ({
  ...toneOf(text, text, FIXED_COLORS.onFill),
  fill: FIXED_COLORS.accent,
});

export const DARK_THEME: Theme = {
  isDark: true,
  background: '#303334',
  card: '#3F4145',
  text: '#FFFFFF',
  quiet: '#B4B6B7',
  danger: '#FF9A91',
  line: 'rgba(255, 255, 255, 0.13)',
  sidebar: '#3B3B3B',
  accent: accentTone('#9DB0FF'),
  goals: goalTones(true),
};

export const LIGHT_THEME: Theme = {
  isDark: false,
  background: '#FFFFFF',
  card: '#F1F1F0',
  text: '#303334',
  quiet: '#63676A',
  danger: '#C4282F',
  line: 'rgba(48, 51, 52, 0.13)',
  sidebar: '#F1F1F0',
  accent: accentTone('#405DF0'),
  goals: goalTones(false),
};
