import { DAY_MS, HOUR_MS } from '@lintel/domain';
import type { DetectionEngine } from '../../hub/src/detection';
import {
  deleteUser,
  findUserByEmail,
} from '../../server/src/accounts/accountQueries';
import { signInUser } from '../../server/src/accounts/sessionService';
import type { ServerDependencies } from '../../server/src/core/context';
import { openContext } from '../../server/src/core/openContext';
import { type RunningServer, startServer } from '../../server/src/server';
import { UserClient } from '../api/apiClient';
import { addMember, setMode } from '../api/householdCalls';
import { exportActionMedia } from '../cameras/video/clips';
import { AdjustableClock } from '../clock/adjustableClock';
import type { SampleSimulation } from '../homes/sampleHomes';
import { SAMPLE_MEMBER, SAMPLE_OWNER } from './sampleHousehold';
import { type PlannedEvent, seedEvent } from './seedEvents';
import { pairHome, seedSchedule } from './seedHome';

const HISTORY_MS = 4 * DAY_MS;
const MISSED_EVENT_COUNT = 2;

export async function findSampleOwnerId(
  dependencies: ServerDependencies,
): Promise<string | undefined> {
  const { context, close } = await openContext(dependencies);
  const owner = await findUserByEmail(context.db, SAMPLE_OWNER.email).finally(
    close,
  );
  return owner?.id;
}

async function recreateUser(
  { context, port }: RunningServer,
  { email, displayName }: typeof SAMPLE_OWNER,
): Promise<UserClient> {
  const existingUser = await findUserByEmail(context.db, email);
  if (existingUser) {
    await deleteUser(context.db, existingUser.id);
  }
  const { token, user } = await signInUser(context, email, 'Seed');
  const client = new UserClient(`http://127.0.0.1:${port}`, token, user);
  await client.call('updateProfile', { body: { displayName } });
  return client;
}

/**
 * Replaces the sample accounts and returns the owner's id. It replays the past few
 * days on a temporary server, whose clock is set back and whose mail is discarded.
 */
export async function seedHousehold(
  dependencies: ServerDependencies,
  homes: SampleSimulation['homes'],
  detection: DetectionEngine,
): Promise<string> {
  const clock = new AdjustableClock();
  clock.advance(-HISTORY_MS);
  const server = await startServer({
    ...dependencies,
    config: { ...dependencies.config, PORT: 0 },
    clock,
    mailer: { async sendMail() {} },
  });
  try {
    const owner = await recreateUser(server, SAMPLE_OWNER);
    const member = await recreateUser(server, SAMPLE_MEMBER);
    const plannedEvents: PlannedEvent[] = [];
    for (const home of homes) {
      const location = await owner.call('createLocation', {
        body: home.location,
      });
      plannedEvents.push(
        ...(await pairHome(owner, location, home, {
          detection,
          logger: dependencies.logger,
        })),
      );
      await addMember(owner, location, member);
      await setMode(owner, location, 'away');
    }

    // Renders the scenes in parallel; `seedEvent` then finds them cached.
    await Promise.all(
      plannedEvents.map(({ scene, action }) =>
        exportActionMedia(scene, action),
      ),
    );
    const eventIds: string[] = [];
    for (const event of plannedEvents.sort((a, b) => b.hoursAgo - a.hoursAgo)) {
      clock.setTime(new Date(Date.now() - event.hoursAgo * HOUR_MS));
      eventIds.push(await seedEvent(server.context, event));
    }
    clock.setTime(new Date());

    const mainHome = (await owner.call('listLocations')).items[0]!;
    await seedSchedule(owner, mainHome);
    await setMode(member, mainHome, 'disarmed');
    for (const client of [owner, member]) {
      for (const eventId of eventIds.slice(0, -MISSED_EVENT_COUNT)) {
        await client.call('setEventReviewed', {
          params: { eventId },
          body: { reviewed: true },
        });
      }
      await client.call('signOut');
    }
    await server.runSweeps();
    return owner.user.id;
  } finally {
    await server.close();
  }
}
