import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconSource } from './icon.tsx';
import { Column } from './layout.tsx';
import { Star } from './star.tsx';
import { Text } from './text.tsx';
import { TONE_COLORS, useColors, type Tone } from './theme.ts';

export interface OutcomeHeadingProps {
  icon: IconSource;
  tone: Tone;
  title: string;
  message: string;
}

/** Says what became of something that the user sent. Unlike `EmptyState`, it leaves room for a card beneath it. */
export function OutcomeHeading({ icon, tone, title, message }: OutcomeHeadingProps): ReactNode {
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <Column gap={6} style={styles.heading}>
      <Star size={96} color={useColors()[background]}>
        <Icon source={icon} size={34} color={foreground} />
      </Star>
      <Text variant="title" role="heading" isCentered>
        {title}
      </Text>
      <Text color="textMuted" isCentered>
        {message}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({ heading: { alignItems: 'center', paddingVertical: 8 } });
