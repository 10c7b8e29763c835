import { expect, test } from '../support/browser/fixtures';
import { openSettings } from '../support/browser/settings';
import { addMember } from '../support/household';

test('check 12: a member’s device settings have no Remove device action', async ({
  page,
  server,
  owner,
  homes,
  openApp,
}) => {
  const { location } = await homes.startHome(owner);
  const member = await server.signIn('member@example.com');
  await addMember(owner, location, member);
  await openApp({ user: member });

  await openSettings(page, 'Maple Street', 'Front Door');

  await expect(page.getByText('Firmware')).toBeVisible();
  await expect(page.getByText('Remove device')).toHaveCount(0);
});
