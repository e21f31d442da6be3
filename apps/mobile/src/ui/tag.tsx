import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconSource } from './icon.tsx';
import { Row } from './layout.tsx';
import { Text } from './text.tsx';
import { TONE_COLORS, useColors, type Tone } from './theme.ts';

export interface TagProps {
  label: string;
  tone: Tone;
  icon?: IconSource;
}

interface TagLayoutProps {
  isIconOnly?: boolean;
  maxFontSizeMultiplier?: number;
}

export function Tag({ label, tone, icon, isIconOnly, ...textProps }: TagProps & TagLayoutProps): ReactNode {
  const { foreground, background } = TONE_COLORS[tone];
  const backgroundColor = useColors()[background];
  if (icon && isIconOnly) {
    return (
      <Row role="img" aria-label={label} style={[styles.iconOnly, { backgroundColor }]}>
        <Icon source={icon} size={13} color={foreground} />
      </Row>
    );
  }
  return (
    <Row gap={4} style={[styles.tag, { backgroundColor }]}>
      {icon && <Icon source={icon} size={13} color={foreground} />}
      <Text variant="tag" color={foreground} style={styles.label} {...textProps}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  tag: { paddingHorizontal: 8, paddingVertical: 3, borderRadius: 12, maxWidth: '100%' },
  iconOnly: { padding: 4.5, borderRadius: 12 },
  label: { flexShrink: 1 },
});
