import type { City } from '@halal/contracts/places';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactNode } from 'react';
import { useServices } from '../../device/services.ts';
import { Button } from '../../ui/button.tsx';
import { goBack, Screen } from '../../ui/screen.tsx';
import { CityPicker } from '../places/city-picker.tsx';
import { getDiscoverStore, useDiscoverState } from './store.ts';

export function CityScreen(): ReactNode {
  const store = getDiscoverStore(useServices());
  const isCityPreferred = useDiscoverState((state) => state.isCityPreferred);

  function handlePick(city: City): void {
    store.getState().pickCity(city);
    goBack();
  }

  function preferPosition(): void {
    store.setState({ isCityPreferred: false });
    goBack();
  }

  return (
    <Screen title="Choose a city">
      {isCityPreferred && (
        <Button label="Use my location" icon={LocateFixed} variant="secondary" onPress={preferPosition} />
      )}
      <CityPicker onPick={handlePick} />
    </Screen>
  );
}
