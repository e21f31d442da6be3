import {
  requestCodeBodySchema,
  requestSignInCode,
  verifyCodeBodySchema,
  verifySignInCode,
} from '@halal/contracts/auth';
import { zodResolver } from '@hookform/resolvers/zod';
import { Alert, Button, Center, Flex, Group, Stack, Text, Title } from '@mantine/core';
import { useEffect, useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { setSession, useSessionStore } from '../../api/session.ts';
import { useAction } from '../../api/use-action.ts';
import { TextField } from '../../ui/form/fields.tsx';
import { Logo } from '../../ui/logo.tsx';
import { StarPattern } from '../../ui/star.tsx';
import { ErrorAlert } from '../../ui/states.tsx';

function EmailStep({ onSent }: { onSent: (email: string) => void }): ReactNode {
  const hasExpired = useSessionStore((state) => state.hasExpired);
  const runner = useAction('inline');
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(requestCodeBodySchema),
    defaultValues: { email: '' },
  });
  useEffect(() => setFocus('email'), [setFocus]);

  const submitForm = handleSubmit(async (body) => {
    if (await runner.run((client) => requestSignInCode(client, body))) onSent(body.email);
  });

  return (
    <form noValidate onSubmit={submitForm}>
      <Stack>
        <Title>Sign in</Title>
        <Text c="dimmed">We'll e-mail you a six-digit code. Only administrators can sign in here.</Text>
        {hasExpired && <Alert color="info">Your session has ended. Sign in to carry on where you were.</Alert>}
        <TextField control={control} name="email" label="E-mail" type="email" autoComplete="email" />
        {runner.errorMessage && <ErrorAlert>{runner.errorMessage}</ErrorAlert>}
        <Button type="submit" size="md" loading={runner.isRunning}>
          Send code
        </Button>
      </Stack>
    </form>
  );
}

function CodeStep({ email, onBack }: { email: string; onBack: () => void }): ReactNode {
  const runner = useAction('inline');
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(verifyCodeBodySchema),
    defaultValues: { email, code: '', sessionKind: 'console' },
  });
  useEffect(() => setFocus('code'), [setFocus]);

  const submitForm = handleSubmit((body) =>
    runner.run(async (client) => setSession(await verifySignInCode(client, body))),
  );
  const resendCode = (): Promise<boolean> =>
    runner.run((client) => requestSignInCode(client, { email }), 'A new code is on its way.');

  return (
    <form noValidate onSubmit={submitForm}>
      <Stack>
        <Title>Check your e-mail</Title>
        <Text c="dimmed">We sent a code to {email}. It works for 10 minutes.</Text>
        <TextField control={control} name="code" label="Code" inputMode="numeric" autoComplete="one-time-code" />
        {runner.errorMessage && <ErrorAlert>{runner.errorMessage}</ErrorAlert>}
        <Button type="submit" size="md" loading={runner.isRunning}>
          Sign in
        </Button>
        <Group justify="space-between" gap={0}>
          <Button variant="subtle" onClick={onBack}>
            Use another address
          </Button>
          <Button variant="subtle" onClick={resendCode}>
            Send a new code
          </Button>
        </Group>
      </Stack>
    </form>
  );
}

export function SignInPage(): ReactNode {
  const [email, setEmail] = useState<string | null>(null);
  return (
    <Flex component="main" mih="100dvh">
      <title>Sign in · Halal Directory</title>
      <Center flex={1} p="lg">
        <Stack w="100%" maw={360} gap={40}>
          <Logo />
          {email ? <CodeStep email={email} onBack={() => setEmail(null)} /> : <EmailStep onSent={setEmail} />}
        </Stack>
      </Center>
      <StarPattern flex={1} m="md" p={56} bdrs={22} visibleFrom="md" style={{ alignContent: 'end' }}>
        <Text fz={40} fw={800} lh={1.2} maw={460}>
          A directory that people can trust.
        </Text>
        <Text size="lg" mt="sm" maw={440}>
          Check listings and certificates, look after causes, and pay businesses on time.
        </Text>
      </StarPattern>
    </Flex>
  );
}
