import { emailSchema } from '@lintel/domain';
import type { Command } from 'commander';
import { getUserByEmail } from '../accounts/accountService';
import type { RunWithContext } from '../operations/operatorCommand';
import { grantPaidPlan, listUpgradeRequests, revokePlan } from './planService';

export function addPlanCommands(
  program: Command,
  runWithContext: RunWithContext,
): void {
  const changePlan = (
    email: string,
    change: typeof grantPaidPlan,
  ): Promise<void> =>
    runWithContext(async context => {
      const user = await getUserByEmail(context, emailSchema.parse(email));
      const { tier } = await change(context, user.id);
      console.log(`${user.email} now has the tier "${tier}".`);
    });

  program
    .command('list-upgrade-requests')
    .description('list the users who have asked for the paid plan')
    .action(() =>
      runWithContext(async context =>
        console.table(await listUpgradeRequests(context)),
      ),
    );
  program
    .command('grant-plan <email>')
    .description('give a user the paid plan')
    .action((email: string) => changePlan(email, grantPaidPlan));
  program
    .command('revoke-plan <email>')
    .description("end a user's plan or trial now")
    .action((email: string) => changePlan(email, revokePlan));
}
