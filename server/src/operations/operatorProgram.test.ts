import { expect, test } from 'vitest';
import { useTestServer } from '../../../test/support/useTestServer';
import { createOperatorProgram } from './operatorProgram';

const server = await useTestServer();

async function runOperator(commandLine: string) {
  let output = '';
  await createOperatorProgram(async action => {
    output = await action(server.context);
  }).parseAsync(commandLine.split(' '), { from: 'user' });
  return output;
}

// These run first, while the database is still empty.
test.each([
  ['list-staff', 'There are no staff accounts.'],
  ['list-upgrade-requests', 'There are no upgrade requests.'],
])('%s says when its list is empty', async (command, expected) => {
  expect(await runOperator(command)).toBe(expected);
});

test('add-staff accepts any letter case in the role and the email', async () => {
  await runOperator('add-staff Operator Jose@Example.com José Núñez');
  expect(await runOperator('list-staff')).toContain(
    'José Núñez <jose@example.com>, operator, off duty',
  );
});

test('add-staff names the valid roles', async () => {
  await expect(
    runOperator('add-staff boss ana@example.com Ana'),
  ).rejects.toThrow('The role must be agent or operator.');
});

test('remove-staff deletes the account', async () => {
  await runOperator('add-staff agent dana@example.com Dana');
  await runOperator('remove-staff Dana@example.com');
  expect(await runOperator('list-staff')).not.toContain('dana@example.com');
});

test('list-upgrade-requests names a user who has asked', async () => {
  const owner = await server.signIn();
  await owner.call('requestUpgrade');
  expect(await runOperator('list-upgrade-requests')).toContain(
    owner.user.email,
  );
});

test.each([
  ['grant-plan', 'paid'],
  ['revoke-plan', 'none'],
])('%s sets the tier %s', async (command, tier) => {
  const owner = await server.signIn();
  await runOperator(`${command} ${owner.user.email.toUpperCase()}`);
  expect(await owner.call('getSubscription')).toMatchObject({ tier });
});
