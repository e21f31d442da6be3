import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Icon, type IconSource } from './icon.tsx';
import { Row } from './layout.tsx';
import { Text } from './text.tsx';
import { RADIUS, useColors } from './theme.ts';
import { Touchable } from './touchable.tsx';
import { useIsLargeText } from './use-is-large-text.ts';

/** From this window width, four tiles of equal width fit their labels on one line. */
const EQUAL_TILES_WINDOW_WIDTH = 375;

interface ActionTileProps {
  label: string;
  icon: IconSource;
  onPress: () => unknown;
  isSelected?: boolean;
  isIconFilled?: boolean;
}

export function ActionTile({ label, icon, onPress, isSelected, isIconFilled }: ActionTileProps): ReactNode {
  const colors = useColors();
  const minWidth = useWindowDimensions().width >= EQUAL_TILES_WINDOW_WIDTH ? '23%' : '18%';
  const isLargeText = useIsLargeText();
  const selectionStyle = isSelected
    ? { backgroundColor: colors.brandSoft, borderColor: colors.brandSoft }
    : { backgroundColor: colors.surface, borderColor: colors.border };
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      onPress={() => onPress()}
      style={[styles.tile, selectionStyle, isLargeText ? styles.halfWidth : { minWidth }]}
    >
      <Icon source={icon} color="brand" isFilled={isIconFilled} />
      <Text variant="captionStrong" isCentered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

/** Tiles share one line, and wrap when their labels need more room. */
export function ActionTileRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <Row isWrapping style={styles.row}>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'stretch' },
  tile: {
    flexGrow: 1,
    minHeight: 66,
    paddingHorizontal: 4,
    paddingVertical: 8,
    gap: 6,
    borderRadius: RADIUS.input,
    borderWidth: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
  halfWidth: { minWidth: '48%' },
  label: { fontSize: 12 },
});
