import { TALK_SAMPLE_RATE_HZ } from '@lintel/domain';
import { useEffect, useState } from 'react';
import { openTalkSocket } from '../../api/talkSocket';
import { showErrorToast, showToast } from '../../utils/toast';
import { usePermission } from '../usePermission';
import { useServices } from '../useServices';
import { useCredentials } from '../useSession';

export type TalkStatus = 'idle' | 'connecting' | 'talking';

export interface Talk {
  /** False when the microphone is denied. */
  isAllowed: boolean;
  status: TalkStatus;
  start(): void;
  stop(): void;
}

/** Sends the microphone to a camera's speaker between `start` and `stop`, and only while `isEnabled`. */
export function useTalk(deviceId: string, isEnabled: boolean): Talk {
  const { microphone, crashReporter } = useServices();
  const credentials = useCredentials();
  const permission = usePermission('microphone');
  const [wasPromptDeclined, setWasPromptDeclined] = useState(false);
  const [status, setStatus] = useState<TalkStatus>('idle');
  const isActive = status !== 'idle';

  if (isActive && !isEnabled) {
    setStatus('idle');
  }

  useEffect(() => {
    if (!isActive || !credentials) {
      return undefined;
    }
    function handleError(error: unknown): void {
      setStatus('idle');
      showErrorToast('Could not talk through the camera', error);
    }
    const socket = openTalkSocket(credentials, deviceId, {
      // A release can precede this effect's cleanup, and must not be undone.
      onReady: () =>
        setStatus(current => (current === 'idle' ? current : 'talking')),
      onError: handleError,
    });
    microphone
      .startCapture(TALK_SAMPLE_RATE_HZ, socket.sendSamples, handleError)
      .catch(handleError);
    return () => {
      socket.close();
      microphone.stopCapture().catch(crashReporter.reportError);
    };
  }, [crashReporter, credentials, deviceId, isActive, microphone]);

  async function requestMicrophone(): Promise<void> {
    if ((await permission.request()) !== 'granted') {
      // Android still reports `requestable` after a first refusal.
      setWasPromptDeclined(true);
      showToast(
        'warning',
        'Microphone is off',
        'Allow it in your phone’s settings to talk.',
      );
    }
  }

  return {
    isAllowed:
      permission.state === 'granted' ||
      (permission.state === 'requestable' && !wasPromptDeclined),
    status,
    start() {
      if (permission.state === 'granted') {
        setStatus('connecting');
      } else {
        // The system prompt ends the press, so talking starts with the next one.
        requestMicrophone().catch(crashReporter.reportError);
      }
    },
    stop: () => setStatus('idle'),
  };
}
