import type { TextStyle } from 'react-native';

export const colors = {
  primary: '#0F4A2F',
  primaryTint: '#E1F2E8',
  accent: '#5FD08A',
  background: '#F3F6F4',
  backgroundDark: '#07130D',
  surface: '#FFFFFF',
  surfaceMuted: '#F6F8F7',
  surfaceDark: '#11261B',
  glowDark: '#123524',
  border: '#E3E8E5',
  borderDark: '#24402F',
  track: '#E6EBE8',
  gridLine: '#EFF3F1',
  text: '#111827',
  textMuted: '#5B6472',
  textOnPrimary: '#FFFFFF',
  textMutedOnPrimary: '#C6DDD0',
  iconMuted: '#8792A0',
  highlightOnDark: 'rgba(255, 255, 255, 0.12)',
  decorationOnDark: 'rgba(255, 255, 255, 0.07)',
  panelOnPrimary: 'rgba(0, 0, 0, 0.2)',
  scrim: 'rgba(7, 19, 13, 0.6)',
  wood: '#F3DFBA',
  woodRing: '#DCC293',
  bark: '#6B4A2B',
  foliage: '#63BD85',
  foliageLight: '#8FD6A8',
} as const;

/** Each tone's `text` has a contrast of at least 4.5:1 on its `tint` and on white. */
export const tones = {
  primary: { text: colors.primary, fill: colors.primary, tint: '#D8F5E5' },
  stable: { text: '#047857', fill: '#22B573', tint: '#D8F5E5' },
  monitor: { text: '#A84B08', fill: '#F5A524', tint: '#FEF0CD' },
  critical: { text: '#B91C1C', fill: '#E5484D', tint: '#FDE3E3' },
  unassessed: { text: '#5B6472', fill: '#A3ADB8', tint: '#EAEDF0' },
} as const;

export type Tone = keyof typeof tones;

/** Sound velocity in a tomogram, from slowest to fastest. */
export const velocityColors = [
  '#3B5BA9',
  '#6F6BC4',
  '#A765B5',
  '#5FAE82',
  '#C8B262',
  '#A9763F',
  '#7A5230',
] as const;

export const fonts = {
  medium: 'Inter_500Medium',
  mediumItalic: 'Inter_500Medium_Italic',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extraBold: 'Inter_800ExtraBold',
} as const;

export const textStyles = {
  display: { fontFamily: fonts.extraBold, fontSize: 42, lineHeight: 48, letterSpacing: -1 },
  title: { fontFamily: fonts.extraBold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  subtitle: { fontFamily: fonts.extraBold, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  figure: { fontFamily: fonts.extraBold, fontSize: 19, lineHeight: 24, letterSpacing: -0.3 },
  heading: { fontFamily: fonts.extraBold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  button: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 20 },
  bodyStrong: { fontFamily: fonts.bold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 21 },
  control: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 18 },
  label: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18 },
  scientificName: { fontFamily: fonts.mediumItalic, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 16 },
  small: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16 },
} as const satisfies Record<string, TextStyle>;

export const radii = {
  header: 28,
  sheet: 28,
  card: 20,
  control: 14,
  chip: 12,
  badge: 9,
  pill: 999,
};

export const spacing = { screenEdge: 16, betweenCards: 10, insideCard: 14 };

export const sizes = { touchTarget: 48, button: 52, tabBar: 60, maxContentWidth: 640 };

export const shadows = {
  card: '0 2px 8px rgba(15, 74, 47, 0.06)',
  raised: '0 1px 3px rgba(17, 24, 39, 0.16)',
  floating: '0 6px 16px rgba(7, 19, 13, 0.28)',
  bottomBar: '0 -4px 14px rgba(17, 24, 39, 0.06)',
} as const;

/** Centres content and limits its width on tablets. */
export const contentColumn = {
  width: '100%',
  maxWidth: sizes.maxContentWidth,
  alignSelf: 'center',
} as const;
