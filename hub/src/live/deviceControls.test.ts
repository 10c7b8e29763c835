import { pino } from 'pino';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { DeviceControls } from './deviceControls';

beforeEach(() => {
  vi.useFakeTimers();
});
afterEach(() => {
  vi.useRealTimers();
});

function createControls() {
  const driver = { setSiren: vi.fn(), setLight: vi.fn() };
  return {
    driver,
    controls: new DeviceControls(driver, pino({ level: 'silent' })),
  };
}

test('counts the siren down', async () => {
  const { controls } = createControls();
  await controls.setSiren(true);
  await vi.advanceTimersByTimeAsync(12_000);

  expect(controls.getState()).toMatchObject({
    sirenOn: true,
    sirenRemainingSec: 18,
  });
});

test('stops the siren after 30 s', async () => {
  const { controls, driver } = createControls();
  await controls.setSiren(true);
  await vi.advanceTimersByTimeAsync(30_000);

  expect(driver.setSiren.mock.calls).toEqual([[true], [false]]);
});

test('repeats the stop until the camera confirms it', async () => {
  const { controls, driver } = createControls();
  await controls.setSiren(true);
  driver.setSiren.mockRejectedValueOnce(new Error('timeout'));
  await vi.advanceTimersByTimeAsync(60_000);

  expect(driver.setSiren.mock.calls).toEqual([[true], [false], [false]]);
});

test('stops a siren whose start was not confirmed', async () => {
  const { controls, driver } = createControls();
  driver.setSiren.mockRejectedValueOnce(new Error('timeout'));
  await expect(controls.setSiren(true)).rejects.toThrow();
  await vi.advanceTimersByTimeAsync(30_000);

  expect(driver.setSiren).toHaveBeenLastCalledWith(false);
});

test('stops the siren at shutdown', async () => {
  const { controls, driver } = createControls();
  await controls.setSiren(true);
  await controls.close();

  expect(driver.setSiren).toHaveBeenLastCalledWith(false);
});

test('does not report a light that the camera refused', async () => {
  const { controls, driver } = createControls();
  driver.setLight.mockRejectedValue(new Error('refused'));
  await expect(controls.setLight(true)).rejects.toThrow();

  expect(controls.getState().lightOn).toBe(false);
});

test('resets a siren of unknown state until the camera confirms it', async () => {
  const { controls, driver } = createControls();
  driver.setSiren.mockRejectedValueOnce(new Error('timeout'));
  for (let count = 0; count < 3; count++) {
    await controls.resetSiren();
  }

  expect(driver.setSiren.mock.calls).toEqual([[false], [false]]);
});

test('does not reset a siren that the user started', async () => {
  const { controls, driver } = createControls();
  await controls.setSiren(true);
  await controls.resetSiren();

  expect(driver.setSiren.mock.calls).toEqual([[true]]);
});
