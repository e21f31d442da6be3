import type { ReactNode } from 'react';
import { EmptyState } from '../../ui/empty-state.tsx';
import type { IconSource } from '../../ui/icon.tsx';
import { openSignIn } from './session.ts';

/** Tells a guest what signing in gives. After signing in, the user is back on the same screen. */
export function GuestState(props: { icon: IconSource; title: string; message: string }): ReactNode {
  return <EmptyState {...props} action={{ label: 'Sign in', onPress: openSignIn }} />;
}
