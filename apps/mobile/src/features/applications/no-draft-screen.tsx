import { router } from 'expo-router';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { EmptyState } from '../../ui/empty-state.tsx';
import { Screen } from '../../ui/screen.tsx';

/** For a link to a step of an application that was sent or discarded. */
export function NoDraftScreen(): ReactNode {
  return (
    <Screen>
      <EmptyState
        icon={Store}
        title="No application in progress"
        message="Start a new one, or follow one you sent."
        action={{ label: 'List your business', onPress: () => router.dismissTo('/apply') }}
      />
    </Screen>
  );
}
