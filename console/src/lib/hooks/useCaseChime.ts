import { SECOND_MS } from '@lintel/domain';
import { useEffect, useRef, useState } from 'react';
import { countWaitingCases } from '../waitingCases';
import { useQueue } from './useQueue';

const CHIME_FREQUENCIES_HZ = [880, 660, 880, 660];
const TONE_DURATION_SEC = 0.18;
const CHIME_GAIN = 0.3;
const REMINDER_INTERVAL_MS = 10 * SECOND_MS;

function playChime(audio: AudioContext): void {
  CHIME_FREQUENCIES_HZ.forEach((frequency, index) => {
    const startTime = audio.currentTime + index * TONE_DURATION_SEC;
    const endTime = startTime + TONE_DURATION_SEC;
    const oscillator = new OscillatorNode(audio, {
      frequency,
      type: 'triangle',
    });
    const envelope = new GainNode(audio);
    envelope.gain
      .setValueAtTime(CHIME_GAIN, startTime)
      .linearRampToValueAtTime(0, endTime);
    oscillator.connect(envelope).connect(audio.destination);
    oscillator.start(startTime);
    oscillator.stop(endTime);
  });
}

/** Null while the browser blocks sound, which lasts until the first click or key press. */
function useRunningAudioContext(): AudioContext | null {
  const [runningAudio, setRunningAudio] = useState<AudioContext | null>(null);
  useEffect(() => {
    const audio = new AudioContext();
    const controller = new AbortController();
    const { signal } = controller;
    const syncState = (): void =>
      setRunningAudio(audio.state === 'running' ? audio : null);
    syncState();
    audio.addEventListener('statechange', syncState, { signal });
    for (const eventName of ['click', 'keydown']) {
      addEventListener(eventName, () => void audio.resume(), { signal });
    }
    return () => {
      controller.abort();
      void audio.close();
    };
  }, []);
  return runningAudio;
}

/** Chimes for each case that starts to wait, and repeats for an agent who is on duty and free. */
export function useCaseChime(): { isSoundBlocked: boolean } {
  const { cases, staffMember } = useQueue();
  const audio = useRunningAudioContext();
  const announcedKeys = useRef<string[]>([]);

  useEffect(() => {
    if (!audio) {
      return;
    }
    const keys = cases
      .filter(item => item.waitingSince)
      .map(item => `${item.id} ${item.waitingSince}`);
    if (keys.some(key => !announcedKeys.current.includes(key))) {
      playChime(audio);
    }
    announcedKeys.current = keys;
  }, [audio, cases]);

  const isBusy = cases.some(
    item =>
      item.agent?.id === staffMember.id &&
      item.status === 'agentReviewing' &&
      !item.waitingSince &&
      !item.practice,
  );
  const shouldRemind =
    staffMember.onDuty && !isBusy && countWaitingCases(cases) > 0;
  useEffect(() => {
    if (audio && shouldRemind) {
      const timer = setInterval(() => playChime(audio), REMINDER_INTERVAL_MS);
      return () => clearInterval(timer);
    }
  }, [audio, shouldRemind]);

  return { isSoundBlocked: audio === null };
}
