import { useEffect, useState, type ReactNode } from 'react';
import { ActivityIndicator, Animated, StyleSheet, View } from 'react-native';
import { Icon, type IconSource } from '../../../ui/icon.tsx';
import { Column } from '../../../ui/layout.tsx';
import { Screen } from '../../../ui/screen.tsx';
import { Text } from '../../../ui/text.tsx';
import { RADIUS, TONE_COLORS, useColors, type Tone } from '../../../ui/theme.ts';
import { useReducedMotion } from '../../../ui/use-reduced-motion.ts';
import { useIsCompactWindow } from '../use-compact-window.ts';

const INITIAL_ICON_SCALE = 0.6;

interface ResultLayoutProps {
  tone: Tone;
  /** A spinner shows without one. */
  icon?: IconSource;
  title: string;
  isTitleLarge?: boolean;
  /** The words before `payeeName`, such as "Paid to". */
  payeePrefix: string;
  payeeName: string;
  /** What the result means, and what to do next. */
  message?: string;
  footer: ReactNode;
  children?: ReactNode;
}

function ResultIcon({ tone, icon }: Pick<ResultLayoutProps, 'tone' | 'icon'>): ReactNode {
  const colors = useColors();
  const { foreground, background } = TONE_COLORS[tone];
  const size = useIsCompactWindow() ? 72 : 112;
  const isMotionReduced = useReducedMotion();
  const [scale] = useState(() => new Animated.Value(INITIAL_ICON_SCALE));
  useEffect(() => Animated.spring(scale, { toValue: 1, useNativeDriver: true }).start(), [scale]);

  const discStyle = { backgroundColor: colors[foreground], transform: [{ scale: isMotionReduced ? 1 : scale }] };
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor: colors[background] }]}>
      {icon ? (
        <Animated.View style={[styles.circle, styles.disc, discStyle]}>
          <Icon source={icon} size={size * 0.36} color="background" />
        </Animated.View>
      ) : (
        <ActivityIndicator size="large" color={colors[foreground]} />
      )}
    </View>
  );
}

export function ResultLayout({
  tone,
  icon,
  title,
  isTitleLarge,
  payeePrefix,
  payeeName,
  message,
  footer,
  children,
}: ResultLayoutProps): ReactNode {
  return (
    <Screen onBack={null} footer={footer}>
      <Column gap={16} aria-live="polite" style={[styles.summary, !children && styles.centered]}>
        <ResultIcon tone={tone} icon={icon} />
        <Column gap={4}>
          <Text variant={isTitleLarge ? 'amount' : 'title'} role="heading" isCentered>
            {title}
          </Text>
          <Text color="textMuted" isCentered style={styles.payee}>
            {`${payeePrefix} `}
            <Text variant="rowTitle" isCentered style={styles.payee}>
              {payeeName}
            </Text>
          </Text>
        </Column>
        {message !== undefined && (
          <Text color="textMuted" isCentered style={styles.message}>
            {message}
          </Text>
        )}
      </Column>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', paddingBottom: 4 },
  centered: { flexGrow: 1, justifyContent: 'center' },
  circle: { borderRadius: RADIUS.pill, alignItems: 'center', justifyContent: 'center' },
  disc: { width: '68%', height: '68%' },
  payee: { fontSize: 17, lineHeight: 24 },
  message: { maxWidth: 300 },
});
