import { videoModule } from '../../test/mobile/phone/nativeModules';
import { NavigationContext } from '@react-navigation/native';
import { render, screen } from '@testing-library/react-native';
import Video from 'react-native-video';
import type { VideoPlayerProps } from '../src/services';
import { VideoPlayer } from './VideoPlayer';

jest.mock('react-native-audio-api', () => ({
  AudioManager: {
    setAudioSessionOptions() {},
    async setAudioSessionActivity() {},
  },
}));

const VIEW_TAG = 1;
const navigation = { addListener: jest.fn() };

// The test renderer has no native view handles.
jest
  .spyOn(jest.requireActual('react-native'), 'findNodeHandle', 'get')
  .mockReturnValue(() => VIEW_TAG);

function renderPlayer(props: Partial<VideoPlayerProps> = {}) {
  render(
    <NavigationContext value={navigation as never}>
      <VideoPlayer
        uri="https://localhost/a"
        kind="clip"
        paused={false}
        muted={false}
        onError={jest.fn()}
        {...props}
      />
    </NavigationContext>,
  );
  return screen.UNSAFE_getByType(Video).props;
}

test('passes the start position in milliseconds', () => {
  expect(renderPlayer({ startPositionSec: 2.5 }).source.startPosition).toBe(
    2500,
  );
});

test('leaves the audio session of live video to the microphone', () => {
  expect(renderPlayer({ kind: 'live' }).disableAudioSessionManagement).toBe(
    true,
  );
});

test('reports an error without the signed URL', () => {
  const onError = jest.fn();
  renderPlayer({ onError }).onError({
    error: { errorCode: '22004', errorString: 'https://localhost/a' },
  });
  expect(onError).toHaveBeenCalledWith(
    new Error('Playback failed with code 22004.'),
  );
});

test('plays without the audio focus that Android refuses during a call', () => {
  expect(renderPlayer().disableFocus).toBe(true);
});

test('keeps playing a clip while iOS makes the app inactive', () => {
  expect(renderPlayer().playWhenInactive).toBe(true);
});

describe('full screen', () => {
  test('closes when another screen opens', () => {
    renderPlayer();
    Object.fromEntries(navigation.addListener.mock.calls).blur();
    expect(videoModule.setFullScreenCmd).toHaveBeenCalledWith(VIEW_TAG, false);
  });

  test.each(['onEnd', 'onError'])('closes at %s', handlerName => {
    renderPlayer()[handlerName]({ error: {} });
    expect(videoModule.setFullScreenCmd).toHaveBeenCalledWith(VIEW_TAG, false);
  });

  test.each([true, false])('restores paused=%s when it closes', paused => {
    renderPlayer({ paused }).onFullscreenPlayerDidDismiss();
    expect(videoModule.setPlayerPauseStateCmd).toHaveBeenCalledWith(
      VIEW_TAG,
      paused,
    );
  });
});
