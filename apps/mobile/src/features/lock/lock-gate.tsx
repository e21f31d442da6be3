import { useEffect, type ReactNode } from 'react';
import { BackHandler, Keyboard, Modal, Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { useUserScope } from '../../data/scope.ts';
import { useColors } from '../../ui/theme.ts';
import { LockScreen } from './lock-screen.tsx';
import { handleAppStatusChange, releaseLock, requestUnlock, useLockState } from './lock-store.ts';
import { useIsAppCovered, useIsLockArmed } from './use-lock-cover.ts';

/** Draws `children` above native modals. iOS cannot present a `Modal` while a sheet or the photo picker is open. */
function WindowOverlay({ children }: { children: ReactNode }): ReactNode {
  if (Platform.OS === 'ios') {
    return <FullWindowOverlay unstable_accessibilityContainerViewIsModal>{children}</FullWindowOverlay>;
  }
  return (
    <Modal statusBarTranslucent navigationBarTranslucent onRequestClose={() => BackHandler.exitApp()}>
      {children}
    </Modal>
  );
}

interface LockGateProps {
  /** The way out for someone who cannot unlock. */
  onSignOut: () => Promise<void>;
  children: ReactNode;
}

/** Covers `children` while the app is locked. They stay mounted, so forms and navigation survive. */
export function LockGate({ onSignOut, children }: LockGateProps): ReactNode {
  const { services, userId } = useUserScope();
  const { status, isAppActive } = useLockState();
  const isArmed = useIsLockArmed();
  const isCovered = useIsAppCovered();
  const colors = useColors();

  useEffect(() => {
    handleAppStatusChange(services);
    return services.appStatus.subscribe(() => handleAppStatusChange(services));
  }, [services]);

  useEffect(() => {
    if (!isArmed) return undefined;
    const { setAppSwitcherProtection } = services.deviceAuthentication;
    void setAppSwitcherProtection(true);
    return () => void setAppSwitcherProtection(false);
  }, [services, isArmed]);

  useEffect(() => {
    if (userId === null) {
      // The next sign-in is proof enough of identity.
      if (status !== 'unlocked') releaseLock(services);
    } else if (status === 'locked' && isAppActive) {
      Keyboard.dismiss();
      void requestUnlock(services);
    }
  }, [services, userId, status, isAppActive]);

  return (
    <>
      <View collapsable={false} aria-hidden={isCovered} style={styles.content}>
        {children}
      </View>
      {isCovered && (
        // The window overlay appears a frame after it is rendered; this view hides the content at once.
        <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.hero }]}>
          <WindowOverlay>
            <LockScreen onSignOut={onSignOut} />
          </WindowOverlay>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
