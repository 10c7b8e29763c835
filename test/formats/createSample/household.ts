import type { UserClient } from '../../../dev/api/apiClient';
import {
  createZone,
  enableMonitoring,
  requestHelp,
  signInStaff,
} from '../../support/cases';
import type { HomeFactory } from '../../support/homeFactory';
import { addMember, getModeId } from '../../support/household';
import type { TestServer } from '../../support/testServer';

const SAFE_WORD = 'blue heron';

/** Gives the home one of everything that a household can store, and an open case. */
export async function populateHousehold(
  server: TestServer,
  owner: UserClient,
  {
    location,
    locationId,
    deviceId,
  }: Awaited<ReturnType<HomeFactory['startHome']>>,
) {
  const params = { locationId };
  await owner.call('updateProfile', { body: { displayName: 'Zoë O’Neil' } });
  await addMember(owner, location, await server.signIn('member@example.com'));
  await owner.call('inviteMember', {
    params,
    body: { email: 'invitee@example.com', role: 'member' },
  });
  await owner.call('createMode', {
    params,
    body: {
      name: 'Night',
      deviceRules: [{ deviceId, motion: true, record: true, notify: false }],
    },
  });
  await owner.call('createScheduleRule', {
    params,
    // Three days ahead, so that it is not due when the sample is opened.
    body: {
      days: [(server.clock.now().getUTCDay() + 3) % 7],
      startTime: '22:00',
      modeId: getModeId(location, 'home'),
    },
  });
  await createZone({ owner, deviceId });
  await owner.call('setNotificationPref', {
    params: { label: 'animal' },
    body: { enabled: false },
  });
  await owner.call('startSnooze', { params, body: { durationMinutes: 60 } });
  await enableMonitoring({ owner, locationId });
  await owner.call('setSafeWord', { params, body: { safeWord: SAFE_WORD } });

  const { caseId } = await requestHelp({ owner, locationId });
  const agent = await signInStaff(server, { email: 'agent@example.com' });
  return { caseId, agentToken: agent.token!, safeWord: SAFE_WORD };
}
