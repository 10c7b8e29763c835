import { serverUrlSchema } from '@lintel/domain';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { useServerUrl } from '../../hooks/auth/useServerUrl';
import { usePreference } from '../../hooks/usePreference';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { Button, TextField } from '../common';

const serverFormSchema = z.object({ serverUrl: serverUrlSchema });

export function ServerForm({ onSaved }: { onSaved?(): void }): ReactElement {
  const currentUrl = useServerUrl();
  const [, setServerUrl] = usePreference('serverUrl');
  const form = useSchemaForm({
    schema: serverFormSchema,
    defaultValues: { serverUrl: currentUrl ?? '' },
    onSubmit({ serverUrl }) {
      setServerUrl(serverUrl);
      onSaved?.();
    },
  });

  return (
    <>
      <TextField
        control={form.control}
        name="serverUrl"
        label="Server address"
        hint="Whoever runs your Lintel server can tell you."
        icon="dns"
        placeholder="lintel.example.com"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={form.submit}
      />
      <Button label="Use this server" onPress={form.submit} />
    </>
  );
}
