import { type ReactElement, useState } from 'react';
import { CodeForm } from '../../components/auth/CodeForm';
import { EmailForm } from '../../components/auth/EmailForm';
import { ServerForm } from '../../components/auth/ServerForm';
import { ServerSetting } from '../../components/auth/ServerSetting';
import { SignInLayout } from '../../components/auth/SignInLayout';
import { Text } from '../../components/common';
import { useServerUrl } from '../../hooks/auth/useServerUrl';

export function SignInScreen(): ReactElement {
  const serverUrl = useServerUrl();
  const [email, setEmail] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);

  if (!serverUrl) {
    return (
      <SignInLayout>
        <Text role="heading" variant="screen">
          Connect to your server
        </Text>
        <ServerForm />
      </SignInLayout>
    );
  }
  if (isCodeSent) {
    return (
      <SignInLayout>
        <CodeForm
          serverUrl={serverUrl}
          email={email}
          onChangeEmail={() => setIsCodeSent(false)}
        />
      </SignInLayout>
    );
  }
  return (
    <SignInLayout>
      <EmailForm
        serverUrl={serverUrl}
        initialEmail={email}
        onCodeSent={recipient => {
          setEmail(recipient);
          setIsCodeSent(true);
        }}
      />
      <ServerSetting serverUrl={serverUrl} />
    </SignInLayout>
  );
}
