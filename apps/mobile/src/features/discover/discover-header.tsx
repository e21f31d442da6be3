import { router } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../ui/button.tsx';
import { Icon } from '../../ui/icon.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { COMPACT_MAX_FONT_SCALE, Text } from '../../ui/text.tsx';
import { FLOATING_SHADOW, RADIUS, SCREEN_PADDING, useColors } from '../../ui/theme.ts';
import { Touchable } from '../../ui/touchable.tsx';
import { FilterChipBar } from './filter-chips.tsx';
import { useFilterCount } from './store.ts';

const CONTROL_HEIGHT = 50;

function FilterButton(): ReactNode {
  const filterCount = useFilterCount();
  const { brand } = useColors();
  return (
    <IconButton
      icon={SlidersHorizontal}
      variant="floating"
      size={CONTROL_HEIGHT}
      accessibilityLabel={filterCount > 0 ? `Filters, ${filterCount} on` : 'Filters'}
      onPress={() => router.push('/filters')}
    >
      {filterCount > 0 && (
        <View style={[styles.count, { backgroundColor: brand }]}>
          <Text variant="tag" color="onBrand" maxFontSizeMultiplier={1} style={styles.countText}>
            {filterCount}
          </Text>
        </View>
      )}
    </IconButton>
  );
}

export function DiscoverHeader({ cuisines, cityName }: { cuisines: string[]; cityName: string | null }): ReactNode {
  const { background, surface } = useColors();
  const { top } = useSafeAreaInsets();
  // Fades the map's pins beneath the status bar and the controls.
  const backgroundImage = `linear-gradient(${background}F2, ${background}B3 60%, ${background}00)`;
  return (
    <Column gap={6} style={[styles.header, { paddingTop: top + 8, backgroundImage }]}>
      <Row gap={10} style={styles.controls}>
        <Touchable
          aria-label="Search halal places"
          onPress={() => router.push('/search')}
          style={[styles.search, { backgroundColor: surface }]}
        >
          <Icon source={Search} />
          <Text
            color="textMuted"
            numberOfLines={1}
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            style={styles.searchText}
          >
            {cityName ? `Search around ${cityName}` : 'Search halal places'}
          </Text>
        </Touchable>
        <FilterButton />
      </Row>
      <FilterChipBar cuisines={cuisines} />
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { zIndex: 1, paddingBottom: 6 },
  controls: { paddingHorizontal: SCREEN_PADDING },
  search: {
    flex: 1,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: 16,
    gap: 10,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.pill,
    boxShadow: FLOATING_SHADOW,
  },
  searchText: { flexShrink: 1 },
  count: {
    position: 'absolute',
    top: -2,
    end: -2,
    width: 20,
    height: 20,
    borderRadius: 10,
    alignItems: 'center',
    justifyContent: 'center',
  },
  countText: { fontSize: 11 },
});
