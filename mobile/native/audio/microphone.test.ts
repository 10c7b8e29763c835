import { AudioManager } from 'react-native-audio-api';
import { setAudioPurposeActive } from './audioSession';
import { createMicrophone } from './microphone';

const mockRecorder = {
  onAudioReady: jest.fn().mockReturnValue({ status: 'success' }),
  clearOnAudioReady: jest.fn(),
  start: jest.fn().mockResolvedValue({ status: 'success' }),
  stop: jest.fn(),
};
jest.mock('react-native-audio-api', () => ({
  AudioRecorder: jest.fn(() => mockRecorder),
  AudioManager: {
    setAudioSessionOptions: jest.fn(),
    setAudioSessionActivity: jest.fn(),
  },
}));

function listSessionCategories() {
  return jest
    .mocked(AudioManager.setAudioSessionOptions)
    .mock.calls.map(([options]) => options.iosCategory);
}

beforeEach(() => {
  jest.useFakeTimers();
});
afterEach(async () => {
  await setAudioPurposeActive('talk', false);
  await setAudioPurposeActive('listen', false);
});

test('requests mono blocks of 40 ms at the given rate', async () => {
  await createMicrophone().startCapture(8000, jest.fn());
  expect(mockRecorder.onAudioReady.mock.lastCall[0]).toEqual({
    sampleRate: 8000,
    bufferLength: 320,
    channelCount: 1,
  });
});

test('delivers only the recorded part of a block', async () => {
  const handleSamples = jest.fn();
  await createMicrophone().startCapture(8000, handleSamples);
  mockRecorder.onAudioReady.mock.lastCall[1]({
    buffer: { getChannelData: () => Float32Array.of(0.5, -0.5, 0, 0) },
    numFrames: 2,
  });
  expect(handleSamples).toHaveBeenCalledWith(Float32Array.of(0.5, -0.5));
});

test('stops a recorder that was still starting', async () => {
  const microphone = createMicrophone();
  await Promise.all([
    microphone.startCapture(8000, jest.fn()),
    microphone.stopCapture(),
  ]);
  expect(mockRecorder.stop.mock.invocationCallOrder[0]).toBeGreaterThan(
    mockRecorder.start.mock.invocationCallOrder[0]!,
  );
});

test('returns the audio session to playback when the start fails', async () => {
  await setAudioPurposeActive('listen', true);
  mockRecorder.start.mockResolvedValueOnce({
    status: 'error',
    message: 'busy',
  });
  await expect(
    createMicrophone().startCapture(8000, jest.fn()),
  ).rejects.toThrow('busy');
  expect(listSessionCategories()).toEqual([
    'playback',
    'playAndRecord',
    'playback',
  ]);
});

test('keeps recording when live video starts', async () => {
  await createMicrophone().startCapture(8000, jest.fn());
  await setAudioPurposeActive('listen', true);
  expect(listSessionCategories()).toEqual(['playAndRecord']);
});

test('deactivates the audio session when it stops without live video', async () => {
  const microphone = createMicrophone();
  await microphone.startCapture(8000, jest.fn());
  await microphone.stopCapture();
  expect(AudioManager.setAudioSessionActivity).toHaveBeenLastCalledWith(false);
});

test('reports a recorder that delivers no samples for 2 s', async () => {
  const handleError = jest.fn();
  await createMicrophone().startCapture(8000, jest.fn(), handleError);
  jest.advanceTimersByTime(2000);
  expect(handleError.mock.lastCall[0].message).toMatch('microphone stopped');
});

test('reports no error while samples arrive', async () => {
  const handleError = jest.fn();
  await createMicrophone().startCapture(8000, jest.fn(), handleError);
  jest.advanceTimersByTime(1500);
  mockRecorder.onAudioReady.mock.lastCall[1]({
    buffer: { getChannelData: () => new Float32Array(320) },
    numFrames: 320,
  });
  jest.advanceTimersByTime(1500);
  expect(handleError).not.toHaveBeenCalled();
});

test('reports no error after it is stopped', async () => {
  const handleError = jest.fn();
  const microphone = createMicrophone();
  await microphone.startCapture(8000, jest.fn(), handleError);
  await microphone.stopCapture();
  jest.advanceTimersByTime(2000);
  expect(handleError).not.toHaveBeenCalled();
});
