import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, type AppStateStatus, type Role } from 'react-native';

/** React commits only when an `act` scope ends, so a chain of effect, request and render needs several. */
const FLUSH_ROUND_COUNT = 4;
const FRAME_MS = 16;

export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Completes the pending requests and the renders that follow from them. */
export async function flushUpdates(): Promise<void> {
  for (let round = 0; round < FLUSH_ROUND_COUNT; round++) {
    await advanceTime(FRAME_MS);
  }
}

/** Presses the last match, which is the one in the topmost dialog or sheet. */
export async function pressControl(
  role: Role,
  name: string | RegExp,
): Promise<void> {
  const controls = await screen.findAllByRole(role, { name });
  fireEvent.press(controls.at(-1)!);
  await flushUpdates();
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}

export async function enterText(label: string, text: string): Promise<void> {
  const inputs = await screen.findAllByLabelText(label);
  fireEvent.changeText(inputs.at(-1)!, text);
  await flushUpdates();
}

export async function setAppState(state: AppStateStatus) {
  AppState.currentState = state;
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  await act(async () => [...calls].forEach(([, listener]) => listener(state)));
  await flushUpdates();
}
