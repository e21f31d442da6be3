import { updateProfile, updateProfileBodySchema, type UpdateProfileBody } from '@halal/contracts/auth';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useUserScope } from '../../data/scope.ts';
import { useAction } from '../../data/use-action.ts';
import { goBack, Screen } from '../../ui/screen.tsx';
import { SubmitFooter } from '../../ui/submit-footer.tsx';
import { useDiscardGuard } from '../../ui/use-discard-guard.ts';
import { DisplayNameField } from '../auth/display-name-field.tsx';
import { setSessionUser, useCurrentUser } from '../auth/session.ts';

export function DisplayNameScreen(): ReactNode {
  const scope = useUserScope();
  const displayName = useCurrentUser()?.displayName ?? '';
  const form = useForm({ resolver: zodResolver(updateProfileBodySchema), defaultValues: { displayName } });
  const leaveScreen = useDiscardGuard(form.formState.isDirty);

  async function saveProfile(body: UpdateProfileBody): Promise<void> {
    setSessionUser(scope, await updateProfile(scope.client, body));
    leaveScreen(goBack);
  }
  const submit = useAction(() => form.handleSubmit(saveProfile)());

  return (
    <Screen title="Your name" footer={<SubmitFooter label="Save" action={submit} offlinePurpose="save" />}>
      <DisplayNameField
        control={form.control}
        label="Display name"
        hint="Only you and our team see it. Businesses never do."
        onSubmitEditing={() => submit.run()}
      />
    </Screen>
  );
}
