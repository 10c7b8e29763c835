import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { useSignOut } from '../../hooks/useSession';
import { Card, Row, Section, Spinner } from '../common';

export function AccountSection(): ReactElement {
  const navigation = useNavigation();
  const signOut = useConfirmedAction(
    {
      title: 'Sign out?',
      message:
        'This phone stops getting alerts. Your cameras and schedules keep running.',
      confirmLabel: 'Sign out',
      failureTitle: 'Could not sign out',
    },
    useSignOut(),
  );

  return (
    <Section title="Account">
      <Card variant="rows">
        <Row
          icon="fingerprint"
          title="Passkeys"
          onPress={() => navigation.navigate('Passkeys')}
        />
        <Row
          icon="smartphone"
          title="Signed-in phones"
          onPress={() => navigation.navigate('Sessions')}
        />
        <Row
          icon="logout"
          tint="gray"
          title="Sign out"
          trailing={signOut.isPending && <Spinner />}
          disabled={signOut.isPending}
          onPress={signOut.run}
        />
        <Row
          destructive
          icon="delete-forever"
          title="Delete account"
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </Card>
    </Section>
  );
}
