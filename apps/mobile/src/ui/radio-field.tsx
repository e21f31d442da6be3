import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from './card.tsx';
import { Field, type FieldProps } from './field.tsx';
import { Icon, IconBadge, type IconSource } from './icon.tsx';
import { Column } from './layout.tsx';
import { ListRow } from './rows.tsx';
import { useColors } from './theme.ts';
import { Touchable } from './touchable.tsx';

export interface RadioOption<Value> {
  value: Value;
  icon: IconSource;
  title: string;
  subtitle?: string;
}

interface RadioFieldProps<Value> extends FieldProps {
  options: readonly RadioOption<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** One of a few values that each need a line of explanation, as cards. */
export function RadioField<Value>({ options, value, onChange, ...fieldProps }: RadioFieldProps<Value>): ReactNode {
  const { brand } = useColors();
  return (
    <Field {...fieldProps}>
      <Column gap={8} role="radiogroup" aria-label={fieldProps.label}>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.title}
              role="radio"
              aria-label={option.title}
              accessibilityHint={option.subtitle}
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
            >
              <Card style={[styles.card, isSelected && { borderColor: brand }]}>
                <ListRow
                  title={option.title}
                  subtitle={option.subtitle}
                  leading={<IconBadge source={option.icon} />}
                  trailing={
                    <Icon
                      source={isSelected ? CircleCheck : Circle}
                      size={24}
                      color={isSelected ? 'brand' : 'textMuted'}
                    />
                  }
                />
              </Card>
            </Touchable>
          );
        })}
      </Column>
    </Field>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: 2, borderWidth: 1.5 } });
