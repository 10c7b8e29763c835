import { AudioManager, type SessionOptions } from 'react-native-audio-api';

const SESSION_OPTIONS = {
  listen: { iosCategory: 'playback', iosMode: 'moviePlayback' },
  talk: {
    iosCategory: 'playAndRecord',
    iosMode: 'videoChat',
    iosOptions: ['defaultToSpeaker', 'allowBluetoothHFP'],
  },
} satisfies Record<string, SessionOptions>;

/** Configures the iOS audio session that live video and the microphone share. No effect on Android. */
export function activateAudioSession(
  purpose: 'listen' | 'talk',
): Promise<void> {
  AudioManager.setAudioSessionOptions(SESSION_OPTIONS[purpose]);
  return AudioManager.setAudioSessionActivity(true);
}

/** Lets other apps resume their audio. */
export function deactivateAudioSession(): Promise<void> {
  return AudioManager.setAudioSessionActivity(false);
}
