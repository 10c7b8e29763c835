import { routes } from '@lintel/domain';
import type { ReactElement } from 'react';
import { useSignIn } from '../../hooks/auth/useSignIn';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useServices } from '../../hooks/useServices';
import { useAppSelector } from '../../hooks/useStore';
import { Banner, Button, SubmitButton, Text, TextField } from '../common';

interface EmailFormProps {
  serverUrl: string;
  initialEmail: string;
  onCodeSent(email: string): void;
}

export function EmailForm({
  serverUrl,
  initialEmail,
  onCodeSent,
}: EmailFormProps): ReactElement {
  const { passkeys } = useServices();
  const hasSessionExpired = useAppSelector(
    state => state.session.endReason === 'expired',
  );
  const { requestCode, signInWithPasskey } = useSignIn(serverUrl);
  const passkeySignIn = useAsyncAction(
    'Could not sign in with a passkey',
    signInWithPasskey,
  );
  const form = useSchemaForm({
    schema: routes.requestSignInCode.body,
    defaultValues: { email: initialEmail },
    async onSubmit({ email }) {
      await requestCode(email);
      onCodeSent(email);
    },
  });

  return (
    <>
      <Text role="heading" variant="screen">
        Sign in or sign up
      </Text>
      {hasSessionExpired && (
        <Banner
          icon="info"
          tint="blue"
          message="You are signed out on this phone. Sign in to get alerts again."
        />
      )}
      <Text color="textMuted">We will email you a one-time code.</Text>
      <TextField
        control={form.control}
        name="email"
        label="Email"
        icon="email"
        placeholder="you@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={form.submit}
      />
      <SubmitButton label="Email me a code" form={form} />
      {passkeys.isSupported() && (
        <Button
          label="Use a passkey"
          variant="secondary"
          icon="fingerprint"
          loading={passkeySignIn.isPending}
          onPress={passkeySignIn.run}
        />
      )}
    </>
  );
}
