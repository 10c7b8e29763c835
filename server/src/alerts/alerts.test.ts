import { type Label, LABELS, MINUTE_MS, SECOND_MS } from '@lintel/domain';
import { describe, expect, test } from 'vitest';
import { UserClient } from '../../../dev/api/apiClient';
import {
  buildDetections,
  connectPhone,
  createArmedHousehold,
  getEvent,
  reportEvent,
} from '../../../test/support/events';
import { addMember, type Household } from '../../../test/support/household';
import { useTestServer } from '../../../test/support/useTestServer';
import { waitUntil } from '../../../test/support/waitUntil';

const server = await useTestServer();

function waitForDelivery({ owner }: Household, eventId: string) {
  return waitUntil(
    'the alert is delivered',
    async () => (await getEvent(owner, eventId)).notification?.deliveredBy,
  );
}

test('every notification preference starts on', async () => {
  const client = await server.signIn();
  const { items } = await client.call('listNotificationPrefs');
  expect(items).toMatchObject(LABELS.map(label => ({ label, enabled: true })));
});

describe('pushes', () => {
  test('reach a phone on another server', async () => {
    const home = await createArmedHousehold(server);
    const peer = await server.startPeer();
    const phone = await connectPhone(
      new UserClient(peer.url, home.owner.token, home.owner.user),
    );
    const { eventId } = await reportEvent(home);
    const push = await phone.waitForPush().finally(() => peer.close());
    expect(push.target).toEqual({ type: 'event', eventId });
  });

  test('reach a second phone although the first has acknowledged', async () => {
    const home = await createArmedHousehold(server);
    const secondSession = await server.signIn(home.owner.user.email);
    await connectPhone(home.owner);
    await waitForDelivery(home, (await reportEvent(home)).eventId);
    const secondPhone = await connectPhone(secondSession);
    expect(await secondPhone.listPushes()).toHaveLength(1);
  });

  test('are sent again while unacknowledged', async () => {
    const home = await createArmedHousehold(server);
    const phone = await connectPhone(home.owner, { acknowledges: false });
    await reportEvent(home);
    const { id } = await phone.waitForPush();
    await server.advanceTime(10 * SECOND_MS);
    await expect
      .poll(() =>
        phone.app.listMessages('push').map(({ message }) => message.id),
      )
      .toEqual([id, id]);
  });

  test('are not sent again after a reconnect once acknowledged', async () => {
    const home = await createArmedHousehold(server);
    await connectPhone(home.owner);
    await waitForDelivery(home, (await reportEvent(home)).eventId);
    const reconnectedPhone = await connectPhone(home.owner);
    expect(await reconnectedPhone.listPushes()).toEqual([]);
  });

  test('are reduced to the newest of each notification after a long absence', async () => {
    const home = await createArmedHousehold(server);
    await reportEvent(home);
    const { eventId } = await reportEvent(home);
    server.clock.advance(11 * MINUTE_MS);
    const phone = await connectPhone(home.owner);
    expect(await phone.listPushes()).toMatchObject([{ target: { eventId } }]);
  });

  test('go only to the new token after the token changes', async () => {
    const home = await createArmedHousehold(server);
    const oldChannel = await connectPhone(home.owner);
    const newChannel = await connectPhone(home.owner);
    await reportEvent(home);
    expect(await newChannel.listPushes()).toHaveLength(1);
    expect(oldChannel.app.listMessages('push')).toEqual([]);
  });

  test('stop at sign-out', async () => {
    const home = await createArmedHousehold(server);
    const phone = await connectPhone(home.owner);
    await home.owner.call('signOut');
    await reportEvent(home);
    await phone.app.closed;
    expect(phone.app.listMessages('push')).toEqual([]);
  });

  test('that are still pending are withdrawn from a removed member', async () => {
    const home = await createArmedHousehold(server);
    const member = await server.signIn();
    const { id } = await addMember(home.owner, home.location, member);
    await reportEvent(home);
    await home.owner.call('removeMember', {
      params: { locationId: home.locationId, membershipId: id },
    });
    const phone = await connectPhone(member);
    expect(await phone.listPushes()).toEqual([]);
  });
});

describe('the e-mail fallback', () => {
  function listSubjects({ owner }: Household) {
    return server.mail.mails
      .filter(mail => mail.to === owner.user.email)
      .map(mail => mail.subject);
  }

  test('mails an alert once, when no phone has acknowledged it for 30 s', async () => {
    const home = await createArmedHousehold(server);
    const { eventId } = await reportEvent(home);
    await server.advanceTime(15 * SECOND_MS);
    expect(listSubjects(home)).toEqual([]);
    await server.advanceTime(15 * SECOND_MS);
    expect(await waitForDelivery(home, eventId)).toBe('email');
    await server.advanceTime(20 * MINUTE_MS);
    expect(listSubjects(home)).toEqual(['Person detected at Front Door']);
  });

  test('does not mail an acknowledged alert', async () => {
    const home = await createArmedHousehold(server);
    await connectPhone(home.owner);
    await waitForDelivery(home, (await reportEvent(home)).eventId);
    await server.advanceTime(MINUTE_MS);
    expect(listSubjects(home)).toEqual([]);
  });

  test("ignores another user's acknowledgement", async () => {
    const home = await createArmedHousehold(server);
    const { alertId } = await home.owner.call('sendTestAlert');
    const otherPhone = await connectPhone(await server.signIn());
    otherPhone.app.send({ type: 'acknowledgePush', id: alertId });
    await otherPhone.listPushes();
    await server.advanceTime(MINUTE_MS);
    expect(listSubjects(home)).toEqual(['Test alert from Lintel']);
  });

  test('does not mail a quiet update', async () => {
    const home = await createArmedHousehold(server);
    await reportEvent(home);
    await reportEvent(home);
    await server.advanceTime(MINUTE_MS);
    expect(listSubjects(home)).toHaveLength(1);
  });

  test('mails vehicles, animals and motion once in 15 minutes, and people every time', async () => {
    const home = await createArmedHousehold(server);
    const labels: Label[] = ['motion', 'animal', 'person', 'person', 'vehicle'];
    for (const label of labels) {
      await reportEvent(home, { detections: buildDetections(label) });
      await server.advanceTime(4 * MINUTE_MS);
    }
    expect(listSubjects(home).map(subject => subject.split(' ')[0])).toEqual([
      'Motion',
      'Person',
      'Person',
      'Vehicle',
    ]);
  });

  test("does not make one user wait for another's backlog", async () => {
    const [busyUser, user] = [await server.signIn(), await server.signIn()];
    await Promise.all(
      Array.from({ length: 12 }, () => busyUser.call('sendTestAlert')),
    );
    server.clock.advance(SECOND_MS);
    await user.call('sendTestAlert');
    await server.advanceTime(MINUTE_MS);
    const recipients = server.mail.mails.map(mail => mail.to);
    const earlierRecipients = recipients.slice(
      0,
      recipients.indexOf(user.user.email),
    );
    expect(
      earlierRecipients.filter(email => email === busyUser.user.email).length,
    ).toBeLessThan(5);
  });

  test('retries after the SMTP server has refused a mail', async () => {
    const home = await createArmedHousehold(server);
    await reportEvent(home, { detections: buildDetections('motion') });
    server.mail.isRejecting = true;
    await server.advanceTime(30 * SECOND_MS);
    server.mail.isRejecting = false;
    await server.advanceTime(MINUTE_MS);
    expect(listSubjects(home)).toEqual(['Motion detected at Front Door']);
  });
});
