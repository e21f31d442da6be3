import { updateProfile, updateProfileBodySchema } from '@halal/contracts/auth';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useUserScope } from '../../data/scope.ts';
import { useAction } from '../../data/use-action.ts';
import { ErrorBanner } from '../../ui/banner.tsx';
import { Button } from '../../ui/button.tsx';
import { DisplayNameField } from './display-name-field.tsx';
import { SIGN_IN_ERROR_TEXTS } from './error-texts.ts';
import { setSessionUser, signOut } from './session.ts';
import { StepHeading } from './sign-in-layout.tsx';

export function NameStep(): ReactNode {
  const scope = useUserScope();
  const form = useForm({ resolver: zodResolver(updateProfileBodySchema), defaultValues: { displayName: '' } });
  const submit = useAction(
    () => form.handleSubmit(async (body) => setSessionUser(scope, await updateProfile(scope.client, body)))(),
    SIGN_IN_ERROR_TEXTS,
  );

  return (
    <>
      <StepHeading title="Welcome" message="What should we call you? Businesses never see your name when you pay." />
      <DisplayNameField control={form.control} label="Your name" onSubmitEditing={() => submit.run()} />
      <ErrorBanner message={submit.errorText} />
      <Button label="Start exploring" isBusy={submit.isRunning} onPress={submit.run} />
      <Button label="Use another e-mail" variant="plain" onPress={() => signOut(scope)} />
    </>
  );
}
