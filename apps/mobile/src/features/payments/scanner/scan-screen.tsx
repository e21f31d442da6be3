import { router, useIsFocused } from 'expo-router';
import CameraOff from 'lucide-react-native/icons/camera-off';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useAppStatus, useIsOnline } from '../../../device/hooks.ts';
import { useServices } from '../../../device/services.ts';
import { usePermission } from '../../../device/system-settings.ts';
import { Banner } from '../../../ui/banner.tsx';
import { useIsSignedIn } from '../../auth/session.ts';
import { useIsAppCovered } from '../../lock/use-lock-cover.ts';
import { GuestPaymentScreen } from '../guest-payment-screen.tsx';
import { OfflinePaymentScreen } from '../offline-payment-screen.tsx';
import { TypedCodeForm, useCodeForm } from './typed-code-form.tsx';
import { Viewfinder } from './viewfinder.tsx';

function openAmountScreen(code: string): void {
  router.push(`/pay/${code}`);
}

function Scanner(): ReactNode {
  const { scanner, links } = useServices();
  const { status, request } = usePermission(scanner);
  const [isTyping, setIsTyping] = useState(false);
  const form = useCodeForm();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const isCovered = useIsAppCovered();
  const isVisible = useAppStatus() !== 'background' && isFocused && !isCovered;

  const requestPermission = useEffectEvent(request);
  useEffect(() => {
    if (status === 'undetermined' && isOnline && !isCovered) void requestPermission();
  }, [status, isOnline, isCovered]);

  if (!isOnline) return <OfflinePaymentScreen />;
  if (status === 'denied' || status === 'blocked') {
    const action =
      status === 'blocked'
        ? { label: 'Open Settings', onPress: links.openSettings }
        : { label: 'Allow the camera', onPress: request };
    return (
      <TypedCodeForm form={form} onCode={openAmountScreen}>
        <Banner
          icon={CameraOff}
          message="The camera is off, so we can't scan. We use it only to read payment codes."
          actions={[action]}
        />
      </TypedCodeForm>
    );
  }
  if (isTyping) return <TypedCodeForm form={form} onCode={openAmountScreen} onBack={() => setIsTyping(false)} />;
  return (
    <Viewfinder
      isCameraOn={status === 'granted' && isVisible}
      onCode={openAmountScreen}
      onTypeCode={() => setIsTyping(true)}
    />
  );
}

export function ScanScreen(): ReactNode {
  return useIsSignedIn() ? <Scanner /> : <GuestPaymentScreen />;
}
