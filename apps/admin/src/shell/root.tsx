import { ApiError } from '@halal/contracts/client';
import { Box, Burger, Drawer, Group } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { modals, ModalsProvider } from '@mantine/modals';
import { Notifications } from '@mantine/notifications';
import { useEffect, useRef, type ReactNode } from 'react';
import { Outlet, ScrollRestoration, useLocation } from 'react-router';
import { SWRConfig, type SWRConfiguration } from 'swr';
import { useSessionStore } from '../api/session.ts';
import { SignInPage } from '../features/auth/sign-in-page.tsx';
import { Logo } from '../ui/logo.tsx';
import classes from './shell.module.css';
import { Sidebar } from './sidebar.tsx';

const SWR_OPTIONS: SWRConfiguration = {
  provider: () => new Map(),
  // Another administrator may have changed the data, so a page always revalidates when it opens.
  dedupingInterval: 0,
  shouldRetryOnError: (error) => error instanceof ApiError && (error.status === 0 || error.status >= 500),
};

function Shell(): ReactNode {
  const [isMenuOpen, menu] = useDisclosure();
  const { pathname } = useLocation();
  const mainRef = useRef<HTMLElement>(null);
  const previousPathRef = useRef(pathname);

  // After a navigation, keyboard and screen reader users continue from the top of the new page.
  useEffect(() => {
    if (previousPathRef.current === pathname) return;
    previousPathRef.current = pathname;
    modals.closeAll();
    mainRef.current?.focus({ preventScroll: true });
  }, [pathname]);

  return (
    <div className={classes.shell}>
      <Box component="header" className={classes.sidebar} visibleFrom="md">
        <button type="button" className={classes.skipButton} onClick={() => mainRef.current?.focus()}>
          Skip to content
        </button>
        <Box px="xs" pb="lg" pt={4}>
          <Logo />
        </Box>
        <Sidebar />
      </Box>
      <Group component="header" className={classes.topBar} hiddenFrom="md" justify="space-between">
        <Logo />
        <Burger size="sm" aria-label="Menu" aria-expanded={isMenuOpen} onClick={menu.open} />
      </Group>
      <Drawer opened={isMenuOpen} onClose={menu.close} title="Menu" size={300}>
        <Sidebar onNavigate={menu.close} />
      </Drawer>
      <main ref={mainRef} tabIndex={-1} className={classes.main}>
        <Outlet />
      </main>
    </div>
  );
}

/** Shows the sign-in page in place of any route, so that the route opens once the administrator has signed in. */
export function Root(): ReactNode {
  const token = useSessionStore((state) => state.session?.token);
  return (
    <>
      {/* The key discards cached data and open dialogs when the session changes. */}
      <SWRConfig key={token} value={SWR_OPTIONS}>
        <ModalsProvider>{token ? <Shell /> : <SignInPage />}</ModalsProvider>
      </SWRConfig>
      <Notifications position="bottom-center" limit={3} />
      <ScrollRestoration />
    </>
  );
}
