import { router } from 'expo-router';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactNode } from 'react';
import { useServices } from '../../device/services.ts';
import { Banner, type LabeledAction } from '../../ui/banner.tsx';
import { locateUser } from './origin.ts';
import { useDiscoverState } from './store.ts';

/** Explains why a city stands in for the position. Renders nothing while the position is known. */
export function LocationBanner({ cityName }: { cityName: string | null }): ReactNode {
  const services = useServices();
  const status = useDiscoverState((state) => state.locationStatus);
  if (status === 'pending' || status === 'available') return null;

  const remedies: Record<typeof status, LabeledAction> = {
    denied: { label: 'Use my location', onPress: () => locateUser(services) },
    blocked: { label: 'Open Settings', onPress: services.links.openSettings },
    unavailable: { label: 'Try again', onPress: () => locateUser(services) },
  };
  const cause = status === 'unavailable' ? "We can't find your location" : 'Location is off';
  if (cityName === null) {
    const message = `${cause}, so pick a city instead. We use location only to show places near you, and never store it.`;
    return <Banner icon={MapPinOff} message={message} actions={[remedies[status]]} />;
  }
  const changeCity = { label: 'Change city', onPress: () => router.push('/city') };
  return (
    <Banner
      icon={MapPinOff}
      message={`${cause}, so you're seeing ${cityName}.`}
      actions={[changeCity, remedies[status]]}
    />
  );
}
