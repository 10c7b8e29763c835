import { SECOND_MS } from '@lintel/domain';
import { fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'react-native';
import { FeedList } from '../../mobile/src/components/feed/FeedList';
import {
  advanceTime,
  buildEvent,
  delayResponse,
  expireTrial,
  flushUpdates,
  FRONT_DOOR,
  getSampleMediaUrl,
  MAPLE_STREET,
  PERSON_EVENT,
  pressButton,
  pressControl,
  renderApp,
} from './standIns';
import { eventHandlers } from './standIns/backend/eventHandlers';

const getPlayer = () => screen.getByTestId('video-player');
const listEventTitles = () =>
  screen.queryAllByText(/^\w+ at /).map(title => title.props.children);

async function openFeed(options?) {
  const app = await renderApp(options);
  await pressControl('tab', /^Feed/);
  return app;
}

async function openPersonPush(eventOverrides = {}) {
  const app = await renderApp({
    setUp: ({ backend }) =>
      Object.assign(backend.state.events[0], eventOverrides),
  });
  await app.services.push.openMessage();
  await flushUpdates();
  return app;
}

async function emitPlayerEvent(name: string, ...args: unknown[]) {
  fireEvent(getPlayer(), name, ...args);
  await flushUpdates();
}

describe('Feed', () => {
  test('says so when an update fails', async () => {
    const { backend } = await openFeed();
    backend.failRoute('listEvents', 'timeout');
    await backend.emitChanged('events');
    await flushUpdates();
    expect(screen.getByText(/may be out of date/)).toBeOnTheScreen();
  });

  test.each([
    ['Location', 'Lake Cabin', 'Motion at Garden'],
    ['Device', 'Driveway', 'Vehicle at Driveway'],
    ['Type', 'Person', 'Person at Front Door'],
  ])('filters by %s', async (filterName, option, expectedTitle) => {
    await openFeed();
    await pressButton(new RegExp(`^${filterName} filter`));
    await pressControl('radio', new RegExp(`^${option}`));
    expect(listEventTitles()).toEqual([expectedTitle]);
  });

  test('filters missed events', async () => {
    await openFeed();
    await pressControl('checkbox', 'Missed');
    expect(listEventTitles()).toEqual(['Person at Front Door']);
  });

  test('an empty result offers to clear the filters', async () => {
    await openFeed();
    await pressButton('Mark all missed events as reviewed');
    await pressControl('checkbox', 'Missed');
    await pressButton('Clear filters');
    expect(listEventTitles()).toHaveLength(3);
  });

  test('a thumbnail that fails to load gets a new URL', async () => {
    const { backend } = await openFeed();
    const thumbnail = screen
      .UNSAFE_getAllByType(Image)
      .findLast(image => image.props.source.uri === PERSON_EVENT.thumbUrl);
    fireEvent(thumbnail, 'error');
    await flushUpdates();
    expect(backend.getCalls('getMediaUrl')).toMatchObject([
      { params: { key: PERSON_EVENT.thumbKey } },
    ]);
  });
});

describe('Event Detail', () => {
  test('a tapped push plays the clip', async () => {
    await openPersonPush();
    expect(getPlayer().props).toMatchObject({
      uri: getSampleMediaUrl(PERSON_EVENT.clipKey),
      paused: false,
    });
  });

  test('the clip of a listed event does not wait for the details', async () => {
    const { backend } = await openFeed();
    backend.overrideRoute('getEvent', () => new Promise(() => {}));
    await pressButton(/^Person at Front Door/);
    expect(getPlayer().props.uri).toBe(getSampleMediaUrl(PERSON_EVENT.clipKey));
  });

  test('viewing a reviewed event sends no update', async () => {
    const { backend } = await openPersonPush({ reviewed: true, missed: false });
    expect(backend.getCalls('setEventReviewed')).toEqual([]);
  });

  test('viewing marks the event as reviewed', async () => {
    const { backend } = await openPersonPush();
    expect(backend.state.events[0]).toMatchObject({
      reviewed: true,
      missed: false,
    });
  });

  test('an uploading clip continues where its loaded part ended', async () => {
    await openPersonPush({ clipState: 'uploading' });
    await emitPlayerEvent('load', 6);
    await emitPlayerEvent('end');
    expect(getPlayer().props).toMatchObject({
      startPositionSec: 6,
      paused: false,
    });
  });

  test('a playback error resumes from the same position', async () => {
    await openPersonPush();
    await emitPlayerEvent('progress', 7);
    await emitPlayerEvent('error', new Error('URL expired'));
    expect(getPlayer().props.startPositionSec).toBe(7);
  });

  test('repeated playback errors are shown', async () => {
    await openPersonPush();
    await emitPlayerEvent('error', new Error('Unsupported codec'));
    await advanceTime(SECOND_MS);
    await emitPlayerEvent('error', new Error('Unsupported codec'));
    expect(
      screen.getByText('This clip could not be played.'),
    ).toBeOnTheScreen();
  });

  test.each([
    [{ reason: 'zone' }, 'You were not notified'],
    [{ deliveredBy: null }, 'Alert sent, arrival not confirmed'],
    [{ deliveredBy: 'email' }, 'You were notified by email'],
  ])('the decision %j reads "%s"', async (decision, expectedTitle) => {
    await openPersonPush({
      notification: { ...PERSON_EVENT.notification, ...decision },
    });
    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  test.each([
    ['Share', 'shareFile'],
    ['Download', 'saveFile'],
  ])('%s passes the clip to %s', async (buttonName, methodName) => {
    const { services } = await openPersonPush();
    await pressButton(buttonName);
    expect(services.mediaFiles[methodName]).toHaveBeenCalledWith({
      url: getSampleMediaUrl(PERSON_EVENT.clipKey),
      fileName: 'Lintel 2027-01-11 11.00.00.mp4',
      mimeType: 'video/mp4',
    });
  });

  test('a deleted event leaves the list', async () => {
    await openPersonPush();
    await pressButton('Delete');
    await pressButton('Delete event');
    expect(listEventTitles()).toEqual(['Vehicle at Driveway']);
  });

  test('a refused deletion shows the reason', async () => {
    const { backend } = await openPersonPush();
    backend.failRoute('deleteEvent', 'conflict', 'An open case holds it.');
    await pressButton('Delete');
    await pressButton('Delete event');
    expect(screen.getByText('An open case holds it.')).toBeOnTheScreen();
  });

  test('an entitlement error opens the upsell', async () => {
    const { backend } = await openPersonPush();
    expireTrial(backend.state);
    backend.failRoute('getMediaUrl', 'entitlement');
    await pressButton('Download');
    expect(screen.getByText('This needs a plan')).toBeOnTheScreen();
  });
});

describe('a long Feed', () => {
  const getList = () => screen.UNSAFE_getByType(FeedList);
  const listLoadedEventIds = () =>
    getList().props.rows.flatMap(row => row.event?.id ?? []);

  async function reachEdge(eventName: string, repeatCount: number) {
    for (let index = 0; index < repeatCount; index++) {
      fireEvent(getList().children[0], eventName);
      await flushUpdates();
    }
  }

  async function scrollToOldestEvent() {
    const events = Array.from({ length: 300 }, () =>
      buildEvent(MAPLE_STREET, FRONT_DOOR),
    );
    await openFeed({ setUp: ({ backend }) => (backend.state.events = events) });
    await reachEdge('endReached', 5);
    return events;
  }

  test('keeps only the 200 events nearest the viewport', async () => {
    const events = await scrollToOldestEvent();
    expect(listLoadedEventIds()).toEqual(events.slice(100).map(({ id }) => id));
  });

  test('drops pages while the end is reached during each request', async () => {
    const events = Array.from({ length: 500 }, () =>
      buildEvent(MAPLE_STREET, FRONT_DOOR),
    );
    const { backend } = await openFeed({
      setUp: app => (app.backend.state.events = events),
    });
    backend.overrideRoute(
      'listEvents',
      delayResponse(eventHandlers.listEvents, SECOND_MS),
    );
    await reachEdge('endReached', 1);
    for (let pageIndex = 1; pageIndex < 8; pageIndex++) {
      await reachEdge('endReached', 1);
      await advanceTime(SECOND_MS);
      await flushUpdates();
    }
    expect(listLoadedEventIds()).toHaveLength(200);
  });

  test('has no gap after scrolling back up to a new event', async () => {
    const events = await scrollToOldestEvent();
    events.unshift(buildEvent(MAPLE_STREET, FRONT_DOOR));
    await reachEdge('startReached', 2);
    expect(listLoadedEventIds()).toEqual(
      events.slice(0, 200).map(({ id }) => id),
    );
  });
});
