// Every colour, space and type size in the app. LOOK.md says how they are used.

export const Colors = {
  page: '#000000',
  surface: '#1A1A1A',
  card: '#242424',
  edge: '#2A2A2A',
  edgeStrong: '#3A3A3A',
  edgeInput: '#707070',
  text: '#FFFFFF',
  secondary: '#B0B0B0',
  muted: '#9A9A9A',
  accentFill: '#8B5CF6',
  accentDeep: '#7C3AED',
  accent: '#A78BFA',
  onAccent: '#000000',
  ahead: '#34D399',
  behind: '#FBBF24',
  error: '#F87171',
  run: '#60A5FA',
  strength: '#F472B6',
  scrim: '#000000B8',
};

/** A colour token at an opacity from 0 to 1, for the wash behind its own text or icon. */
export const tint = (tone, opacity = 0.12) =>
  Colors[tone] +
  Math.round(opacity * 255)
    .toString(16)
    .padStart(2, '0');

export const Spacing = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32, huge: 48 };
export const Radius = { cell: 8, input: 12, card: 16, hero: 20, pill: 999 };
export const Size = { touch: 44, control: 48, column: 520 };
export const MOTION_MS = 200;

export const Fonts = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

export const Type = {
  clock: { fontFamily: Fonts.bold, fontSize: 104, letterSpacing: -3 },
  hero: { fontFamily: Fonts.bold, fontSize: 44, lineHeight: 52, letterSpacing: -1 },
  display: { fontFamily: Fonts.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.3 },
  figure: { fontFamily: Fonts.bold, fontSize: 24, lineHeight: 30 },
  title: { fontFamily: Fonts.semibold, fontSize: 18, lineHeight: 24 },
  heading: { fontFamily: Fonts.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: Fonts.regular, fontSize: 16, lineHeight: 22 },
  small: { fontFamily: Fonts.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: Fonts.regular, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: Fonts.semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
};

export const SessionLook = {
  run: { icon: 'run', tone: 'run' },
  compromisedRun: { icon: 'flame', tone: 'behind' },
  stations: { icon: 'wallBall', tone: 'accent' },
  strength: { icon: 'barbell', tone: 'strength' },
  recovery: { icon: 'leaf', tone: 'ahead' },
  mixed: { icon: 'shuffle', tone: 'accent' },
};

export const CategoryLook = {
  run: SessionLook.run,
  station: SessionLook.stations,
  strength: SessionLook.strength,
  conditioning: SessionLook.compromisedRun,
  mobility: SessionLook.recovery,
};

export const PhaseTone = {
  base: 'run',
  build: 'accent',
  specific: 'behind',
  taper: 'ahead',
  recovery: 'secondary',
};
