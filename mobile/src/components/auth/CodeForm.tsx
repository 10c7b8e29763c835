import {
  routes,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_TTL_MINUTES,
  signInCodeSchema,
} from '@lintel/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSignIn } from '../../hooks/auth/useSignIn';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useBackButton } from '../../hooks/useBackButton';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { showToast } from '../../utils/toast';
import { Button, SubmitButton, Text, TextField } from '../common';

const codeFormSchema = routes.verifySignInCode.body.pick({ code: true });

interface CodeFormProps {
  serverUrl: string;
  email: string;
  onChangeEmail(): void;
}

export function CodeForm({
  serverUrl,
  email,
  onChangeEmail,
}: CodeFormProps): ReactElement {
  const { requestCode, signInWithCode } = useSignIn(serverUrl);
  useBackButton(onChangeEmail);
  const form = useSchemaForm({
    schema: codeFormSchema,
    defaultValues: { code: '' },
    onSubmit: ({ code }) => signInWithCode(email, code),
  });
  const resendCode = useAsyncAction('Could not send a new code', async () => {
    await requestCode(email);
    form.reset({ code: '' });
    showToast('success', 'New code sent');
  });

  function submitWhenComplete(code: string): void {
    if (signInCodeSchema.safeParse(code).success) {
      void form.submit();
    }
  }

  return (
    <>
      <Text role="heading" variant="screen">
        Check your email
      </Text>
      <Text color="textMuted">
        Enter the {SIGN_IN_CODE_LENGTH}-digit code we sent to{' '}
        <Text variant="bodyStrong">{email}</Text>. It works for{' '}
        {SIGN_IN_CODE_TTL_MINUTES} minutes.
      </Text>
      <TextField
        control={form.control}
        name="code"
        label="Code"
        icon="pin"
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        onChangeText={submitWhenComplete}
        onSubmitEditing={form.submit}
      />
      <SubmitButton label="Sign in" form={form} />
      <View style={styles.links}>
        <Button
          label="Send a new code"
          variant="text"
          compact
          disabled={resendCode.isPending}
          onPress={resendCode.run}
        />
        <Button
          label="Change email"
          variant="text"
          compact
          onPress={onChangeEmail}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
  },
});
