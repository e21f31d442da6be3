import { router, SplashScreen, type ErrorBoundaryProps } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, type ReactNode } from 'react';
import { EmptyState } from '../../ui/empty-state.tsx';
import { Column } from '../../ui/layout.tsx';
import { Screen } from '../../ui/screen.tsx';
import { useColors } from '../../ui/theme.ts';

/** Replaces the whole app after a rendering error, so it relies on no provider of the root layout. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  useEffect(() => void SplashScreen.hideAsync(), []);
  return (
    <Column isFlexible style={{ backgroundColor: useColors().background }}>
      <EmptyState
        icon={TriangleAlert}
        tone="accent"
        title="Something went wrong"
        message="Your saved places and payments are safe."
        action={{ label: 'Try again', onPress: retry }}
      />
    </Column>
  );
}

export function NotFoundScreen(): ReactNode {
  return (
    <Screen>
      <EmptyState
        icon={SearchX}
        title="This link doesn't lead anywhere"
        message="It may be incomplete or out of date."
        action={{ label: 'Discover places', onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}
