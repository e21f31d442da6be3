import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { ReactNode } from 'react';
import { useAction } from '../../data/use-action.ts';
import { useServices } from '../../device/services.ts';
import { useSystemSetting } from '../../device/system-settings.ts';
import { SwitchRow } from '../../ui/rows.tsx';
import { requestLockChange, useLockState } from './lock-store.ts';

const DESCRIPTION = 'Needs your face, fingerprint or passcode after a minute away.';
const NO_PASSCODE_TEXT = "Set a passcode in your phone's settings to use the app lock.";

export function LockSetting(): ReactNode {
  const services = useServices();
  const { isEnabled } = useLockState();
  const [hasPasscode] = useSystemSetting(services.deviceAuthentication.hasPasscode);
  const change = useAction((shouldEnable: boolean) => requestLockChange(services, shouldEnable));

  return (
    <SwitchRow
      icon={LockKeyhole}
      title="App lock"
      subtitle={hasPasscode === false ? NO_PASSCODE_TEXT : DESCRIPTION}
      value={isEnabled && hasPasscode !== false}
      isDisabled={hasPasscode === false}
      onChange={change.run}
    />
  );
}
