import { zodResolver } from '@hookform/resolvers/zod';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useUserScope, type UserScope } from '../../data/scope.ts';
import { TextButton } from '../../ui/button.tsx';
import { Column } from '../../ui/layout.tsx';
import { ProgressBar } from '../../ui/progress-bar.tsx';
import { ScreenFrame } from '../../ui/screen.tsx';
import { Text } from '../../ui/text.tsx';
import { FormBody } from '../listings/form-body.tsx';
import { confirmStep, getDraftStore, STEP_NAMES, updateDraftValues, type StepName } from './draft-store.ts';
import { NoDraftScreen } from './no-draft-screen.tsx';
import { getStepValues, listIncompleteSteps, STEPS, type StepValues } from './steps.tsx';

/** Earlier steps stay mounted, so each form holds only its own fields and cannot overwrite a later step's. */
function pickStepValues(stepName: StepName, values: StepValues): StepValues {
  return Object.fromEntries(Object.entries(values).filter(([fieldName]) => fieldName in STEPS[stepName].schema.shape));
}

function storeStepValues(scope: UserScope, stepName: StepName, values: StepValues): void {
  if (stepName === 'payout') {
    const { accountHolder = '', accountNumber = '', bankCode = '' } = values;
    getDraftStore(scope).setState({ payoutDetails: { accountHolder, accountNumber, bankCode } });
  } else {
    updateDraftValues(scope, values);
  }
}

function StepForm({ stepName }: { stepName: StepName }): ReactNode {
  const scope = useUserScope();
  const step = STEPS[stepName];
  const [initialValues] = useState(() => getStepValues(getDraftStore(scope).getState()));
  const form = useForm({ resolver: zodResolver(step.schema), defaultValues: pickStepValues(stepName, initialValues) });

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) => storeStepValues(scope, stepName, values),
      }),
    [form, scope, stepName],
  );

  function completeStep(values: StepValues): void {
    storeStepValues(scope, stepName, values);
    confirmStep(scope, stepName);
  }

  function openNextStep(): void {
    const [nextStepName] = listIncompleteSteps(getDraftStore(scope).getState());
    if (nextStepName) router.push(`/apply/steps/${nextStepName}`);
    else router.dismissTo('/apply/review');
  }

  const stepNumber = STEP_NAMES.indexOf(stepName) + 1;
  return (
    <FormBody form={form} isDraft submitLabel="Continue" onSubmit={completeStep} onDone={openNextStep}>
      <ProgressBar fraction={stepNumber / STEP_NAMES.length} accessibilityLabel="Application progress" />
      <Column gap={6} style={styles.heading}>
        <Text variant="title" role="heading">
          {step.question}
        </Text>
        <Text color="textMuted">{step.explanation}</Text>
      </Column>
      {step.renderFields(initialValues)}
    </FormBody>
  );
}

export function StepScreen(): ReactNode {
  const { step } = useLocalSearchParams<{ step: string }>();
  const stepName = STEP_NAMES.find((name) => name === step);
  const hasDraft = useStore(getDraftStore(useUserScope()), (state) => state.draft !== null);
  if (!hasDraft || !stepName) return <NoDraftScreen />;

  return (
    <ScreenFrame
      overline={`Step ${STEP_NAMES.indexOf(stepName) + 1} of ${STEP_NAMES.length}`}
      actions={<TextButton label="Finish later" onPress={() => router.dismissTo('/apply')} />}
    >
      <StepForm stepName={stepName} />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ heading: { paddingBottom: 8 } });
