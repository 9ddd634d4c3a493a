// The one theme, as Paper and React Navigation each want it.
import { DarkTheme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme } from 'react-native-paper';
import { Colors, Fonts } from '../constants/theme.js';

export const paperTheme = {
  ...MD3DarkTheme,
  fonts: configureFonts({ config: { fontFamily: Fonts.regular, fontWeight: 'normal' } }),
  colors: {
    ...MD3DarkTheme.colors,
    primary: Colors.accentFill,
    onPrimary: Colors.onAccent,
    background: Colors.page,
    surface: Colors.card,
    onSurface: Colors.text,
    outline: Colors.edgeStrong,
    surfaceDisabled: Colors.edge,
    onSurfaceDisabled: Colors.muted,
    error: Colors.error,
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
