import { searchCities, type City } from '@halal/contracts/places';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useState, type ReactNode } from 'react';
import { useApiQuery } from '../../data/queries.ts';
import { RowGroup } from '../../ui/card.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { Column } from '../../ui/layout.tsx';
import { QueryView } from '../../ui/query-view.tsx';
import { ListRow } from '../../ui/rows.tsx';
import { SearchField } from '../../ui/search-field.tsx';
import { Text } from '../../ui/text.tsx';
import { useDebouncedValue } from '../../ui/use-debounced-value.ts';

const MAX_QUERY_LENGTH = 100;

function CityList({ cities, onPick }: { cities: City[]; onPick: (city: City) => void }): ReactNode {
  if (cities.length === 0) {
    // The column keeps it at the top, clear of the keyboard.
    return (
      <Column>
        <EmptyState icon={MapPinOff} title="No city found" message="Check the spelling, or try a larger town." />
      </Column>
    );
  }
  return (
    <RowGroup>
      {cities.map((city) => (
        <ListRow key={city.id} icon={MapPin} title={city.name} subtitle={city.region} onPress={() => onPick(city)} />
      ))}
    </RowGroup>
  );
}

/** For the body of a `Screen`. */
export function CityPicker({ onPick }: { onPick: (city: City) => void }): ReactNode {
  const [text, setText] = useState('');
  const searchText = useDebouncedValue(text.trim());
  const query = useApiQuery(['cities', searchText], (client, options) => searchCities(client, searchText, options), {
    isSuperseding: true,
  });

  return (
    <>
      <SearchField placeholder="Search for a city" value={text} onChange={setText} maxLength={MAX_QUERY_LENGTH} />
      <QueryView query={query}>{(page) => <CityList cities={page.items} onPick={onPick} />}</QueryView>
      <Text variant="caption" color="textMuted" isCentered>
        City names: GeoNames, CC BY
      </Text>
    </>
  );
}
