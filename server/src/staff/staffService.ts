import type { Page, StaffInput, StaffMember, StaffRole } from '@lintel/domain';
import type { StaffCaller } from '../access/callers';
import { queueChanged } from '../cases/caseStepService';
import type { Context } from '../core/context';
import { ApiError, requireFound } from '../core/errors';
import {
  deleteStaffMember,
  findStaffByEmail,
  insertStaffMember,
  selectStaff,
  updateStaffRole,
} from './staffQueries';

export async function listStaff({
  db,
  clock,
}: Context): Promise<Page<StaffMember>> {
  return { items: await selectStaff(db, clock.now()) };
}

export async function getStaffIdByEmail(
  { db }: Context,
  email: string,
): Promise<string> {
  const staffMember = await findStaffByEmail(db, email);
  if (!staffMember) {
    throw new ApiError(
      'notFound',
      `No staff account has the address ${email}.`,
    );
  }
  return staffMember.id;
}

export async function addStaffMember(
  { db, clock }: Context,
  input: StaffInput,
): Promise<StaffMember> {
  const staffMember = await insertStaffMember(db, input, clock.now());
  if (!staffMember) {
    throw new ApiError(
      'conflict',
      'That address already has a staff account.',
      { field: 'email' },
    );
  }
  return staffMember;
}

/** Operators cannot demote or remove themselves, so the last one cannot lock everyone out. */
export function requireOtherStaffMember(
  caller: StaffCaller,
  staffId: string,
): void {
  if (caller.staffId === staffId) {
    throw new ApiError(
      'conflict',
      'Ask another operator to change or remove your own account.',
    );
  }
}

export async function setStaffRole(
  { db, bus }: Context,
  staffId: string,
  role: StaffRole,
): Promise<void> {
  requireFound(await updateStaffRole(db, staffId, role), 'staff account');
  bus.publish(queueChanged, null);
}

export async function removeStaffMember(
  { db, bus }: Context,
  staffId: string,
): Promise<void> {
  requireFound(await deleteStaffMember(db, staffId), 'staff account');
  bus.publish(queueChanged, null);
}
