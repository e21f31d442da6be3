import type { HalalClaim } from '@halal/contracts/listings';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Utensils from 'lucide-react-native/icons/utensils';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Card } from '../../../ui/card.tsx';
import { Field } from '../../../ui/field.tsx';
import { Icon, IconBadge } from '../../../ui/icon.tsx';
import { ListRow } from '../../../ui/rows.tsx';
import { useColors } from '../../../ui/theme.ts';
import { Touchable } from '../../../ui/touchable.tsx';

const OPTIONS = [
  { value: 'declared', icon: Utensils, title: 'Halal food', subtitle: 'We serve or sell halal food.' },
  { value: 'muslimOwned', icon: MoonStar, title: 'Muslim-owned', subtitle: 'We make no claim about food.' },
] as const;

export function HalalStatusField({ onSelectMuslimOwned }: { onSelectMuslimOwned: () => void }): ReactNode {
  const { field, fieldState } = useController<HalalClaim, 'halalStatus'>({ name: 'halalStatus' });
  const { brand } = useColors();

  function selectStatus(status: HalalClaim['halalStatus']): void {
    if (status === 'muslimOwned') onSelectMuslimOwned();
    field.onChange(status);
  }

  return (
    <Field label="What describes your business?" error={fieldState.error?.message}>
      {OPTIONS.map(({ value, icon, title, subtitle }) => {
        const isSelected = field.value === value;
        return (
          <Touchable
            key={value}
            role="radio"
            aria-label={title}
            aria-checked={isSelected}
            onPress={() => selectStatus(value)}
          >
            <Card style={[styles.card, isSelected && { borderColor: brand }]}>
              <ListRow
                title={title}
                subtitle={subtitle}
                leading={<IconBadge source={icon} />}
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
    </Field>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: 2, borderWidth: 1.5 } });
