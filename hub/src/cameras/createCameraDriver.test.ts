import { execFile } from 'node:child_process';
import { inspect, promisify } from 'node:util';
import { DAY_MS, MINUTE_MS } from '@lintel/domain';
import { pino } from 'pino';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { startTestCamera } from '../../../test/support/cameras';
import { createCameraDriver } from './createCameraDriver';
import { probeCamera } from './probeCamera';

async function connectDriver(camera, logger = pino({ level: 'silent' })) {
  const { connection } = await probeCamera(camera.login);
  return createCameraDriver(connection, logger);
}

function subscribe(driver) {
  const listener = { onRing: vi.fn(), onBatteryLevel: vi.fn() };
  const subscription = driver.subscribeToEvents(listener);
  onTestFinished(() => subscription.close());
  return { ...listener, subscription };
}

async function expectNextRing(camera, onRing) {
  await expect.poll(() => camera.state.eventSubscriptionCount).toBe(1);
  camera.pressDoorbell();
  await expect.poll(() => onRing).toHaveBeenCalledOnce();
}

function runFfprobe(url) {
  const args = ['-rtsp_transport', 'tcp', '-nofind_stream_info', url];
  return promisify(execFile)('ffprobe', args);
}

describe.each(['onvifDoorbell', 'reolinkDoorbell', 'amcrestDoorbell'] as const)(
  'ring on %s',
  model => {
    it('arrives once for a press', async () => {
      const camera = await startTestCamera({ model });
      const { onRing } = subscribe(await connectDriver(camera));

      await expectNextRing(camera, onRing);
    });

    it('arrives after the camera forgot the subscription', async () => {
      const camera = await startTestCamera({ model });
      const { onRing } = subscribe(await connectDriver(camera));
      await expect.poll(() => camera.state.eventSubscriptionCount).toBe(1);

      camera.forgetSubscriptions();

      await expectNextRing(camera, onRing);
    });

    it('arrives from a camera that was unplugged at first', async () => {
      const camera = await startTestCamera({ model });
      const logger = pino({ level: 'silent' });
      const warn = vi.spyOn(logger, 'warn');
      const driver = await connectDriver(camera, logger);
      camera.setPluggedIn(false);
      const { onRing } = subscribe(driver);
      await expect.poll(() => warn).toHaveBeenCalled();

      camera.setPluggedIn(true);

      await expectNextRing(camera, onRing);
    });

    it('ends its subscription on close', async () => {
      const camera = await startTestCamera({ model });
      const { subscription } = subscribe(await connectDriver(camera));
      await expect.poll(() => camera.state.eventSubscriptionCount).toBe(1);

      await subscription.close();

      await expect.poll(() => camera.state.eventSubscriptionCount).toBe(0);
    });
  },
);

it('signs in to ONVIF on a camera whose clock is 180 days behind', async () => {
  const camera = await startTestCamera({ model: 'onvifDoorbell' });
  camera.state.clockOffsetMs = -180 * DAY_MS;

  const { onRing } = subscribe(await connectDriver(camera));

  await expectNextRing(camera, onRing);
});

it('renews an ONVIF subscription before it expires', async () => {
  vi.useFakeTimers({ toFake: ['performance'] });
  onTestFinished(() => void vi.useRealTimers());
  const camera = await startTestCamera({ model: 'onvifDoorbell' });
  await expectNextRing(camera, subscribe(await connectDriver(camera)).onRing);

  vi.advanceTimersByTime(MINUTE_MS);
  camera.pressDoorbell();

  await expect.poll(() => camera.state.subscriptionRenewalCount).toBe(1);
});

it('reports the battery level', async () => {
  const camera = await startTestCamera({ model: 'reolinkDoorbell' });
  camera.state.batteryPct = 17;

  const { onBatteryLevel } = subscribe(await connectDriver(camera));

  await expect.poll(() => onBatteryLevel).toHaveBeenCalledWith(17);
});

describe.each(['reolinkFloodlight', 'amcrestFloodlight'] as const)(
  'controls on %s',
  model => {
    it.each([
      ['setSiren', { sirenOn: true, lightOn: false }],
      ['setLight', { sirenOn: false, lightOn: true }],
    ])('%s switches its output on and off', async (control, expected) => {
      const camera = await startTestCamera({ model });
      const driver = await connectDriver(camera);

      await driver[control](true);
      expect(camera.state).toMatchObject(expected);

      await driver[control](false);
      expect(camera.state).toMatchObject({ sirenOn: false, lightOn: false });
    });

    it('work after the camera restarts', async () => {
      const camera = await startTestCamera({ model });
      const driver = await connectDriver(camera);
      await driver.setLight(true);
      camera.setPluggedIn(false);
      camera.setPluggedIn(true);

      await driver.setLight(true);

      expect(camera.state.lightOn).toBe(true);
    });

    it('reject while the camera is unplugged', async () => {
      const camera = await startTestCamera({ model });
      const driver = await connectDriver(camera);
      camera.setPluggedIn(false);

      await expect(driver.setSiren(true)).rejects.toThrow(/can't reach/);
    });
  },
);

it.each(['setSiren', 'setLight', 'openTalkChannel'])(
  'rejects %s on a camera that lacks it',
  async control => {
    const camera = await startTestCamera({ model: 'rtspCamera' });
    const driver = await connectDriver(camera);

    await expect(driver[control](true)).rejects.toThrow(/doesn't support/);
  },
);

describe('talk', () => {
  it('delivers the samples within the precision of G.711', async () => {
    const camera = await startTestCamera();
    const channel = await (await connectDriver(camera)).openTalkChannel();
    const samples = Int16Array.from(
      { length: 1000 },
      (_, index) => 8000 * Math.sin(index / 3),
    );

    channel.writeSamples(samples);
    await channel.close();

    const { talkSamples } = camera.state;
    const errors = talkSamples.map((value, index) => value - samples[index]);
    expect(talkSamples).toHaveLength(samples.length);
    expect(Math.max(...errors.map(Math.abs))).toBeLessThanOrEqual(128);
  });

  it('releases the doorbell, so that the next ring arrives', async () => {
    const camera = await startTestCamera({ model: 'reolinkDoorbell' });
    const driver = await connectDriver(camera);
    const { onRing } = subscribe(driver);

    await (await driver.openTalkChannel()).close();

    await expect.poll(() => camera.state.talkChannelCount).toBe(0);
    await expectNextRing(camera, onRing);
  });

  it('reports a channel that the camera drops', async () => {
    const camera = await startTestCamera();
    const channel = await (await connectDriver(camera)).openTalkChannel();

    camera.setPluggedIn(false);

    await expect(channel.closed).resolves.toBeUndefined();
  });
});

describe('a long password', () => {
  // With `admin:`, this is 127 characters after percent-encoding.
  const LONGEST_PASSWORD = `${'ä'.repeat(20)}a`;

  it("opens the stream when it fits FFmpeg's limit", async () => {
    const camera = await startTestCamera({ password: LONGEST_PASSWORD });

    const { stderr } = await runFfprobe(
      (await connectDriver(camera)).mainStreamUrl,
    );

    expect(stderr).toContain('Video: h264');
  });

  it('is refused when FFmpeg would truncate it', async () => {
    const { login } = await startTestCamera({
      password: `${LONGEST_PASSWORD}a`,
    });

    await expect(probeCamera(login)).rejects.toThrow(/shorter password/);
  });
});

describe.each([
  'a@b@',
  'p@ss:/?#%0X%41^!',
  '$& <a+b> "q"',
  'pässword',
  'пароль密码',
])('password %s', password => {
  it('opens the stream in FFmpeg', async () => {
    const driver = await connectDriver(await startTestCamera({ password }));

    const { stderr } = await runFfprobe(driver.mainStreamUrl);

    expect(stderr).toContain('Video: h264');
  });

  it.each(['reolinkFloodlight', 'amcrestFloodlight'] as const)(
    'authenticates to the HTTP interface of %s',
    async model => {
      const camera = await startTestCamera({ model, password });

      await (await connectDriver(camera)).setLight(true);

      expect(camera.state.lightOn).toBe(true);
    },
  );

  it('is absent from the error when it is wrong', async () => {
    const { login } = await startTestCamera();

    const report = await probeCamera({ ...login, password }).catch(inspect);

    expect(report).toContain('wrongPassword');
    expect(report).not.toContain(password);
    expect(report).not.toContain(encodeURIComponent(password));
  });
});
