import type { ReactNode } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { FONT_FAMILIES, useColors, type ColorName } from './theme.ts';

const variants = StyleSheet.create({
  amountLarge: { fontFamily: FONT_FAMILIES.extraBold, fontSize: 64, lineHeight: 76, letterSpacing: -2 },
  amount: { fontFamily: FONT_FAMILIES.extraBold, fontSize: 40, lineHeight: 48, letterSpacing: -1 },
  display: { fontFamily: FONT_FAMILIES.extraBold, fontSize: 34, lineHeight: 40, letterSpacing: -0.8 },
  title: { fontFamily: FONT_FAMILIES.extraBold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  section: { fontFamily: FONT_FAMILIES.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  rowTitle: { fontFamily: FONT_FAMILIES.bold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 15, lineHeight: 20 },
  bodyStrong: { fontFamily: FONT_FAMILIES.semibold, fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: FONT_FAMILIES.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: FONT_FAMILIES.semibold, fontSize: 13, lineHeight: 18 },
  tag: { fontFamily: FONT_FAMILIES.bold, fontSize: 12, lineHeight: 16 },
});

export type TextVariant = keyof typeof variants;

/** For a label that cannot wrap and whose container cannot widen. Other small text must scale to 200%. */
export const COMPACT_MAX_FONT_SCALE = 1.4;

/** Text that is already large grows less with the system's text size. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  amountLarge: 1,
  amount: 1.2,
  display: 1.3,
  title: 1.5,
  section: 1.5,
};

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  /** Digits of equal width, for columns of amounts. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  isCentered,
  isTabular,
  style,
  ...props
}: TextProps): ReactNode {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      style={[
        variants[variant],
        { color: colors[color] },
        isCentered ? styles.centered : styles.leading,
        isTabular && styles.tabular,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // React Native mirrors `left` in a right-to-left layout; `auto` would align an Arabic name away from its row.
  leading: { textAlign: 'left' },
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
