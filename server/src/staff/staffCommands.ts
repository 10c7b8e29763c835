import { emailSchema, staffInputSchema, staffRoleSchema } from '@lintel/domain';
import { Argument, type Command } from 'commander';
import type { RunWithContext } from '../operations/operatorCommand';
import {
  addStaffMember,
  getStaffIdByEmail,
  listStaff,
  removeStaffMember,
} from './staffService';

export function addStaffCommands(
  program: Command,
  runWithContext: RunWithContext,
): void {
  program
    .command('add-staff')
    .description('create a staff account for the console')
    .addArgument(new Argument('<role>').choices(staffRoleSchema.options))
    .argument('<email>')
    .argument('<name...>', 'the name that households see')
    .action((role: string, email: string, nameParts: string[]) =>
      runWithContext(async context => {
        const input = staffInputSchema.parse({
          role,
          email,
          displayName: nameParts.join(' '),
        });
        await addStaffMember(context, input);
        console.log(
          `${input.email} can sign in at ${context.config.PUBLIC_URL}/console/`,
        );
      }),
    );
  program
    .command('list-staff')
    .description('list the staff accounts')
    .action(() =>
      runWithContext(async context =>
        console.table((await listStaff(context)).items),
      ),
    );
  program
    .command('remove-staff <email>')
    .description('delete a staff account and end its sessions')
    .action((email: string) =>
      runWithContext(async context => {
        await removeStaffMember(
          context,
          await getStaffIdByEmail(context, emailSchema.parse(email)),
        );
        console.log(`${email} no longer has a staff account.`);
      }),
    );
}
