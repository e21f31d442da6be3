import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, Switch } from 'react-native';
import { Icon, type IconSource } from './icon.tsx';
import { Column, Row } from './layout.tsx';
import { Text } from './text.tsx';
import { useColors } from './theme.ts';
import { Touchable } from './touchable.tsx';
import { useIsLargeText } from './use-is-large-text.ts';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconSource;
  /** Replaces `icon`, such as with a thumbnail. */
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  onPress?: () => unknown;
}

export function ListRow({ title, subtitle, icon, leading, trailing, isDestructive, onPress }: ListRowProps): ReactNode {
  // Between a thumbnail and an amount, large text would have room for one word a line.
  const isLeadingHidden = useIsLargeText() && trailing !== undefined;
  const iconElement = icon && <Icon source={icon} color={isDestructive ? 'danger' : 'brand'} />;
  const content = (
    <Row gap={12} style={styles.row}>
      {leading ? !isLeadingHidden && leading : iconElement}
      <Column gap={2} isFlexible>
        <Text variant="bodyStrong" color={isDestructive ? 'danger' : 'text'}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        )}
      </Column>
      {trailing ?? (onPress && <Icon source={ChevronRight} size={18} color="textMuted" />)}
    </Row>
  );
  return onPress ? <Touchable onPress={() => onPress()}>{content}</Touchable> : content;
}

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon'> {
  value: boolean;
  onChange: (value: boolean) => unknown;
  isDisabled?: boolean;
}

export function SwitchRow({ value, onChange, isDisabled, ...rowProps }: SwitchRowProps): ReactNode {
  const colors = useColors();
  const toggle = (
    <Switch
      aria-label={rowProps.title}
      value={value}
      disabled={isDisabled}
      onValueChange={(nextValue) => void onChange(nextValue)}
      trackColor={{ true: colors.brand, false: colors.border }}
      thumbColor={colors.onHero}
    />
  );
  return <ListRow {...rowProps} trailing={toggle} />;
}

/** A label and its value, as on a receipt. */
export function DetailRow({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <Row gap={16} style={[styles.row, styles.detail]}>
      <Text color="textMuted" style={styles.detailLabel}>
        {label}
      </Text>
      {typeof children === 'string' ? (
        <Text variant="bodyStrong" isTabular style={styles.detailValue}>
          {children}
        </Text>
      ) : (
        children
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 54, paddingVertical: 10 },
  detail: { justifyContent: 'space-between' },
  detailLabel: { maxWidth: '60%' },
  detailValue: { flexShrink: 1, textAlign: 'right' },
});
