import { CATEGORIES } from '@halal/contracts/businesses';
import { formatCuisine } from '@halal/domain/cuisines';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '../../ui/chip.tsx';
import { SCREEN_PADDING } from '../../ui/theme.ts';
import { CATEGORY_STYLES } from '../businesses/categories.ts';
import { TOGGLE_FILTERS } from './filter-options.ts';
import { useDiscoverState } from './store.ts';

/** With `isCollapsing`, a selected chip hides the others, which brings the next group into view. */
export function CategoryChips({ isCollapsing }: { isCollapsing?: boolean }): ReactNode {
  const selectedCategory = useDiscoverState((state) => state.filters.category);
  const setFilters = useDiscoverState((state) => state.setFilters);
  return (isCollapsing && selectedCategory ? [selectedCategory] : CATEGORIES).map((category) => (
    <Chip
      key={category}
      label={CATEGORY_STYLES[category].pluralLabel}
      icon={CATEGORY_STYLES[category].icon}
      isSelected={category === selectedCategory}
      onPress={() => setFilters({ category: category === selectedCategory ? undefined : category })}
    />
  ));
}

export function CuisineChips({ cuisines }: { cuisines: string[] }): ReactNode {
  const selectedCuisine = useDiscoverState((state) => state.filters.cuisine);
  const setFilters = useDiscoverState((state) => state.setFilters);
  // The selected cuisine keeps its chip even where nothing nearby serves it.
  const isSelectedMissing = selectedCuisine !== undefined && !cuisines.includes(selectedCuisine);
  return (isSelectedMissing ? [selectedCuisine, ...cuisines] : cuisines).map((cuisine) => (
    <Chip
      key={cuisine}
      label={formatCuisine(cuisine)}
      isSelected={cuisine === selectedCuisine}
      onPress={() => setFilters({ cuisine: cuisine === selectedCuisine ? undefined : cuisine })}
    />
  ));
}

export function FilterChipBar({ cuisines }: { cuisines: string[] }): ReactNode {
  const filters = useDiscoverState((state) => state.filters);
  const setFilters = useDiscoverState((state) => state.setFilters);
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.content}
    >
      {TOGGLE_FILTERS.filter(({ name, isPrimary }) => isPrimary || filters[name]).map(({ name, label, icon }) => (
        <Chip
          key={name}
          label={label}
          icon={icon}
          isSelected={filters[name] === true}
          onPress={() => setFilters({ [name]: !filters[name] })}
        />
      ))}
      <CategoryChips isCollapsing />
      <CuisineChips cuisines={cuisines} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0 },
  content: { gap: 8, paddingHorizontal: SCREEN_PADDING, paddingVertical: 4 },
});
