import { emailSchema } from '@lintel/domain';
import type { Command } from 'commander';
import { getUserByEmail } from '../accounts/accountService';
import type { RunOperatorAction } from '../operations/operatorCommand';
import { grantPaidPlan, listUpgradeRequests, revokePlan } from './planService';

export function addPlanCommands(
  program: Command,
  runAction: RunOperatorAction,
): void {
  program
    .command('list-upgrade-requests')
    .description('list the users who have asked for the paid plan')
    .action(() =>
      runAction(async context => {
        const lines = (await listUpgradeRequests(context)).map(
          ({ email, requestedAt }) => `${requestedAt}  ${email}`,
        );
        return lines.join('\n') || 'There are no upgrade requests.';
      }),
    );
  program
    .command('grant-plan <email>')
    .description('give a user the paid plan')
    .action((email: string) =>
      runAction(async context => {
        const user = await getUserByEmail(context, emailSchema.parse(email));
        await grantPaidPlan(context, user.id);
        return `${user.email} now has the paid plan.`;
      }),
    );
  program
    .command('revoke-plan <email>')
    .description("end a user's plan or trial now")
    .action((email: string) =>
      runAction(async context => {
        const user = await getUserByEmail(context, emailSchema.parse(email));
        await revokePlan(context, user.id);
        return `${user.email} now has no plan.`;
      }),
    );
}
