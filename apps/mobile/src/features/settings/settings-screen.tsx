import { router } from 'expo-router';
import LogOut from 'lucide-react-native/icons/log-out';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { ActionRow } from '../../ui/action-row.tsx';
import { RowGroup } from '../../ui/card.tsx';
import { RowSection } from '../../ui/row-section.tsx';
import { ListRow } from '../../ui/rows.tsx';
import { Screen } from '../../ui/screen.tsx';
import { ExportRow } from '../account/export-row.tsx';
import { useSignOut } from '../account/use-sign-out.ts';
import { LockSetting } from '../lock/lock-setting.tsx';
import { AlertSetting } from '../notifications/alert-setting.tsx';
import { IdentityCard } from './identity-card.tsx';

export function SettingsScreen(): ReactNode {
  const { signOutOfThisDevice, signOutOfAllDevices } = useSignOut();
  return (
    <Screen title="Settings">
      <IdentityCard />
      <RowSection title="On this phone">
        <LockSetting />
        <AlertSetting />
      </RowSection>
      <RowSection title="Your data">
        <ListRow icon={ShieldCheck} title="Privacy and credits" onPress={() => router.push('/privacy')} />
        <ExportRow />
      </RowSection>
      <RowGroup>
        <ActionRow icon={LogOut} title="Sign out" perform={signOutOfThisDevice} />
        <ActionRow icon={MonitorSmartphone} title="Sign out of all devices" perform={signOutOfAllDevices} />
        <ListRow
          icon={Trash}
          title="Delete account"
          isDestructive
          onPress={() => router.push('/settings/delete-account')}
        />
      </RowGroup>
    </Screen>
  );
}
