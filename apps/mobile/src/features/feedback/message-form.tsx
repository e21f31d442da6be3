import {
  feedbackMessageSchema,
  MAX_FEEDBACK_LENGTH,
  sendFeedback,
  type CreateFeedbackBody,
} from '@halal/contracts/feedback';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';
import { useUserScope } from '../../data/scope.ts';
import { useAction } from '../../data/use-action.ts';
import { useIdempotencyKey } from '../../data/use-idempotency-key.ts';
import { RadioField, type RadioOption } from '../../ui/radio-field.tsx';
import { Screen } from '../../ui/screen.tsx';
import { SubmitFooter } from '../../ui/submit-footer.tsx';
import { FormTextField } from '../../ui/text-field.tsx';
import { useDiscardGuard } from '../../ui/use-discard-guard.ts';

const ERROR_TEXTS = {
  idempotency_key_reused:
    'We already have your message, from before your last edits. Send again to add this version too.',
  rate_limited: "That's a lot of messages at once. Please send this one in an hour.",
};

export interface SubjectOption<Subject> extends RadioOption<Subject> {
  /** The message field's placeholder while this option is selected. */
  prompt: string;
}

interface MessageFormProps<Subject extends string> {
  title: string;
  submitLabel: string;
  subjectLabel: string;
  subjectOptions: SubjectOption<Subject>[];
  subjectSchema: z.ZodType<Subject, string>;
  buildBody: (subject: Subject, message: string) => CreateFeedbackBody;
  onSent: () => void;
  header?: ReactNode;
}

/** A subject and a message: the form of both general feedback and a report about a listing. */
export function MessageForm<Subject extends string>(props: MessageFormProps<Subject>): ReactNode {
  const { subjectOptions, subjectSchema, buildBody, onSent } = props;
  const { client, services } = useUserScope();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ subject: subjectSchema, message: feedbackMessageSchema })),
    defaultValues: { subject: '', message: '' },
  });
  const { field, fieldState } = useController({ control, name: 'subject' });
  useDiscardGuard(formState.dirtyFields.message === true);

  const sendWithKey = useIdempotencyKey();
  const submit = useAction(
    () =>
      handleSubmit(async ({ subject, message }) => {
        await sendWithKey((idempotencyKey) => sendFeedback(client, buildBody(subject, message), idempotencyKey));
        services.playHaptic('success');
        onSent();
      })(),
    ERROR_TEXTS,
  );

  return (
    <Screen
      title={props.title}
      footer={
        <SubmitFooter
          label={props.submitLabel}
          action={submit}
          offlinePurpose="send this"
          hasFieldErrors={Object.keys(formState.errors).length > 0}
        />
      }
    >
      {props.header}
      <RadioField<string>
        label={props.subjectLabel}
        options={subjectOptions}
        value={field.value}
        onChange={field.onChange}
        error={fieldState.error?.message}
      />
      <FormTextField
        control={control}
        name="message"
        label="Message"
        multiline
        placeholder={subjectOptions.find(({ value }) => value === field.value)?.prompt}
        hint="Only our team sees this."
        characterLimit={MAX_FEEDBACK_LENGTH}
      />
    </Screen>
  );
}
