// The one theme, as Paper and React Navigation each want it.
import { DarkTheme } from '@react-navigation/native';
import { configureFonts } from 'react-native-paper';
import { Colors, Fonts } from '../constants/theme.js';

// Importing Paper's own dark theme to start from would bundle the whole library.
export const paperTheme = {
  dark: true,
  fonts: configureFonts({ config: { fontFamily: Fonts.regular, fontWeight: 'normal' } }),
  colors: {
    primary: Colors.accentFill,
    onPrimary: Colors.onAccent,
    background: Colors.page,
    surface: Colors.card,
    onSurface: Colors.text,
    outline: Colors.edgeStrong,
    surfaceDisabled: Colors.edge,
    onSurfaceDisabled: Colors.muted,
    error: Colors.error,
    elevation: Object.fromEntries(
      [0, 1, 2, 3, 4, 5].map((level) => [`level${level}`, Colors.card]),
    ),
  },
};

export const navigationTheme = {
  ...DarkTheme,
  colors: {
    primary: Colors.accent,
    background: Colors.page,
    card: Colors.surface,
    text: Colors.text,
    border: Colors.edge,
    notification: Colors.behind,
  },
};
