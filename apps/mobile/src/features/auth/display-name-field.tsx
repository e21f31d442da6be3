import type { UpdateProfileBody } from '@halal/contracts/auth';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { FormTextField } from '../../ui/text-field.tsx';

interface DisplayNameFieldProps {
  control: Control<UpdateProfileBody>;
  label: string;
  hint?: string;
  onSubmitEditing: () => void;
}

export function DisplayNameField(props: DisplayNameFieldProps): ReactNode {
  return (
    <FormTextField
      {...props}
      name="displayName"
      icon={UserRound}
      autoComplete="given-name"
      autoCapitalize="words"
      enterKeyHint="done"
      autoFocus
    />
  );
}
