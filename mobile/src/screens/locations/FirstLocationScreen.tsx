import type { Invitation } from '@lintel/domain';
import { type ReactElement, useState } from 'react';
import { Button, Screen, SubmitButton, Text } from '../../components/common';
import { InvitationCard } from '../../components/locations/InvitationCard';
import { LocationFields } from '../../components/locations/LocationFields';
import { useNewLocationForm } from '../../hooks/locations/useLocationForm';

/** The Home tab of an account without locations. */
export function FirstLocationScreen({
  invitations,
}: {
  invitations: Invitation[];
}): ReactElement {
  const form = useNewLocationForm();
  const [hasChosenForm, setHasChosenForm] = useState(invitations.length === 0);
  const invitationCards = invitations.map(invitation => (
    <InvitationCard key={invitation.id} invitation={invitation} />
  ));

  if (invitations.length > 0 && !hasChosenForm) {
    return (
      <Screen title="You’re invited">
        {invitationCards}
        <Button
          label="Add my own location"
          variant="text"
          onPress={() => setHasChosenForm(true)}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title="Add location"
      footer={<SubmitButton label="Save" form={form} />}
    >
      {invitationCards}
      <Text color="textMuted">
        Start with the home you want to protect. You can add more later.
      </Text>
      <LocationFields form={form} />
    </Screen>
  );
}
