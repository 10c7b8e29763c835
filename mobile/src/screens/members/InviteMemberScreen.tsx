import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import {
  Card,
  Field,
  RadioRow,
  Screen,
  SubmitButton,
  TextField,
} from '../../components/common';
import { ROLE_OPTIONS } from '../../components/members/roleOptions';
import { useInvitationForm } from '../../hooks/members/useMembers';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import type { ScreenProps } from '../../navigation/types';

export function InviteMemberScreen({
  route,
}: ScreenProps<'InviteMember'>): ReactElement {
  const form = useInvitationForm(route.params.locationId);
  const role = useController({ control: form.control, name: 'role' }).field;
  useUnsavedChangesGuard(form.hasUnsavedChanges);

  return (
    <Screen
      title="Invite someone"
      footer={<SubmitButton label="Send invitation" form={form} />}
    >
      <TextField
        control={form.control}
        name="email"
        label="Email"
        hint="They sign in to Lintel with this address and accept."
        icon="mail"
        placeholder="name@example.com"
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
      <Field label="Role">
        <Card variant="rows" role="radiogroup" aria-label="Role">
          {Object.values(ROLE_OPTIONS).map(({ value, ...rowProps }) => (
            <RadioRow
              key={value}
              {...rowProps}
              selected={value === role.value}
              onPress={() => role.onChange(value)}
            />
          ))}
        </Card>
      </Field>
    </Screen>
  );
}
