import type { Location, Membership } from '@lintel/domain';
import { type ReactElement, useState } from 'react';
import { useMemberActions } from '../../hooks/members/useMembers';
import { useProfile } from '../../hooks/useSession';
import { joinDetails } from '../../utils/text';
import { Divider, OptionSheet, Row } from '../common';
import { ROLE_OPTIONS } from './roleOptions';

interface MemberRowProps {
  location: Location;
  member: Membership;
}

export function MemberRow({ location, member }: MemberRowProps): ReactElement {
  const { data: user } = useProfile();
  const { roleChange, removal } = useMemberActions(member);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const name = member.displayName ?? member.invitedEmail;
  const role = ROLE_OPTIONS[member.role];
  const isInvited = member.status === 'pending';
  const isCurrentUser = member.userId === user?.id;
  const canEdit = !isCurrentUser && member.userId !== location.ownerId;

  return (
    <>
      <Row
        icon={isInvited ? 'mail' : role.icon}
        tint={isInvited ? 'gray' : 'blue'}
        title={isCurrentUser ? `${name} (you)` : name}
        subtitle={joinDetails(
          role.title,
          isInvited ? 'Not joined yet' : member.invitedEmail,
        )}
        disabled={roleChange.isPending || removal.isPending}
        onPress={canEdit ? () => setIsSheetOpen(true) : undefined}
      />
      {isSheetOpen && (
        <OptionSheet
          title={name}
          options={Object.values(ROLE_OPTIONS)}
          selectedValue={member.role}
          onSelect={value => value !== member.role && roleChange.run(value)}
          onClose={() => setIsSheetOpen(false)}
        >
          <Divider />
          <Row
            destructive
            icon="person-remove"
            title={
              isInvited ? 'Withdraw invitation' : `Remove from ${location.name}`
            }
            trailing={null}
            onPress={() => {
              setIsSheetOpen(false);
              void removal.run();
            }}
          />
        </OptionSheet>
      )}
    </>
  );
}
