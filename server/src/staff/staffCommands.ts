import {
  emailSchema,
  staffInputSchema,
  type StaffMember,
  staffRoleSchema,
} from '@lintel/domain';
import type { Command } from 'commander';
import type { RunOperatorAction } from '../operations/operatorCommand';
import {
  addStaffMember,
  getStaffIdByEmail,
  listStaff,
  removeStaffMember,
} from './staffService';

const ROLE_CHOICES = staffRoleSchema.options.join(' or ');

function formatStaffMember({
  displayName,
  email,
  role,
  onDuty,
}: StaffMember): string {
  return `${displayName} <${email}>, ${role}, ${onDuty ? 'on' : 'off'} duty`;
}

export function addStaffCommands(
  program: Command,
  runAction: RunOperatorAction,
): void {
  program
    .command('add-staff')
    .description('create a staff account for the console')
    .argument('<role>', ROLE_CHOICES)
    .argument('<email>')
    .argument('<name...>', 'the name that households see')
    .action((role: string, email: string, nameParts: string[]) =>
      runAction(async context => {
        const input = staffInputSchema.parse({
          role: staffRoleSchema.parse(role.toLowerCase(), {
            error: () => `The role must be ${ROLE_CHOICES}.`,
          }),
          email,
          displayName: nameParts.join(' '),
        });
        await addStaffMember(context, input);
        return `${input.email} can sign in at ${context.config.PUBLIC_URL}/console/`;
      }),
    );
  program
    .command('list-staff')
    .description('list the staff accounts')
    .action(() =>
      runAction(async context => {
        const lines = (await listStaff(context)).items.map(formatStaffMember);
        return lines.join('\n') || 'There are no staff accounts.';
      }),
    );
  program
    .command('remove-staff <email>')
    .description('delete a staff account and end its sessions')
    .action((email: string) =>
      runAction(async context => {
        await removeStaffMember(
          context,
          await getStaffIdByEmail(context, emailSchema.parse(email)),
        );
        return `${email} no longer has a staff account.`;
      }),
    );
}
