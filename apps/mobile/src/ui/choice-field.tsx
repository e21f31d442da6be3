import type { ReactNode } from 'react';
import { Chip } from './chip.tsx';
import { Field, type FieldProps } from './field.tsx';
import type { IconSource } from './icon.tsx';
import { Row } from './layout.tsx';

export interface Choice<Value> {
  value: Value;
  label: string;
  icon?: IconSource;
}

interface ChoiceFieldProps<Value> extends FieldProps {
  choices: Choice<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** One of a few values, as chips. */
export function ChoiceField<Value>({ choices, value, onChange, ...fieldProps }: ChoiceFieldProps<Value>): ReactNode {
  return (
    <Field {...fieldProps}>
      <Row isWrapping>
        {choices.map((choice) => (
          <Chip
            key={choice.label}
            label={choice.label}
            icon={choice.icon}
            isSelected={choice.value === value}
            onPress={() => onChange(choice.value)}
          />
        ))}
      </Row>
    </Field>
  );
}
