import { DarkTheme, type Theme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, type MD3Theme } from 'react-native-paper';

import { COLORS, FONT_FAMILIES } from '@/constants/theme';

export const PAPER_THEME: MD3Theme = {
  ...MD3DarkTheme,
  fonts: configureFonts({ config: { fontFamily: FONT_FAMILIES.regular } }),
  colors: {
    ...MD3DarkTheme.colors,
    primary: COLORS.link,
    onPrimary: COLORS.background,
    background: COLORS.background,
    surface: COLORS.surface,
    surfaceVariant: COLORS.control,
    onSurface: COLORS.text,
    onSurfaceVariant: COLORS.textMuted,
    outline: COLORS.divider,
    error: COLORS.error,
    backdrop: COLORS.scrim,
  },
};

export const NAVIGATION_THEME: Theme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: COLORS.link,
    background: COLORS.background,
    card: COLORS.background,
    text: COLORS.text,
    border: COLORS.divider,
  },
};
