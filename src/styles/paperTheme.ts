import { DarkTheme, type Theme } from '@react-navigation/native';
import { MD3DarkTheme, type MD3Theme } from 'react-native-paper';
import { palette } from './tokens';

export const paperTheme: MD3Theme = {
  ...MD3DarkTheme,
  colors: {
    ...MD3DarkTheme.colors,
    primary: palette.sky,
    onPrimary: palette.night,
    background: palette.night,
    surface: palette.panel,
    surfaceVariant: palette.lifted,
    onSurface: palette.chalk,
    onSurfaceVariant: palette.mist,
    outline: palette.ash,
    error: palette.stop,
  },
};

export const navigationTheme: Theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, primary: palette.sky, background: palette.night, card: palette.night },
};
