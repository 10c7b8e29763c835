import { AudioManager, type SessionOptions } from 'react-native-audio-api';

const SESSION_OPTIONS = {
  listen: { iosCategory: 'playback', iosMode: 'moviePlayback' },
  talk: {
    iosCategory: 'playAndRecord',
    iosMode: 'videoChat',
    iosOptions: ['defaultToSpeaker', 'allowBluetoothHFP'],
  },
} satisfies Record<string, SessionOptions>;

type AudioPurpose = keyof typeof SESSION_OPTIONS;

const activePurposes = { listen: false, talk: false };

/** Talking takes precedence, because the playback category disables the microphone. */
function selectPurpose(): AudioPurpose | undefined {
  return (['talk', 'listen'] as const).find(purpose => activePurposes[purpose]);
}

/**
 * Configures the iOS audio session that live video and the microphone share. With
 * neither active, other apps can resume their audio. No effect on Android.
 */
export async function setAudioPurposeActive(
  purpose: AudioPurpose,
  isActive: boolean,
): Promise<void> {
  const previousPurpose = selectPurpose();
  activePurposes[purpose] = isActive;
  const nextPurpose = selectPurpose();
  if (nextPurpose === previousPurpose) {
    return;
  }
  if (nextPurpose) {
    AudioManager.setAudioSessionOptions(SESSION_OPTIONS[nextPurpose]);
  }
  await AudioManager.setAudioSessionActivity(nextPurpose !== undefined);
}
