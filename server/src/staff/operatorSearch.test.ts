import { expect, test } from 'vitest';
import { signInStaff } from '../../../test/support/cases';
import { createLocation } from '../../../test/support/household';
import { useTestServer } from '../../../test/support/useTestServer';

const server = await useTestServer();
const operator = await signInStaff(server, { role: 'operator' });
const owner = await server.signIn('owner@example.com');
await owner.call('updateProfile', { body: { displayName: 'José Núñez' } });
await createLocation(owner, { name: 'Zoë’s Café' });
await createLocation(await server.signIn('other@example.com'));

test.each(['jose nunez', ' NÚÑEZ ', 'ówner@'])(
  'the search "%s" finds only the matching account',
  async search => {
    const { items } = await operator.call('listAccountPlans', {
      query: { search },
    });
    expect(items).toMatchObject([{ displayName: 'José Núñez' }]);
  },
);

test.each(['cafe', "Zoë's", 'ZOES CAFÉ'])(
  'the search "%s" finds only the matching location',
  async search => {
    const { items } = await operator.call('listReceiverAccounts', {
      query: { search },
    });
    expect(items).toMatchObject([{ locationName: 'Zoë’s Café' }]);
  },
);
