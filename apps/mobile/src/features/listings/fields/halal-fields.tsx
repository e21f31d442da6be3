import type { MenuScope } from '@halal/contracts/businesses';
import type { HalalClaim } from '@halal/contracts/listings';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Utensils from 'lucide-react-native/icons/utensils';
import type { ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { RowGroup } from '../../../ui/card.tsx';
import { ChoiceField, type Choice } from '../../../ui/choice-field.tsx';
import { RadioField, type RadioOption } from '../../../ui/radio-field.tsx';
import { SwitchRow } from '../../../ui/rows.tsx';
import { CertificateFields, NO_CERTIFICATE } from './certificate-fields.tsx';

const STATUS_OPTIONS: RadioOption<HalalClaim['halalStatus']>[] = [
  { value: 'declared', icon: Utensils, title: 'Halal food', subtitle: 'We serve or sell halal food.' },
  { value: 'muslimOwned', icon: MoonStar, title: 'Muslim-owned', subtitle: 'We make no claim about food.' },
];

const MENU_SCOPE_CHOICES: Choice<MenuScope | null>[] = [
  { value: 'whole', label: 'Everything' },
  { value: 'partial', label: 'Some items' },
  { value: null, label: "Don't show" },
];

const ANSWER_CHOICES: Choice<boolean | null>[] = [
  { value: true, label: 'Yes' },
  { value: false, label: 'No' },
  { value: null, label: "Don't show" },
];

interface QuestionProps {
  name: 'menuScope' | 'isHandSlaughtered' | 'servesAlcohol' | 'hasPrayerSpace';
  label: string;
  choices?: Choice<MenuScope | boolean | null>[];
}

function Question({ name, label, choices = ANSWER_CHOICES }: QuestionProps): ReactNode {
  const { field } = useController<HalalClaim, typeof name>({ name });
  return <ChoiceField label={label} choices={choices} value={field.value} onChange={field.onChange} />;
}

function MuslimOwnedSwitch(): ReactNode {
  const { field } = useController<HalalClaim, 'isMuslimOwned'>({ name: 'isMuslimOwned' });
  return (
    <RowGroup>
      <SwitchRow title="Also Muslim-owned" value={field.value} onChange={field.onChange} />
    </RowGroup>
  );
}

export function HalalFields(): ReactNode {
  const { control, setValues } = useFormContext<HalalClaim>();
  const { field, fieldState } = useController({ control, name: 'halalStatus' });

  function selectStatus(status: HalalClaim['halalStatus']): void {
    if (status === 'muslimOwned')
      setValues({ isMuslimOwned: true, menuScope: null, isHandSlaughtered: null, ...NO_CERTIFICATE });
    field.onChange(status);
  }

  return (
    <>
      <RadioField
        label="What describes your business?"
        options={STATUS_OPTIONS}
        value={field.value}
        error={fieldState.error?.message}
        onChange={selectStatus}
      />
      {field.value === 'declared' && (
        <>
          <MuslimOwnedSwitch />
          <CertificateFields />
          <Question name="menuScope" label="How much of your food is halal?" choices={MENU_SCOPE_CHOICES} />
          <Question name="isHandSlaughtered" label="Is your meat hand-slaughtered?" />
        </>
      )}
      {field.value && (
        <>
          <Question name="servesAlcohol" label="Do you serve or sell alcohol?" />
          <Question name="hasPrayerSpace" label="Is there a prayer space?" />
        </>
      )}
    </>
  );
}
