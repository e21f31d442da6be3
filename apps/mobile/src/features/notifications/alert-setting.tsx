import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../device/services.ts';
import { usePermission } from '../../device/system-settings.ts';
import { Banner } from '../../ui/banner.tsx';
import { SwitchRow } from '../../ui/rows.tsx';
import { readAreAlertsMuted, storeAreAlertsMuted } from './alerts.ts';

export function AlertSetting(): ReactNode {
  const services = useServices();
  const permission = usePermission(services.alerts);
  const [areMuted, setAreMuted] = useState(() => readAreAlertsMuted(services));
  const isBlocked = permission.status === 'blocked';

  async function handleChange(isEnabled: boolean): Promise<void> {
    storeAreAlertsMuted(services, !isEnabled);
    setAreMuted(!isEnabled);
    if (isEnabled && permission.status !== 'granted') await permission.request();
  }

  return (
    <View style={isBlocked && styles.withBanner}>
      <SwitchRow
        icon={Bell}
        title="Notifications"
        subtitle="Alerts for payments, deals and decisions while the app is open."
        value={!areMuted && permission.status === 'granted'}
        isDisabled={isBlocked}
        onChange={handleChange}
      />
      {isBlocked && (
        <Banner
          icon={BellOff}
          message="Your phone blocks alerts from this app. You'll still find everything in Notifications on your profile."
          actions={[{ label: 'Open Settings', onPress: services.links.openSettings }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ withBanner: { paddingBottom: 14 } });
