import { DEFAULT_RADIUS_KM, MAX_RADIUS_KM, MIN_RADIUS_KM } from '@halal/contracts/discover';
import { router } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, TextButton } from '../../ui/button.tsx';
import { RowGroup } from '../../ui/card.tsx';
import { Field } from '../../ui/field.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { ListRow, SwitchRow } from '../../ui/rows.tsx';
import { goBack } from '../../ui/screen.tsx';
import { SectionHeader } from '../../ui/section-header.tsx';
import { SegmentedControl } from '../../ui/segmented-control.tsx';
import { SCREEN_PADDING, useColors } from '../../ui/theme.ts';
import { CategoryChips, CuisineChips } from './filter-chips.tsx';
import { TOGGLE_FILTERS } from './filter-options.ts';
import type { Origin } from './origin.ts';
import { useFeed } from './queries.ts';
import { useDiscoverState } from './store.ts';
import { WithOrigin } from './with-origin.tsx';

const RADIUS_CHOICES = [MIN_RADIUS_KM, 2, 5, DEFAULT_RADIUS_KM, 25, MAX_RADIUS_KM].map((value) => ({
  value,
  label: String(value),
}));

function FilterForm({ origin }: { origin: Origin }): ReactNode {
  const { filters, radiusKm, setFilters, setRadius, clearFilters } = useDiscoverState((state) => state);
  const cuisines = useFeed(origin).data?.cuisines ?? [];
  const { background, border } = useColors();
  const { bottom } = useSafeAreaInsets();

  function resetForm(): void {
    clearFilters();
    setRadius(DEFAULT_RADIUS_KM);
  }

  // A native form sheet lays out one header and one scroll view; `collapsable` keeps the header a single view.
  return (
    <>
      <Column collapsable={false} style={[styles.header, { backgroundColor: background, borderColor: border }]}>
        <SectionHeader title="Filters">
          <TextButton label="Reset" onPress={resetForm} />
          <Button label="Done" isCompact onPress={goBack} style={styles.done} />
        </SectionHeader>
      </Column>
      <ScrollView
        nestedScrollEnabled
        style={{ backgroundColor: background }}
        contentContainerStyle={[styles.content, { paddingBottom: bottom + 24 }]}
      >
        <RowGroup>
          <ListRow
            icon={MapPin}
            title={origin.cityName ? `Around ${origin.cityName}` : 'Around you'}
            subtitle="Look in another city"
            onPress={() => router.replace('/city')}
          />
        </RowGroup>
        <Field label="Distance in km">
          <SegmentedControl choices={RADIUS_CHOICES} value={radiusKm} onChange={setRadius} />
        </Field>
        <RowGroup>
          {TOGGLE_FILTERS.map(({ name, label, icon }) => (
            <SwitchRow
              key={name}
              title={label}
              icon={icon}
              value={filters[name] === true}
              onChange={(value) => setFilters({ [name]: value })}
            />
          ))}
        </RowGroup>
        <Field label="Category">
          <Row isWrapping>
            <CategoryChips />
          </Row>
        </Field>
        {(cuisines.length > 0 || filters.cuisine !== undefined) && (
          <Field label="Cuisine">
            <Row isWrapping>
              <CuisineChips cuisines={cuisines} />
            </Row>
          </Field>
        )}
      </ScrollView>
    </>
  );
}

export function FiltersScreen(): ReactNode {
  return <WithOrigin>{(origin) => <FilterForm origin={origin} />}</WithOrigin>;
}

const styles = StyleSheet.create({
  header: { padding: SCREEN_PADDING, paddingBottom: 12, borderBottomWidth: 1 },
  done: { marginStart: 8 },
  content: { gap: 20, padding: SCREEN_PADDING },
});
