import type { Point } from '@lintel/domain';
import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { FRAME_MARGIN_PT } from '../../../mobile/src/components/zones/ZoneCanvas';
import { createRectangle } from '../../../mobile/src/utils/zones/zoneGeometry';
import {
  createId,
  enterText,
  expireTrial,
  FRONT_DOOR,
  openScreen,
  pressButton,
  renderApp,
  type TestApp,
} from '../standIns';

const RECTANGLE = createRectangle({ x: 0.2, y: 0.2 }, { x: 0.7, y: 0.8 });

async function openZones(...polygons: Point[][]) {
  const app = await renderApp();
  app.backend.state.zones = polygons.map((polygon, index) => ({
    id: createId(),
    deviceId: FRONT_DOOR.id,
    name: `Zone ${index + 1}`,
    polygon,
  }));
  await openScreen('ActivityZones', { deviceId: FRONT_DOOR.id });
  return app;
}

/** Touches `start` and, if it is given, drags to `end`. Both are in frame coordinates. */
async function touchPicture(start: Point, end = start) {
  const frame = screen.getByLabelText(/^Zones on the picture/).props.style;
  const convertToLayout = ({ x, y }: Point) => ({
    x: FRAME_MARGIN_PT + x * frame.width,
    y: FRAME_MARGIN_PT + y * frame.height,
  });
  await act(async () =>
    fireGestureHandler(getByGestureTestId('zone-canvas'), [
      { state: State.BEGAN, ...convertToLayout(start) },
      { state: State.ACTIVE, ...convertToLayout(start) },
      convertToLayout(end),
    ]),
  );
}

async function saveZones({ backend }: TestApp) {
  await pressButton('Save');
  return backend.state.zones;
}

test('tapped corners become a zone that snaps to the frame', async () => {
  const app = await openZones();
  await pressButton(/^Add zone/);
  await pressButton(/^Draw my own/);

  await touchPicture({ x: 0.5, y: 0.4 });
  await touchPicture({ x: 0.98, y: 0.97 });
  await touchPicture({ x: 0.1, y: 1.05 });
  await pressButton('Done');

  expect((await saveZones(app))[0]?.polygon).toEqual([
    { x: 0.5, y: 0.4 },
    { x: 1, y: 1 },
    { x: 0.1, y: 1 },
  ]);
});

test('drawing cannot end with fewer than 3 points', async () => {
  await openZones();
  await pressButton(/^Add zone/);
  await pressButton(/^Draw my own/);

  await touchPicture({ x: 0.2, y: 0.2 });
  await touchPicture({ x: 0.8, y: 0.2 });

  expect(screen.getByRole('button', { name: 'Done' })).toBeDisabled();
});

test('a cancelled drawing leaves nothing to save', async () => {
  await openZones(RECTANGLE);
  await pressButton(/^Add zone/);
  await pressButton(/^Draw my own/);

  await pressButton('Cancel');

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('dragging a point moves only that point', async () => {
  const app = await openZones(RECTANGLE);

  await touchPicture({ x: 0.72, y: 0.8 }, { x: 0.92, y: 0.7 });

  expect((await saveZones(app))[0]?.polygon).toEqual(
    RECTANGLE.with(2, { x: 0.9, y: 0.7 }),
  );
});

test('dragging the middle of an edge adds a point', async () => {
  const app = await openZones(RECTANGLE);

  await touchPicture({ x: 0.45, y: 0.2 }, { x: 0.45, y: 0.1 });

  expect((await saveZones(app))[0]?.polygon).toEqual(
    RECTANGLE.toSpliced(1, 0, { x: 0.45, y: 0.1 }),
  );
});

test('dragging inside a zone moves it as far as the frame allows', async () => {
  const app = await openZones(RECTANGLE);

  await touchPicture({ x: 0.45, y: 0.5 }, { x: 1, y: 0.5 });

  expect((await saveZones(app))[0]?.polygon).toEqual(
    createRectangle({ x: 0.5, y: 0.2 }, { x: 1, y: 0.8 }),
  );
});

test('a zone can be created and reshaped with buttons alone', async () => {
  const app = await openZones();
  await pressButton(/^Add zone/);
  await pressButton('Left half');
  await pressButton(/^Zone 1/);

  await pressButton('Remove point');
  await pressButton('Next point');
  await pressButton('Move point right');

  expect((await saveZones(app))[0]?.polygon).toEqual([
    { x: 0.5, y: 0 },
    { x: 0.55, y: 1 },
    { x: 0, y: 1 },
  ]);
});

test('a zone takes no more than 8 points', async () => {
  await openZones(RECTANGLE);
  await pressButton(/^Zone 1/);

  for (let pointCount = 4; pointCount < 8; pointCount++) {
    await pressButton('Add point');
  }

  expect(screen.getByRole('button', { name: 'Add point' })).toBeDisabled();
  expect(screen.getByText('A zone has 3 to 8 points.')).toBeOnTheScreen();
});

test('a camera takes no more than 3 zones', async () => {
  await openZones(RECTANGLE, RECTANGLE, RECTANGLE);

  expect(screen.getByRole('button', { name: /^Add zone/ })).toBeDisabled();
  expect(screen.getByText(/at most 3 zones/)).toBeOnTheScreen();
});

test('a zone whose edges cross is not sent', async () => {
  const { backend } = await openZones(RECTANGLE);
  await touchPicture({ x: 0.2, y: 0.2 }, { x: 0.9, y: 0.5 });

  await pressButton('Save');

  expect(
    screen.getByText('Zone 1: The edges of a zone must not cross.'),
  ).toBeOnTheScreen();
  expect(backend.getCalls('replaceZones')).toEqual([]);
});

test('a renamed zone keeps its id', async () => {
  const app = await openZones(RECTANGLE);
  const [zone] = app.backend.state.zones;

  await pressButton('Rename Zone 1');
  await enterText('Name', 'Front path');
  await pressButton('Rename');

  expect(await saveZones(app)).toEqual([{ ...zone, name: 'Front path' }]);
});

test('a zone can be deleted', async () => {
  const app = await openZones(RECTANGLE, RECTANGLE);

  await pressButton('Delete Zone 1');

  expect(await saveZones(app)).toMatchObject([{ name: 'Zone 2' }]);
});

test('a failed save keeps the drawing', async () => {
  const { backend } = await openZones();
  await pressButton(/^Add zone/);
  await pressButton('Lower half');
  backend.failRoute('replaceZones', 'unreachable');

  await pressButton('Save');

  expect(screen.getByText('Could not save the zones')).toBeOnTheScreen();
  expect(screen.getByText('Zone 1')).toBeOnTheScreen();
});

test('without a plan the upsell replaces the editor', async () => {
  await renderApp({ setUp: ({ backend }) => expireTrial(backend.state) });

  await openScreen('ActivityZones', { deviceId: FRONT_DOOR.id });

  expect(screen.getByText('Activity zones need a plan')).toBeOnTheScreen();
  expect(screen.queryByText('Save')).toBeNull();
});
