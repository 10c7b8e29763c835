import { type Location, MAX_MEMBERS_PER_LOCATION } from '@lintel/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import {
  AddButton,
  Card,
  NotFoundState,
  QueryContent,
  Screen,
  Text,
} from '../../components/common';
import { LocationGate } from '../../components/locations/LocationGate';
import { MemberRow } from '../../components/members/MemberRow';
import { useMembers } from '../../hooks/members/useMembers';
import type { ScreenProps } from '../../navigation/types';

const TITLE = 'Members';

function MemberList({ location }: { location: Location }): ReactElement {
  const navigation = useNavigation();
  const query = useMembers(location.id);
  return (
    <QueryContent query={query}>
      {({ items: members }) => (
        <>
          <Text variant="secondary" color="textMuted">
            These people see the cameras at {location.name} and get its alerts.
          </Text>
          <Card variant="rows">
            {members.map(member => (
              <MemberRow key={member.id} location={location} member={member} />
            ))}
          </Card>
          <AddButton
            label="Invite someone"
            isAtLimit={members.length >= MAX_MEMBERS_PER_LOCATION}
            limitMessage={`A location can have at most ${MAX_MEMBERS_PER_LOCATION} members.`}
            onPress={() =>
              navigation.navigate('InviteMember', { locationId: location.id })
            }
          />
          <Text variant="secondary" color="textMuted">
            Whoever created a location always stays its owner, and their plan
            covers everyone there.
          </Text>
        </>
      )}
    </QueryContent>
  );
}

export function MembersScreen({ route }: ScreenProps<'Members'>): ReactElement {
  return (
    <LocationGate locationId={route.params.locationId} title={TITLE}>
      {location => (
        <Screen title={TITLE}>
          {location.role === 'owner' ? (
            <MemberList location={location} />
          ) : (
            <NotFoundState
              icon="group"
              title="Only owners manage members"
              message={`Ask an owner of ${location.name} to invite or remove someone.`}
            />
          )}
        </Screen>
      )}
    </LocationGate>
  );
}
