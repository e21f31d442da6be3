import CloudOff from 'lucide-react-native/icons/cloud-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { getErrorText, type ErrorTexts } from '../data/error-text.ts';
import { useAction } from '../data/use-action.ts';
import { useIsOnline } from '../device/hooks.ts';
import type { LabeledAction } from './banner.tsx';
import { Button } from './button.tsx';
import { Icon, type IconSource } from './icon.tsx';
import { Column } from './layout.tsx';
import { Star } from './star.tsx';
import { Text } from './text.tsx';
import { TONE_COLORS, useColors, type Tone } from './theme.ts';

interface EmptyStateProps {
  icon: IconSource;
  title: string;
  message: string;
  tone?: Tone;
  action?: LabeledAction & { isBusy?: boolean };
  secondaryAction?: LabeledAction;
}

export function EmptyState({
  icon,
  title,
  message,
  tone = 'brand',
  action,
  secondaryAction,
}: EmptyStateProps): ReactNode {
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <Column gap={20} style={styles.container}>
      <Star size={120} color={useColors()[background]}>
        <Icon source={icon} size={40} color={foreground} />
      </Star>
      <Column gap={8} style={styles.text}>
        <Text variant="section" role="heading" isCentered>
          {title}
        </Text>
        <Text color="textMuted" isCentered>
          {message}
        </Text>
      </Column>
      <Column gap={4}>
        {action && <Button {...action} style={styles.button} />}
        {secondaryAction && <Button variant="plain" {...secondaryAction} />}
      </Column>
    </Column>
  );
}

interface ErrorStateProps {
  error: unknown;
  errorTexts?: ErrorTexts;
  onRetry: () => Promise<unknown>;
}

/** For a screen that has nothing to show because its request failed. */
export function ErrorState({ error, errorTexts, onRetry }: ErrorStateProps): ReactNode {
  const isOnline = useIsOnline();
  const retry = useAction(onRetry);
  const action = { label: 'Retry', onPress: retry.run, isBusy: retry.isRunning };
  if (!isOnline) {
    return (
      <EmptyState
        icon={CloudOff}
        tone="info"
        title="You're offline"
        message="This will load as soon as you're connected again."
        action={action}
      />
    );
  }
  return (
    <EmptyState
      icon={TriangleAlert}
      tone="accent"
      title="That didn't load"
      message={getErrorText(error, errorTexts)}
      action={action}
    />
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: 40,
    paddingHorizontal: 16,
  },
  text: { maxWidth: 320 },
  button: { minWidth: 160 },
});
