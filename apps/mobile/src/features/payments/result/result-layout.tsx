import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Icon, type IconSource } from '../../../ui/icon.tsx';
import { Column } from '../../../ui/layout.tsx';
import { Screen } from '../../../ui/screen.tsx';
import { Text } from '../../../ui/text.tsx';
import { RADIUS, TONE_COLORS, useColors, type Tone } from '../../../ui/theme.ts';

interface ResultLayoutProps {
  tone: Tone;
  /** A spinner shows without one. */
  icon?: IconSource;
  title: string;
  isTitleLarge?: boolean;
  subtitle: string;
  footer: ReactNode;
  children?: ReactNode;
}

export function ResultLayout({
  tone,
  icon,
  title,
  isTitleLarge,
  subtitle,
  footer,
  children,
}: ResultLayoutProps): ReactNode {
  const colors = useColors();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <Screen onBack={null} footer={footer}>
      <Column gap={6} aria-live="polite" style={styles.summary}>
        <View style={[styles.circle, styles.halo, { backgroundColor: colors[background] }]}>
          {icon ? (
            <View style={[styles.circle, styles.disc, { backgroundColor: colors[foreground] }]}>
              <Icon source={icon} size={40} color="background" />
            </View>
          ) : (
            <ActivityIndicator size="large" color={colors[foreground]} />
          )}
        </View>
        <Text variant={isTitleLarge ? 'amount' : 'title'} role="heading" isCentered>
          {title}
        </Text>
        <Text color="textMuted" isCentered style={styles.subtitle}>
          {subtitle}
        </Text>
      </Column>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', marginBottom: 8 },
  circle: { borderRadius: RADIUS.pill, alignItems: 'center', justifyContent: 'center' },
  halo: { width: 112, height: 112, marginBottom: 14 },
  disc: { width: 76, height: 76 },
  subtitle: { fontSize: 17, lineHeight: 24 },
});
