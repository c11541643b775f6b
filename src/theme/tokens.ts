export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = 8;
export const touchTarget = 44;
export const floatingShadow = '0 4px 16px rgba(14, 16, 40, 0.2)';

export const fonts = {
  figure: 'Poppins_700Bold',
  heading: 'Montserrat_600SemiBold',
  text: 'Outfit_400Regular',
  strong: 'Outfit_600SemiBold',
} as const;

export const typeScale = {
  figure: { fontFamily: fonts.figure, fontSize: 36, lineHeight: 46 },
  figureSmall: { fontFamily: fonts.figure, fontSize: 22, lineHeight: 30 },
  display: { fontFamily: fonts.heading, fontSize: 28, lineHeight: 34 },
  title: { fontFamily: fonts.heading, fontSize: 20, lineHeight: 26 },
  heading: { fontFamily: fonts.heading, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: fonts.text, fontSize: 16, lineHeight: 22 },
  strong: { fontFamily: fonts.strong, fontSize: 16, lineHeight: 22 },
  small: { fontFamily: fonts.text, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: fonts.strong, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.strong, fontSize: 12, lineHeight: 16 },
} as const;

const grounds = {
  light: {
    background: '#F5F5FA',
    surface: '#FFFFFF',
    raised: '#EAEAF3',
    border: '#DCDCE8',
    outline: '#85869C',
    text: '#191A2E',
    muted: '#565870',
    scrim: 'rgba(14, 16, 24, 0.5)',
  },
  dark: {
    background: '#0E1018',
    surface: '#181B27',
    raised: '#262A3C',
    border: '#2E3347',
    outline: '#6C728C',
    text: '#F1F2F8',
    muted: '#A9AEC4',
    scrim: 'rgba(0, 0, 0, 0.7)',
  },
};

/** `text` is readable on `fill` (a card or banner) and on `badge`. `mark` is for dots and bars. */
const statusTones = {
  light: {
    covered: { text: '#12612F', mark: '#1A9850', fill: '#E9F7EE', badge: '#CBEBD6', border: '#9DD3B0' },
    danger: { text: '#A91B1B', mark: '#E02424', fill: '#FDF0EF', badge: '#FBDAD8', border: '#F0B0AC' },
    attention: { text: '#784A00', mark: '#BF7900', fill: '#FFF7E3', badge: '#FBE5B0', border: '#E8C675' },
  },
  dark: {
    covered: { text: '#7EDDA0', mark: '#7EDDA0', fill: '#12271D', badge: '#1A3F2B', border: '#27573B' },
    danger: { text: '#FFA3A0', mark: '#FF7B76', fill: '#2C171B', badge: '#522024', border: '#6E2D31' },
    attention: { text: '#F6C965', mark: '#F6C965', fill: '#292113', badge: '#453514', border: '#644D1D' },
  },
};

export const accents = {
  indigo: {
    light: { accent: '#3730A3', accentSoft: '#E6E5FA', gradient: ['#2F2A8F', '#5149D6'] },
    dark: { accent: '#ADB4FF', accentSoft: '#272B55', gradient: ['#3B36AE', '#5750DA'] },
  },
  ocean: {
    light: { accent: '#075A98', accentSoft: '#DDEDFA', gradient: ['#08457A', '#0A6AB4'] },
    dark: { accent: '#84C7FA', accentSoft: '#15324D', gradient: ['#0A4F8A', '#0A6AB4'] },
  },
  plum: {
    light: { accent: '#7A218C', accentSoft: '#F4E3F8', gradient: ['#5A1A70', '#9432A8'] },
    dark: { accent: '#E3AAF2', accentSoft: '#3C2249', gradient: ['#6B2083', '#9A36AE'] },
  },
  graphite: {
    light: { accent: '#323C50', accentSoft: '#E1E5EE', gradient: ['#222A3A', '#4C5972'] },
    dark: { accent: '#C5CEE0', accentSoft: '#2C3447', gradient: ['#3B465C', '#57647F'] },
  },
} as const;

const onGradient = { onGradient: '#FFFFFF', onGradientMuted: '#EEEEFC' };

const dotColors = ['#6D6AF0', '#1E90D6', '#B455D4', '#1499AD', '#D9529F', '#7885A3', '#8F62E8', '#3F73E8'];

export type Scheme = keyof typeof grounds;
export type AccentName = keyof typeof accents;
export type TextVariant = keyof typeof typeScale;

export function buildTheme(scheme: Scheme, accentName: AccentName) {
  const { gradient, ...accent } = accents[accentName][scheme];
  const colors = { ...grounds[scheme], ...accent, ...onGradient };
  const tones = {
    neutral: {
      text: colors.muted,
      mark: colors.outline,
      fill: colors.surface,
      badge: colors.raised,
      border: colors.border,
    },
    accent: {
      text: colors.accent,
      mark: colors.accent,
      fill: colors.accentSoft,
      badge: colors.accentSoft,
      border: colors.accentSoft,
    },
    ...statusTones[scheme],
  };
  return { dark: scheme === 'dark', key: `${scheme}-${accentName}`, colors, tones, gradient };
}

export type Theme = ReturnType<typeof buildTheme>;
export type Tone = keyof Theme['tones'];

/** The same format gets the same dot on every device, however it is spaced or capitalised. */
export function formatColor(format: string) {
  const letters = [...format.toLowerCase().replace(/\s/g, '')];
  // With this multiplier, no two of the eight commonest formats share a colour.
  const hash = letters.reduce((sum, letter) => (sum * 518 + letter.charCodeAt(0)) % 1009, 0);
  return dotColors[hash % dotColors.length];
}

export const accentNames = Object.keys(accents) as AccentName[];

export const accentNamed = (name: string) => accentNames.find((known) => known === name) ?? 'indigo';
