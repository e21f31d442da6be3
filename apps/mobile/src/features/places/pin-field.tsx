import type { Category } from '@halal/contracts/businesses';
import { geocodeAddress } from '@halal/contracts/places';
import type { Coordinates } from '@halal/domain/distance';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useUserScope } from '../../data/scope.ts';
import { useAction } from '../../data/use-action.ts';
import { createRegion, type MapHandle, type MapRegion } from '../../device/map.ts';
import { Button } from '../../ui/button.tsx';
import { Field } from '../../ui/field.tsx';
import { RADIUS, useColors } from '../../ui/theme.ts';
import { CategoryPin } from '../businesses/category-pin.tsx';
import { getCityStore } from './city-store.ts';

const STREET_SPAN_DEGREES = 0.005;
const CITY_SPAN_DEGREES = 0.06;
const WORLD_REGION: MapRegion = { lat: 35, lng: 20, latDelta: 80, lngDelta: 100 };

interface PinFieldProps {
  /** The text of the form's address field. */
  address: string;
  category?: Category;
  value: Coordinates | null;
  onChange: (position: Coordinates) => void;
  error?: string;
}

/** Sets a position from a street-level match of `address`, or by a tap on the map. It never reads the user's position. */
export function PinField({ address, category = 'other', value, onChange, error }: PinFieldProps): ReactNode {
  const scope = useUserScope();
  const { MapView, Marker } = scope.services.map;
  const mapRef = useRef<MapHandle>(null);
  const [lookupNote, setLookupNote] = useState<string | null>(null);
  const [initialRegion] = useState(() => {
    if (value) return createRegion(value, STREET_SPAN_DEGREES);
    const { city } = getCityStore(scope.services).getState();
    return city ? createRegion(city, CITY_SPAN_DEGREES) : WORLD_REGION;
  });

  const lookup = useAction(async () => {
    const { place } = await geocodeAddress(scope.client, address);
    if (!place) return setLookupNote("We couldn't find that address. Add the town, or tap the map to place the pin.");
    const isStreet = place.precision === 'street';
    mapRef.current?.moveToRegion(createRegion(place, isStreet ? STREET_SPAN_DEGREES : CITY_SPAN_DEGREES));
    if (isStreet) onChange({ lat: place.lat, lng: place.lng });
    return setLookupNote(
      isStreet ? null : `We found ${place.formattedAddress}. Zoom in and tap the map to place the pin.`,
    );
  });

  function placePin(position: Coordinates): void {
    setLookupNote(null);
    onChange(position);
  }

  const defaultHint = value
    ? 'Pin placed. Tap the map to move it.'
    : 'Find the address, or tap the map to place the pin.';
  return (
    <Field label="Position on the map" hint={lookupNote ?? defaultHint} error={lookup.errorText ?? error}>
      <Button
        label="Find address on the map"
        icon={MapPinned}
        variant="secondary"
        isCompact
        isDisabled={address.trim() === ''}
        isBusy={lookup.isRunning}
        onPress={lookup.run}
      />
      <View style={[styles.map, { borderColor: useColors().border }]}>
        <MapView ref={mapRef} initialRegion={initialRegion} onPress={placePin}>
          {value && (
            <Marker key={category} lat={value.lat} lng={value.lng} accessibilityLabel="Placed pin">
              <CategoryPin category={category} isSelected />
            </Marker>
          )}
        </MapView>
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  map: { height: 240, borderRadius: RADIUS.card, borderWidth: 1, overflow: 'hidden' },
});
