import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconSource } from './icon.tsx';
import { Text } from './text.tsx';
import { RADIUS, useColors } from './theme.ts';
import { Touchable } from './touchable.tsx';

interface ChipProps {
  label: string;
  icon?: IconSource;
  isSelected: boolean;
  onPress: () => void;
}

export function Chip({ label, icon, isSelected, onPress }: ChipProps): ReactNode {
  const colors = useColors();
  const foreground = isSelected ? 'onBrand' : 'text';
  const selectionStyle = isSelected
    ? { backgroundColor: colors.brand, borderColor: colors.brand }
    : { backgroundColor: colors.surface, borderColor: colors.border };
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      hitSlop={4}
      onPress={onPress}
      style={[styles.chip, selectionStyle]}
    >
      {icon && <Icon source={icon} size={16} color={foreground} />}
      <Text variant="captionStrong" color={foreground} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: 38,
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: 4,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  label: { fontSize: 14, flexShrink: 1 },
});
