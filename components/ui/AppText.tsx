import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { COLORS, FONT_FAMILIES, FONT_SIZES, MAX_FONT_SCALE } from '@/constants/theme';

interface AppTextProps extends TextProps {
  variant?: keyof typeof styles;
  color?: keyof typeof COLORS;
}

export function AppText({
  variant = 'body',
  color = 'text',
  style,
  ...props
}: AppTextProps): ReactElement {
  return (
    <Text
      maxFontSizeMultiplier={variant === 'title' ? 1.15 : MAX_FONT_SCALE}
      style={[styles[variant], { color: COLORS[color] }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  title: { fontFamily: FONT_FAMILIES.bold, fontSize: FONT_SIZES.title, letterSpacing: -0.6 },
  heading: { fontFamily: FONT_FAMILIES.semibold, fontSize: FONT_SIZES.heading },
  label: { fontFamily: FONT_FAMILIES.semibold, fontSize: FONT_SIZES.body },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: FONT_SIZES.body },
  compactLabel: { fontFamily: FONT_FAMILIES.medium, fontSize: 15 },
  caption: { fontFamily: FONT_FAMILIES.regular, fontSize: FONT_SIZES.caption },
  readout: { fontFamily: FONT_FAMILIES.mono, fontSize: FONT_SIZES.caption },
});
