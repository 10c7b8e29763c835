import type { StaffInput, StaffRole } from '@lintel/domain';
import type { Context } from '../../server/src/core/context';
import { insertStaffMember } from '../../server/src/staff/staffQueries';

export const TEST_STAFF: Record<StaffRole, StaffInput> = {
  agent: {
    email: 'agent@example.com',
    displayName: 'Dana Reyes',
    role: 'agent',
  },
  operator: {
    email: 'operator@example.com',
    displayName: 'Omar Haddad',
    role: 'operator',
  },
};

/** Safe to repeat. They sign in with a mailed code, as all staff do. */
export async function createTestStaff({ db, clock }: Context): Promise<void> {
  for (const input of Object.values(TEST_STAFF)) {
    await insertStaffMember(db, input, clock.now());
  }
}
