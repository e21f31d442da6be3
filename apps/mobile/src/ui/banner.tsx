import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Info from 'lucide-react-native/icons/info';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useIsOnline } from '../device/hooks.ts';
import { TextButton } from './button.tsx';
import { Icon, type IconSource } from './icon.tsx';
import { Column, Row } from './layout.tsx';
import { Text } from './text.tsx';
import { RADIUS, TONE_COLORS, useColors, type Tone } from './theme.ts';

export interface LabeledAction {
  label: string;
  onPress: () => unknown;
}

interface BannerProps {
  message: string;
  tone?: Tone;
  icon?: IconSource;
  actions?: LabeledAction[];
}

export function Banner({ message, tone = 'info', icon = Info, actions = [] }: BannerProps): ReactNode {
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <Row gap={10} role="alert" style={[styles.banner, { backgroundColor: useColors()[background] }]}>
      <Icon source={icon} size={18} color={foreground} />
      <Column gap={10} isFlexible>
        <Text variant="captionStrong" color={foreground}>
          {message}
        </Text>
        {actions.length > 0 && (
          <Row gap={20} isWrapping>
            {actions.map(({ label, onPress }) => (
              <TextButton key={label} label={label} color="text" onPress={onPress} />
            ))}
          </Row>
        )}
      </Column>
    </Row>
  );
}

/** Renders nothing while `message` is null. */
export function ErrorBanner({ message, actions }: { message: string | null; actions?: LabeledAction[] }): ReactNode {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  return message === null ? null : <Banner tone="danger" icon={CircleAlert} message={message} actions={actions} />;
}

/** Renders nothing while the phone is online. */
export function OfflineBanner({
  message = "You're offline. This may be out of date.",
}: {
  message?: string;
}): ReactNode {
  return useIsOnline() ? null : <Banner icon={CloudOff} message={message} />;
}

const styles = StyleSheet.create({
  banner: { borderRadius: RADIUS.input, paddingHorizontal: 14, paddingVertical: 12, alignItems: 'flex-start' },
});
