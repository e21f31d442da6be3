import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type IconSource } from './icon.tsx';
import { Text } from './text.tsx';
import { FLOATING_SHADOW, MIN_TOUCH_SIZE, RADIUS, useColors, type ColorName } from './theme.ts';
import { Touchable } from './touchable.tsx';

const BUTTON_COLORS = {
  primary: { foreground: 'onBrand', background: 'brand' },
  secondary: { foreground: 'text', background: 'surfaceMuted' },
  danger: { foreground: 'danger', background: 'dangerSoft' },
  inverse: { foreground: 'background', background: 'text' },
  onDark: { foreground: 'hero', background: 'onHero' },
  plain: { foreground: 'brand', background: null },
} satisfies Record<string, { foreground: ColorName; background: ColorName | null }>;

interface ButtonProps {
  label: string;
  /** May be omitted only while `isDisabled`. */
  onPress?: () => unknown;
  variant?: keyof typeof BUTTON_COLORS;
  icon?: IconSource;
  isCompact?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
  /** When `label` alone is ambiguous, such as one "Donate" among several. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isBusy,
  isDisabled,
  accessibilityLabel,
  style,
}: ButtonProps): ReactNode {
  const colors = useColors();
  const { foreground, background } = BUTTON_COLORS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={() => {
        if (!isBusy) onPress?.();
      }}
      style={[styles.button, isCompact && styles.compact, background && { backgroundColor: colors[background] }, style]}
    >
      {isBusy && <ActivityIndicator color={colors[foreground]} />}
      {icon && !isBusy && <Icon source={icon} color={foreground} size={isCompact ? 18 : 20} />}
      <Text variant={isCompact ? 'bodyStrong' : 'rowTitle'} color={foreground} isCentered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps {
  icon: IconSource;
  accessibilityLabel: string;
  onPress: () => unknown;
  /** `floating` sits above the map or a photo. */
  variant?: 'outlined' | 'floating' | 'plain';
  color?: ColorName;
  isFilled?: boolean;
  isSelected?: boolean;
  isDisabled?: boolean;
  size?: number;
  /** Drawn over the button, such as a count. */
  children?: ReactNode;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'outlined',
  color,
  isFilled,
  isSelected,
  isDisabled,
  size = MIN_TOUCH_SIZE,
  children,
}: IconButtonProps): ReactNode {
  const colors = useColors();
  const variantStyles: Record<typeof variant, ViewStyle> = {
    outlined: { backgroundColor: colors.surface, borderColor: colors.border, borderWidth: 1 },
    floating: { backgroundColor: colors.surface, boxShadow: FLOATING_SHADOW },
    plain: {},
  };
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.iconButton, { width: size, height: size }, variantStyles[variant]]}
    >
      <Icon source={icon} color={color} isFilled={isFilled} />
      {children}
    </Touchable>
  );
}

/** A short text action inside a card or beside a heading. Its touch area extends past the text. */
export function TextButton({
  label,
  onPress,
  accessibilityLabel,
  color = 'brand',
}: Pick<ButtonProps, 'label' | 'accessibilityLabel'> & { onPress: () => unknown; color?: ColorName }): ReactNode {
  return (
    <Touchable aria-label={accessibilityLabel ?? label} onPress={() => onPress()} style={styles.textButton}>
      <Text variant="captionStrong" color={color} style={styles.textButtonLabel}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 54,
    paddingHorizontal: 24,
    paddingVertical: 8,
    borderRadius: RADIUS.pill,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 18 },
  label: { flexShrink: 1 },
  iconButton: { borderRadius: RADIUS.pill, alignItems: 'center', justifyContent: 'center' },
  textButton: { paddingVertical: 13, marginVertical: -13, paddingHorizontal: 8, marginHorizontal: -8 },
  textButtonLabel: { fontSize: 14 },
});
