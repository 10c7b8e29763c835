import { routes, SIGN_IN_CODE_TTL_MINUTES } from '@lintel/domain';
import { type ReactNode, useState } from 'react';
import { callApi } from '../../lib/apiClient';
import { setSessionToken } from '../../lib/sessionToken';
import { Logo } from '../layout/Logo';
import { PageHeader } from '../layout/PageHeader';
import { Button } from '../ui/Button';
import { TextField } from '../ui/Fields';
import { Form } from '../ui/Form';

export function SignInPage(): ReactNode {
  const [email, setEmail] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);

  async function requestCode(body: { email: string }): Promise<void> {
    await callApi('requestStaffCode', { body });
    setEmail(body.email);
    setIsCodeSent(true);
  }

  async function verifyCode(body: {
    email: string;
    code: string;
  }): Promise<void> {
    const { token } = await callApi('verifyStaffCode', { body });
    setSessionToken(token);
  }

  return (
    <main className="grid min-h-dvh grid-cols-1 place-items-center bg-linear-to-br from-button to-video p-4">
      <div className="w-full max-w-md space-y-6 rounded-[1.875rem] bg-card p-6 shadow-xl sm:p-10">
        <Logo />
        {isCodeSent ? (
          <Form
            key="code"
            schema={routes.verifyStaffCode.body}
            defaultValues={{ email }}
            onSubmit={verifyCode}
            submitLabel="Sign in"
            secondaryAction={
              <Button onClick={() => setIsCodeSent(false)}>Back</Button>
            }
          >
            <PageHeader
              title="Check your email"
              description={`If ${email} has a staff account, its code is on the way and works for ${SIGN_IN_CODE_TTL_MINUTES} minutes.`}
            />
            <TextField
              name="code"
              label="Code"
              inputMode="numeric"
              autoComplete="one-time-code"
              autoFocus
            />
          </Form>
        ) : (
          <Form
            key="email"
            schema={routes.requestStaffCode.body}
            defaultValues={{ email }}
            onSubmit={requestCode}
            submitLabel="Email me a code"
          >
            <PageHeader
              title="Sign in"
              description="For agents and operators. Cases do not reach you while you are signed out."
            />
            <TextField
              name="email"
              label="Work email"
              type="email"
              autoComplete="email"
              autoFocus
            />
          </Form>
        )}
      </div>
    </main>
  );
}
