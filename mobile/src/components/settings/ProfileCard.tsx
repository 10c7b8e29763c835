import { profileInputSchema } from '@lintel/domain';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useSubscription } from '../../hooks/plan/usePlan';
import { useSetDisplayName } from '../../hooks/settings/useAccount';
import { useProfile } from '../../hooks/useSession';
import { describePlan } from '../../utils/plan/describePlan';
import { Card, RenameDialog, Row } from '../common';

function ProfileRow(): ReactElement {
  const { data: user, isFetching, refetch } = useProfile();
  const setDisplayName = useSetDisplayName();
  const [isEditing, setIsEditing] = useState(false);

  if (!user) {
    return (
      <Row
        icon="account-circle"
        title="Your name"
        subtitle={isFetching ? 'Loading…' : 'This didn’t load. Tap to retry.'}
        trailing={null}
        onPress={refetch}
      />
    );
  }
  return (
    <>
      <Row
        icon="account-circle"
        title={user.displayName}
        subtitle={user.email}
        maxSubtitleLines={1}
        accessibilityHint="Changes your name"
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <RenameDialog
          title="Your name"
          hint="Your household sees it in Members and History."
          nameSchema={profileInputSchema.shape.displayName}
          currentName={user.displayName}
          onSave={setDisplayName}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}

export function ProfileCard(): ReactElement {
  const navigation = useNavigation();
  const { data: subscription } = useSubscription();
  const plan = subscription && describePlan(subscription);
  return (
    <Card variant="rows">
      <ProfileRow />
      <Row
        icon="workspace-premium"
        title="Plan"
        subtitle={plan?.name}
        onPress={() => navigation.navigate('Plan')}
      />
    </Card>
  );
}
