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

export function Tag({ label, tone, icon }: TagProps): ReactNode {
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <Row gap={4} style={[styles.tag, { backgroundColor: useColors()[background] }]}>
      {icon && <Icon source={icon} size={13} color={foreground} />}
      <Text variant="tag" color={foreground} style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  tag: { paddingHorizontal: 8, paddingVertical: 3, borderRadius: 12, maxWidth: '100%' },
  label: { flexShrink: 1 },
});
