import type { Category } from '@halal/contracts/businesses';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/icon.tsx';
import { MIN_TOUCH_SIZE, RADIUS, useColors } from '../../ui/theme.ts';
import { CATEGORY_STYLES } from './categories.ts';

/** The content of a map marker. Its transparent frame is the touch target, and holds the shadow on Android. */
export function CategoryPin({ category, isSelected }: { category: Category; isSelected?: boolean }): ReactNode {
  const { color, icon } = CATEGORY_STYLES[category];
  const size = isSelected ? 48 : 32;
  const frameSize = Math.max(MIN_TOUCH_SIZE, size + 8);
  return (
    <View style={[styles.centered, { width: frameSize, height: frameSize }]}>
      <View
        style={[
          styles.centered,
          styles.pin,
          { width: size, height: size, backgroundColor: color, borderColor: useColors().onHero },
        ]}
      >
        <Icon source={icon} size={size / 2} color="onHero" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  pin: { borderRadius: RADIUS.pill, borderWidth: 2, boxShadow: '0 1px 3px rgba(0, 0, 0, 0.3)' },
});
