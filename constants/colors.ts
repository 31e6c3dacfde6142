import type { CONTEXT_COLOURS } from '@/lib/schedule/schema';

export type Tone = 'primary' | 'flash' | 'vibration' | 'sound' | 'success' | 'warning' | 'danger';

export interface ToneColors {
  foreground: string;
  background: string;
}

const BRAND_COLORS = {
  accent: '#FF6584',
  hero: '#5B1A57',
  onHero: '#FFFFFF',
  onHeroSecondary: '#EBD7E9',
  heroDivider: '#84507F',
  phoneCalls: '#1B8A4C',
};

const LIGHT_TONES: Record<Tone, ToneColors> = {
  primary: { foreground: '#5B1A57', background: '#F3EDF3' },
  flash: { foreground: '#B8305A', background: '#FFE9EE' },
  vibration: { foreground: '#6A3FC0', background: '#EFE9FC' },
  sound: { foreground: '#0B6E8A', background: '#E0F3F8' },
  success: { foreground: '#15703A', background: '#DCFCE7' },
  warning: { foreground: '#92500A', background: '#FEF3C7' },
  danger: { foreground: '#B91C1C', background: '#FEE2E2' },
};

const DARK_TONES: Record<Tone, ToneColors> = {
  primary: { foreground: '#E9B3E4', background: '#383852' },
  flash: { foreground: '#FF95AA', background: '#46303F' },
  vibration: { foreground: '#C3ADFF', background: '#39345C' },
  sound: { foreground: '#7FD6EE', background: '#27404F' },
  success: { foreground: '#86EFAC', background: '#1F3D33' },
  warning: { foreground: '#FCD34D', background: '#453A25' },
  danger: { foreground: '#FCA5A5', background: '#4A2A33' },
};

export const LIGHT_COLORS = {
  ...BRAND_COLORS,
  background: '#FFFFFF',
  card: '#FFFFFF',
  subtle: '#FAF7FA',
  inset: '#F3EDF3',
  raised: '#FFFFFF',
  border: '#E3D8E3',
  inputBorder: '#9E849D',
  divider: '#F0E9F0',
  text: '#1E1E2E',
  textSecondary: '#745572',
  primary: '#5B1A57',
  onPrimary: '#FFFFFF',
  rightEar: '#C81E1E',
  leftEar: '#1D56D8',
  ripple: 'rgba(158, 132, 157, 0.24)',
  shadow: 'rgba(61, 15, 58, 0.2)',
  backdrop: 'rgba(19, 16, 31, 0.55)',
  tones: LIGHT_TONES,
};

export type Colors = typeof LIGHT_COLORS;

export const DARK_COLORS: Colors = {
  ...BRAND_COLORS,
  background: '#1E1E2E',
  card: '#2A2A3E',
  subtle: '#252538',
  inset: '#32324A',
  raised: '#4A4A68',
  border: '#3D3D56',
  inputBorder: '#8585A3',
  divider: '#35354D',
  text: '#FAF7FA',
  textSecondary: '#C8B4C7',
  primary: '#E9B3E4',
  onPrimary: '#3D0F3A',
  rightEar: '#FF9494',
  leftEar: '#93BBFF',
  ripple: 'rgba(158, 132, 157, 0.24)',
  shadow: 'rgba(0, 0, 0, 0.35)',
  backdrop: 'rgba(0, 0, 0, 0.65)',
  tones: DARK_TONES,
};

export const CONTEXT_TONES: Record<(typeof CONTEXT_COLOURS)[number], Tone> = {
  plum: 'primary',
  coral: 'flash',
  violet: 'vibration',
  teal: 'sound',
  green: 'success',
  amber: 'warning',
};
